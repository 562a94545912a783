import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Role } from '@/services/api/types';
import accounts from '../../dev/accounts.json';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import type { Credentials } from './api';
import { expect, test as base } from './fixtures';

/** Reanimated and Animated run in JavaScript, where Playwright cannot skip them. */
const ANIMATION_DURATION_MS = 500;

interface ScreenshotFixtures {
  /** Writes screenshots/<variant>/<name>.png. `page` defaults to the newest. */
  capture(name: string, page?: Page): Promise<void>;
}

/** Returns the first demo company's account with `role`. */
export function getDemoAccount(role: Role): Credentials {
  return accounts.find(account => account.role === role)!;
}

export const test = base.extend<ScreenshotFixtures>({
  capture: ({ openPages }, provide, { project }) =>
    provide(async (name, page = openPages.at(-1)!) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          'screenshots',
          project.name,
          `${name}.png`,
        ),
      });
    }),
});

export { expect };
