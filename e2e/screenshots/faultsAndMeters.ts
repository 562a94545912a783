import type { Page } from '@playwright/test';
import { getButton, getField } from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

async function openBuilding(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Objects' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).last().click();
}

test('Faults and equipment', async ({ openApp, capture }) => {
  test.slow();
  const page = await openApp(getDemoAccount('manager'));
  await openBuilding(page, 'Birch Residences');
  await capture('meters-object');
  await getButton(page, '1 open fault').click();
  await capture('faults');
  await getButton(page, 'Create quote').click();
  await capture('faults-quote');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: /Heating unit/ }).click();
  await page.getByRole('tab', { name: 'Heating pressure' }).click();
  await capture('meters-gauge');
  await getButton(page, 'Back').click();
  await page
    .getByRole('button', { name: /water meter/ })
    .first()
    .click();
  await capture('meters-water');
  await getButton(page, 'Replace meter').click();
  await capture('meters-replace');
});

test('A follow-up', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openBuilding(page, 'Põhja Lofts');
  await getButton(page, '1 open fault').click();
  await capture('faults-follow-up');
});

test('A fault and a warning on site', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await page
    .getByRole('button', { name: /Heating unit inspection.*Birch/ })
    .click();
  await page.getByRole('button', { name: /^Drip at/ }).scrollIntoViewIfNeeded();
  await capture('faults-job');
  // After the capture, which leaves the fault's photo time to download.
  await goOffline(page);
  await page.getByRole('button', { name: /^(Start|Continue) visit$/ }).click();
  await getField(page, 'Reading: Primary supply').fill('7');
  await expect(page.getByText('Check this reading')).toBeVisible();
  await capture('meters-checklist');
});
