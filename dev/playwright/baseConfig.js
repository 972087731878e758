import path from 'node:path';

import { findChromiumPath } from '../stack/chromium.mjs';
import { RUN_DIRECTORY } from './run.js';

/** The Playwright settings that the end-to-end tests and the screenshots share. */
export default {
  outputDir: path.join(RUN_DIRECTORY, 'results'),
  reporter: [['list'], [path.join(import.meta.dirname, 'RunDirectoryReporter.js')]],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
};
