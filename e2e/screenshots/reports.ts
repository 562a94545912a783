import type { Page } from '@playwright/test';
import { stallRequests } from '../support/forcedStates';
import { getButton, openFromMoreTab } from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

async function openReports(page: Page): Promise<void> {
  await openFromMoreTab(page, /^Reports/);
  await expect(page.getByLabel(/^Jobs done: /)).toBeVisible();
}

test('Reports', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openReports(page);
  await capture('reports');
  await getButton(page, 'How the figures are counted').click();
  await capture('reports-definitions');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await getButton(page, 'Previous month').click();
  await expect(page.getByLabel(/^Jobs done: /)).toBeVisible();
  await capture('reports-previous-month');

  await stallRequests(page, '**/reports/acts?*');
  await page.getByRole('button', { name: /^Approved acts/ }).click();
  await page.getByText('By technician').evaluate(node => node.scrollIntoView());
  await capture('reports-download');
  await page.getByRole('button', { name: /^Choose a month/ }).click();
  await capture('reports-months');
});

test('Reports of a new company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await openReports(page);
  await capture('reports-empty');

  const stopStalling = await stallRequests(page, '**/reports/summary?*');
  await getButton(page, 'Previous month').click();
  await capture('reports-loading');
  await stopStalling();
  await expect(page.getByLabel(/^Jobs done: /)).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: /^Spreadsheet/ }).click();
  await capture('reports-download-error');
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('reports-offline');
});
