import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';

test("acceptance 2: a technician's search finds no building of another company", async ({
  company,
  createCompany,
  openApp,
}) => {
  const otherCompany = await createCompany('Other Maintenance');
  await otherCompany.addBuilding({ name: 'Põhja Warehouse' });
  await company.addBuilding({ name: 'Põhja Centre' });
  const page = await openApp(await company.addUser('technician'));
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Objects/ }).click();

  await page.getByRole('searchbox').fill('pohja');
  await expect(page.getByRole('button', { name: /Põhja/ })).toHaveText([
    /Põhja Centre/,
  ]);

  await page.getByRole('searchbox').fill('warehouse');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('acceptance 12: Back in the info sheet returns to Object Detail', async ({
  company,
  openApp,
}) => {
  const building = await company.addBuilding({ notes: 'Key box by the bins' });
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'Objects' }).click();
  await page.getByRole('button', { name: building.name }).click();

  await page.getByRole('button', { name: 'Object information' }).click();
  await expect(page.getByText('Key box by the bins')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Key box by the bins')).toBeHidden();
  await expect(
    page.getByRole('heading', { name: building.name }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Equipment' })).toBeVisible();
});

test('two managers who add equipment at once keep both units', async ({
  company,
  openApp,
}) => {
  const building = await company.addBuilding();
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'Objects' }).click();
  await page.getByRole('button', { name: building.name }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Add equipment' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Unit HU-1');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await readData(
    company.admin.api.PATCH('/buildings/{id}', {
      params: { path: { id: building.id } },
      body: {
        version: building.version,
        equipment: [{ kind: 'pump', label: 'Pump P-1' }],
      },
    }),
  );

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed');
  await expect(page.getByRole('button', { name: /Pump P-1/ })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: /Not checked yet/ }),
  ).toHaveText([/Unit HU-1/, /Pump P-1/]);
});

test('a manual entry appears in the book', async ({ company, openApp }) => {
  const building = await company.addBuilding();
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'Objects' }).click();
  await page.getByRole('button', { name: building.name }).click();
  await page.getByRole('tab', { name: 'Maintenance book' }).click();
  await expect(page.getByText('The book is empty')).toBeVisible();

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('New lock');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Manual entry · Alice Admin')).toBeVisible();
});

test('a property manager reads the book of a linked building only', async ({
  company,
  openApp,
}) => {
  const client = await company.addUser('propertyManager');
  const { id, name } = await company.addBuilding({
    managerUserIds: [client.id],
  });
  await company.addBuilding({ name: 'Elm Terrace' });
  await readData(
    company.admin.api.POST('/buildings/{id}/book', {
      params: { path: { id } },
      body: { date: '2026-03-10', text: 'Lock replaced' },
    }),
  );
  const page = await openApp(client);
  await page.getByRole('tab', { name: 'My Table' }).click();
  await expect(page.getByRole('button', { name })).toBeVisible();
  await expect(page.getByText('Elm Terrace')).toBeHidden();

  await page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: 'Maintenance book' }).click();

  await expect(page.getByText('Lock replaced')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeHidden();
});
