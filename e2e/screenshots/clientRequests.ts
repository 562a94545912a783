import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/locators';
import { changePhoneSetting, goOffline } from '../support/phone';
import { addClientBuilding } from '../support/quotes';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

test('Client requests', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('propertyManager'));
  await page.getByRole('tab', { name: 'My Table' }).click();
  await capture('requests-my-table');
  await page.getByRole('button', { name: 'Birch Residences' }).click();
  await capture('requests-building');
  await page.getByRole('button', { name: /open job/ }).click();
  await capture('requests-building-jobs');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Requests' }).click();
  await capture('requests-list');
  await page
    .getByRole('button', { name: 'Water on the plant room floor' })
    .click();
  await capture('requests-progress');
  await getButton(page, 'Back').click();
  await getButton(page, 'Report a problem').click();
  await capture('requests-form');
});

test("A client's first request", async ({ company, openApp, capture }) => {
  const { client } = await addClientBuilding(company);
  const page = await openApp(client);
  await openTab(page, 'My Table');
  await pressButton(page, /Requests/);
  await capture('requests-empty');

  await changePhoneSetting(page, 'cameraDenied', true);
  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Send request');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture('requests-form-errors');

  await goOffline(page);
  await getField(page, 'What is wrong?').fill('No hot water on the top floor');
  await pressButton(page, 'Send request');
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await capture('requests-queued');
});
