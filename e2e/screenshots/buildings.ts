import type { Page } from '@playwright/test';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('Objects and Object Detail', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await page.getByRole('tab', { name: 'Objects' }).click();
  const firstRow = page.getByRole('button', { name: /\d open job/ }).first();
  await expect(firstRow).toBeVisible();
  await capture('objects');

  await firstRow.click();
  await capture('object-equipment');
  await page.getByRole('tab', { name: 'History' }).click();
  await capture('object-history');
  await page.getByRole('tab', { name: 'Maintenance book' }).click();
  await capture('object-book');
  await clickButton(page, 'Object information');
  await capture('object-info');
  await clickButton(page, 'Back');
  await clickButton(page, 'Edit');
  await capture('object-form');
  await clickButton(page, 'Archive object');
  await capture('object-archive');
});

test('My Table', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await page.getByRole('tab', { name: 'My Table' }).click();
  await capture('my-table');
  await page.getByRole('searchbox').fill('lighthouse');
  await capture('my-table-no-results');
});

test('The first object of a company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'Objects' }).click();
  await capture('objects-empty');
  await clickButton(page, 'New object');
  await clickButton(page, 'Save');
  await capture('object-form-errors');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Põhja Business and Conference Centre, the western office wing');
  await page.getByRole('textbox', { name: 'Address' }).fill('31 Mill Road');
  await clickButton(page, 'Add equipment');
  await page.getByRole('textbox', { name: 'Label' }).fill('Heating unit HU-1');
  await capture('object-equipment-form');
  await clickButton(page, 'Add');
  await clickButton(page, 'Save');
  await expect(page.getByText('Not checked yet')).toBeVisible();
  await capture('object-long-name');

  await page.getByRole('tab', { name: 'Maintenance book' }).click();
  await capture('object-book-empty');
  await clickButton(page, 'Add entry');
  await capture('object-book-entry');
});
