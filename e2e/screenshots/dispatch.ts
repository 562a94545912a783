import type { Page } from '@playwright/test';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('Recurring jobs', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Recurring jobs');
  await expect(page.getByText('Pressure test')).toBeVisible();
  await capture('plans');
  await pressButton(page, 'Monthly inspection');
  await capture('plan-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'New plan');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Create plan');
  await capture('plan-form-errors');
});

test('Recurring jobs of a new company', async ({
  company,
  openApp,
  capture,
}) => {
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Recurring jobs');
  await capture('plans-empty');
});

test('Job search and history', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  const searchField = page.getByRole('searchbox');
  await pressButton(page, 'Search jobs');
  await searchField.fill('birch inspection');
  await capture('job-search');
  await pressButton(page, 'Monthly inspection');
  await capture('job-detail-recurring');
  await pressButton(page, 'Birch Residences');
  await capture('building-plans-link');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select jobs');
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await capture('job-selection');
  await pressButton(page, 'Stop selecting');

  await searchField.fill('mixing valve');
  await pressButton(page, 'Replace the mixing valve');
  await pressButton(page, 'History and comments');
  await expect(page.getByText(/created the job/)).toBeVisible();
  await goOffline(page);
  await page
    .getByRole('textbox', { name: 'Comment' })
    .fill('The new valve arrived this morning.');
  await pressButton(page, 'Send comment');
  await capture('job-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByText(/Older jobs need a connection/)).toBeVisible();
  await capture('job-search-offline');
});
