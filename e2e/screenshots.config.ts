import { defineConfig } from '@playwright/test';
import { baseConfig } from './harness/baseConfig';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  metadata: { hasDemoData: true },
  use: { deviceScaleFactor: 2 },
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
});
