import type { Page } from '@playwright/test';
import { getUnixTime } from 'date-fns/getUnixTime';
import {
  type Cleanup,
  runCleanups,
  startApiProcess,
  startPreviewServer,
} from '../harness/servers';
import type { Credentials } from './api';
import { expect, test as base } from './fixtures';
import { submitSignInForm } from './signIn';

interface ClockFixtures {
  /**
   * Opens the app with the clocks of both the phone and the API running on from
   * `time`. The API is a process of its own, so other tests keep the real time.
   */
  openAppAt(time: Date, account: Credentials): Promise<Page>;
}

export const test = base.extend<ClockFixtures>({
  openAppAt: async ({ openApp }, provide) => {
    const cleanups: Cleanup[] = [];
    await provide(async (time, account) => {
      const apiUrl = await startApiProcess(cleanups, [
        `--start-time=${getUnixTime(time)}`,
      ]);
      const baseURL = await startPreviewServer(cleanups, apiUrl);
      const page = await openApp(undefined, { baseURL });
      await page.clock.setSystemTime(time);
      await page.reload();
      await submitSignInForm(page, account);
      return page;
    });
    await runCleanups(cleanups);
  },
});

export { expect };
