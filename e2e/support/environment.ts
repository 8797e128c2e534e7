import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Runs with different values of E2E_INSTANCE share no port, database or output directory. */
function readInstanceIndex(): number {
  const value = process.env.E2E_INSTANCE || '0';
  if (!/^\d{1,2}$/.test(value)) {
    throw new Error(`E2E_INSTANCE must be an integer from 0 to 99, received "${value}"`);
  }
  return Number(value);
}

const instanceIndex = readInstanceIndex();
const directorySuffix = instanceIndex === 0 ? '' : `-${instanceIndex}`;

export const SERVER_PORT = 18000 + instanceIndex;
export const PREVIEW_PORT = 18100 + instanceIndex;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function getOutputDirectory(name: string): string {
  return path.join(ROOT_DIRECTORY, 'build', name + directorySuffix);
}

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
