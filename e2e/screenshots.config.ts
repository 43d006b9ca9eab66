import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  testDir: './screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: { actionTimeout: 30_000 },
});
