import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a template edit keeps the IDs of its items', async ({
  company,
  openApp,
}) => {
  const { api } = company.admin;
  const template = await readData(
    api.POST('/templates', {
      body: {
        name: 'Annual service',
        items: ['No leaks', 'No noise'].map(text => ({
          equipmentKind: 'pump' as const,
          text,
        })),
      },
    }),
  );
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Checklist templates/ }).click();
  await page.getByRole('button', { name: /Annual service/ }).click();

  await page.getByRole('button', { name: 'Move No noise up' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'What to check' }).fill('Pressure');
  await page.getByRole('switch', { name: 'Takes a reading' }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('kPa');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: /Annual service/ }),
  ).toContainText('3 items');
  const { changes } = await readData(api.GET('/sync'));
  expect(
    changes.templates?.find(({ id }) => id === template.id)?.items,
  ).toMatchObject([
    template.items[1],
    template.items[0],
    {
      equipmentKind: 'pump',
      text: 'Pressure',
      needsReading: true,
      unit: 'kPa',
    },
  ]);
});
