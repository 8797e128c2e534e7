// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentModules } from './developmentModules';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const PROJECT_ROOT = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');
const REACT_NATIVE_CLI = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
const HERMESC_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc');
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output. */
function runReactNative(args: string[]): string {
  return execFileSync(process.execPath, [REACT_NATIVE_CLI, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

/** Returns the bundle's path. Its source map is beside it, with the suffix `.map`. */
function createBundle(platform: Platform, variant: 'debug' | 'release'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.${variant}.jsbundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${variant === 'debug' ? 'dev/phone.ts' : 'index.js'}`,
    `--dev=${variant === 'debug'}`,
    '--minify=false',
    `--assets-dest=${OUTPUT_DIRECTORY}/assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sections.flatMap(section => section.map.sources);
  const modulePaths = findDevelopmentModules(sources, PROJECT_ROOT);
  if (modulePaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules:\n${modulePaths.join('\n')}`);
  }
}

/** Returns the bytecode's size in bytes. */
function compileBytecode(bundlePath: string): number {
  const binary = HERMESC_BINARIES[process.platform] ?? 'linux64-bin/hermesc';
  const bytecodePath = `${bundlePath}.hbc`;
  const args = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath];
  execFileSync(path.join(HERMESC_DIRECTORY, binary), args);
  return statSync(bytecodePath).size;
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = createBundle(platform, 'release');
  assertNoDevelopmentModules(bundlePath);
  const megabytes = compileBytecode(bundlePath) / 1e6;
  console.log(`${platform} release: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}

function checkDebugBundle(platform: Platform): void {
  createBundle(platform, 'debug');
  console.log(`${platform} debug: bundled`);
}

function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const unlinkedPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (unlinkedPlatform) {
      throw new Error(`Autolinking found no ${unlinkedPlatform} project in ${name}`);
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen(): void {
  runReactNative(['codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);
  console.log('codegen: generated for both platforms');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) {
  checkReleaseBundle(platform);
  checkDebugBundle(platform);
}
