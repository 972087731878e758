import { defineConfig } from '@playwright/test';

import baseConfig from '../dev/playwright/baseConfig.js';
import { getMiddayTimeZone } from './support/timeZone.js';

// The server's clock is real, so the run takes place at midday and never crosses a local midnight.
// The seed inherits TZ, and the workers, which load this file again, inherit E2E_TIME_ZONE.
process.env.E2E_TIME_ZONE ??= getMiddayTimeZone(new Date());
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig(baseConfig, {
  globalSetup: './support/globalSetup.js',
  use: { timezoneId: process.env.TZ },
});
