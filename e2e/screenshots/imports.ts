import { failRequests, stallRequests } from '../support/forcedStates';
import {
  chooseSpreadsheet,
  LITHUANIAN_FILE,
  openImport,
  SAMPLE_FILE,
} from '../support/imports';
import { getButton, pressButton } from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

const IMPORT_URL = '**/imports/buildings?*';

const FILE = `Name;Address;Notes;Kind;Label;Serial;Floors
Oak Court;9 Station Street;Key at reception;Water meter;Main meter;007123;4
Oak Court;9 Station Street;;Pump;Circulation pump;P-4471;4
Harbour View Apartments and Marina Offices, Block C;2 Quay Road;;Heating unit;Substation;884213;9
`;

test('Import', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await openImport(page);
  await capture('import-guide');

  await chooseSpreadsheet(page, '');
  await expect(page.getByText("This file can't be imported")).toBeVisible();
  await capture('import-refused');

  await chooseSpreadsheet(
    page,
    `${FILE}Elm House;;;Lift;L-1;1.23457E+11\nAsh House;"4 High St`,
  );
  await expect(page.getByText('4 problems to correct')).toBeVisible();
  await capture('import-errors');

  await chooseSpreadsheet(page, LITHUANIAN_FILE);
  await expect(page.getByText('Do the letters look right?')).toBeVisible();
  await capture('import-encoding');
  await page.getByRole('button', { name: 'Alphabet' }).click();
  await capture('import-encoding-sheet');
  await page.getByRole('radio', { name: 'Baltic (Windows)' }).click();
  await expect(page.getByText('Ąžuolų g. 5')).toBeVisible();

  await company.addBuilding({
    name: 'Oak Court',
    address: '9 Station Street',
    notes: 'Ask the caretaker',
  });
  await chooseSpreadsheet(page, FILE);
  await expect(page.getByText('What will change')).toBeVisible();
  await capture('import-preview');
  await getButton(page, 'Import 2 objects').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await capture('import-done');

  await getButton(page, 'Done').click();
  await openImport(page);
  await chooseSpreadsheet(page, FILE);
  await expect(page.getByText('There is nothing to import.')).toBeVisible();
  await capture('import-unchanged');
  await goOffline(page);
  await capture('import-offline');
});

test('Preview of the sample file', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openImport(page);
  const stopFailing = await failRequests(page, IMPORT_URL);
  const stopStalling = await stallRequests(page, IMPORT_URL);
  await chooseSpreadsheet(page, SAMPLE_FILE);
  await capture('import-loading');

  await stopStalling();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('import-error');

  await stopFailing();
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Import 5 objects')).toBeVisible();
  await capture('import-sample');
});
