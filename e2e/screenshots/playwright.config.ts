import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, { timeout: 300_000, use: { deviceScaleFactor: 2 } });
