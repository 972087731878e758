import { defineConfig } from '@playwright/test';

import baseConfig from '../dev/playwright/baseConfig.js';

export default defineConfig(baseConfig, { globalSetup: './support/globalSetup.js' });
