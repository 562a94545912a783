import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

const TIME_ZONE = 'Europe/Tallinn';

// Workers inherit both values. The ID keeps concurrent runs apart, and the time
// zone makes a test's dates agree with the browser's.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex');
process.env.TZ = TIME_ZONE;

function findChromium(): string {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
}

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  globalSetup: path.join(__dirname, 'startEnvironment.ts'),
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: TIME_ZONE,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
};
