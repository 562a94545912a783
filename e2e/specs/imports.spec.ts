import { expect, test } from '../support/fixtures';
import {
  chooseSpreadsheet,
  LITHUANIAN_FILE,
  openImport,
} from '../support/imports';
import { getButton } from '../support/locators';

const FILE = `Our buildings

ADDRESS;Name;Equipment kind;Label;Serial
1 High St;Oak Court;Water meter;Main meter;007123
1 High St;Oak Court;Pump;P-1;
2 High St;Elm House;;;
`;

test('a manager corrects a file, imports it, and a second import adds nothing', async ({
  company,
  openApp,
}) => {
  const page = await openApp(await company.addUser('manager'));
  await openImport(page);

  await chooseSpreadsheet(page, FILE.replace('Pump', 'Lift'));
  await expect(page.getByText('Row 5 · Equipment kind')).toBeVisible();

  await chooseSpreadsheet(page, FILE);
  await expect(page.getByText('Water meter · 007123')).toBeVisible();
  await getButton(page, 'Import 2 objects').click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Oak Court' })).toBeVisible();

  await openImport(page);
  await chooseSpreadsheet(page, FILE);
  await expect(page.getByText('There is nothing to import.')).toBeVisible();
});

test('a manager picks the encoding of a legacy file', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openImport(page);
  await chooseSpreadsheet(page, LITHUANIAN_FILE);

  await page.getByRole('button', { name: 'Alphabet' }).click();
  await page.getByRole('radio', { name: 'Baltic (Windows)' }).click();
  await expect(page.getByText('Ąžuolų g. 5')).toBeVisible();
  await getButton(page, 'Import 1 object').click();
  await getButton(page, 'Done').click();

  await expect(
    page.getByRole('button', { name: 'Žalgirio namas' }),
  ).toBeVisible();
});

test('a manager shares the template', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openImport(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share the template' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Plantroom objects.xlsx');
});
