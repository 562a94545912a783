import { defineConfig } from '@playwright/test';
import { baseConfig } from './harness/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  metadata: { hasDemoData: true },
  // One test captures several screens, each in every variant.
  timeout: 900_000,
  use: { deviceScaleFactor: 2 },
});
