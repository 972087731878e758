import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright/baseConfig.js';

export default defineConfig({
  ...baseConfig,
  globalSetup: './support/globalSetup.js',
  reporter: [...baseConfig.reporter, ['./support/ContactSheetReporter.js']],
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    // Hinting rounds each glyph's width, so text would wrap earlier than on a phone.
    launchOptions: { ...baseConfig.use.launchOptions, args: ['--font-render-hinting=none'] },
    timezoneId: 'UTC',
  },
  projects: [
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    {
      name: 'el-dark',
      use: {
        language: 'el',
        locale: 'el-GR',
        colorScheme: 'dark',
        viewport: { width: 320, height: 640 },
        safeAreaInsets: { top: 24, bottom: 16 },
      },
    },
  ],
});
