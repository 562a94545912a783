import {
  failRequests,
  removeCachedRecords,
  stallRequests,
  SYNC_URL,
} from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';
import { submitSignInForm } from '../support/signIn';

test('Objects and Object Detail', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openTab(page, 'Objects');
  await expect(getButton(page, /^Birch Residences.*open job/)).toBeVisible();
  await capture('objects');
  await openTab(page, 'Archived');
  await pressButton(page, /^Foundry Works/);
  await capture('object-archived');
  await pressButton(page, 'Back');
  await openTab(page, 'Active');

  await pressButton(page, /^Birch Residences/);
  await capture('object-equipment');
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Approved').first()).toBeVisible();
  await capture('object-history');
  await openTab(page, 'Maintenance book');
  await expect(getButton(page, 'Share as PDF')).toBeVisible();
  await capture('object-book');
  await pressButton(page, 'Object information');
  await capture('object-info');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit');
  await capture('object-form');
  await pressButton(page, 'Archive object');
  await capture('object-archive');
});

test('The first download', async ({ openApp, capture }) => {
  const page = await openApp();
  await failRequests(page, SYNC_URL);
  const stopStalling = await stallRequests(page, SYNC_URL);
  await submitSignInForm(page, getDemoAccount('manager'));
  await openTab(page, 'Objects');
  await capture('objects-loading');

  await stopStalling();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('objects-error');
});

test('My Table of a technician', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await openTab(page, 'My Table');
  await capture('my-table');
  await page.getByRole('searchbox').fill('lighthouse');
  await capture('my-table-no-results');
});

test('My Table of a property manager', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('propertyManager'));
  await openTab(page, 'More');
  await capture('more-client');
  await openTab(page, 'My Table');
  await capture('my-table-client');
  await pressButton(page, /^Birch Residences/);
  await capture('object-client');

  await goOffline(page);
  await openTab(page, 'History');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('object-history-offline');
});

test('An object that is gone', async ({ company, openApp, capture }) => {
  const client = await company.addUser('propertyManager');
  const building = await company.addBuilding({ managerUserIds: [client.id] });
  const page = await openApp(client);
  await openTab(page, 'My Table');
  await pressButton(page, /^Harbour House/);
  await removeCachedRecords(page, 'buildings', [building.id]);
  await expect(getButton(page, 'Object information')).toBeHidden();
  await capture('object-gone');

  await pressButton(page, 'Back');
  await capture('my-table-empty');
});

test('The first object of a company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await openTab(page, 'Objects');
  await capture('objects-empty');

  await pressButton(page, 'New object');
  await pressButton(page, 'Save');
  await capture('object-form-errors');
  await getField(page, 'Name').fill(
    'Põhja Business and Conference Centre, the western office wing',
  );
  await getField(page, 'Address').fill('31 Mill Road');
  await pressButton(page, 'Add equipment');
  await getField(page, 'Label').fill('Heating unit HU-1');
  await capture('object-equipment-form');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await expect(page.getByText('Not checked yet')).toBeVisible();
  await capture('object-long-name');

  await openTab(page, 'Maintenance book');
  await expect(page.getByText('The book is empty')).toBeVisible();
  await capture('object-book-empty');
  await pressButton(page, 'Add entry');
  await getField(page, 'What happened').fill('The plant room has a new lock.');
  await capture('object-book-entry');

  await goOffline(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, /Queued/)).toBeVisible();
  await capture('object-book-queued');
});
