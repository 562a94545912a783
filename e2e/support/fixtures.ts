import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Credentials } from './api';
import { CompanyCli } from './CompanyCli';
import { submitSignInForm } from './signIn';
import { TestCompany } from './TestCompany';

interface TestFixtures {
  company: TestCompany;
  createCompany(name?: string): Promise<TestCompany>;
  /** Opens the app on a new phone, signed in as `account` if one is given. */
  openApp(
    account?: Credentials,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  /** The pages that `openApp` has opened, oldest first. */
  openPages: Page[];
}

export const test = base.extend<TestFixtures, { companyCli: CompanyCli }>({
  companyCli: [
    async ({}, provide) => {
      const cli = new CompanyCli();
      await provide(cli);
      await cli.stop();
    },
    { scope: 'worker' },
  ],

  createCompany: ({ companyCli }, provide) =>
    provide(name => TestCompany.create(companyCli, name)),

  company: async ({ createCompany }, provide) => provide(await createCompany()),

  openPages: ({}, provide) => provide([]),

  openApp: async ({ browser, openPages }, provide) => {
    const pageErrors: string[] = [];

    await provide(async (account, options) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_PREVIEW_URL,
        ...options,
      });
      const page = await context.newPage();
      openPages.push(page);
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      await page.goto('/');
      if (account) {
        await submitSignInForm(page, account);
        // Sign-in has a tab list of its own, for the language.
        await expect(page.locator('input[type=password]')).toHaveCount(0);
        await expect(page.getByRole('tablist').first()).toBeVisible();
      }
      return page;
    });

    await Promise.all(openPages.map(page => page.context().close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
