import { defineConfig } from '@playwright/test';

import {
  findChromium,
  getOutputDirectory,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
  SERVER_URL,
} from './support/environment';

const previewDirectory = getOutputDirectory('e2e-preview');

// `vite preview` allows one process for each project, so a static file server serves the build.
const previewCommands = [
  `npx vite build -c dev/preview/vite.config.mts --outDir "${previewDirectory}" --logLevel error`,
  `python3 -m http.server ${PREVIEW_PORT} -b 127.0.0.1 -d "${previewDirectory}" 2>/dev/null`,
];

// The switch replaces Playwright's own list, so this repeats the entries that matter here.
const DISABLED_CHROMIUM_FEATURES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These use the network in the background.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These start another renderer process for each test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export default defineConfig({
  outputDir: getOutputDirectory('e2e-results'),
  // The server's clock and accounts are global.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // Animations never end while the device's clock is fixed.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: `poetry -C server run python -m dev.end_to_end ${SERVER_PORT}`,
      cwd: ROOT_DIRECTORY,
      url: `${SERVER_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      name: 'Preview',
      command: previewCommands.join(' && '),
      cwd: ROOT_DIRECTORY,
      env: { PREVIEW_SERVER_URL: SERVER_URL },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
