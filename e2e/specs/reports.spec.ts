import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { submitVisit } from '../support/submitVisit';

const BUILDING_NAME = 'Łódź, Тепловой узел №2';

async function shareFile(button: Locator) {
  const downloadPromise = button.page().waitForEvent('download');
  await button.click();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test("a manager reads the month's figures, and shares its spreadsheet and acts", async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding({ name: BUILDING_NAME });
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    agreedTime: '2099-01-01T09:00:00Z',
  });
  const { act } = await submitVisit(technician, job.id, {
    materials: [{ name: '=Gasket', quantity: '2', unit: 'pcs' }],
  });
  await readData(
    company.admin.api.POST('/acts/{id}/decision', {
      params: { path: { id: act.id } },
      body: { decision: 'approve' },
    }),
  );
  const page = await openApp(await company.addUser('manager'));
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();

  await expect(page.getByLabel('Jobs done: 1')).toBeVisible();
  await expect(page.getByLabel('On time: 100%')).toBeVisible();
  await expect(page.getByLabel('Hours on site: 0.8')).toBeVisible();

  const workbook = await shareFile(
    page.getByRole('button', { name: /^Spreadsheet/ }),
  );
  expect(workbook.name).toMatch(/^Report \w+ \d{4}\.xlsx$/);
  const texts = strFromU8(unzipSync(workbook.content)['xl/sharedStrings.xml']!);
  for (const text of [BUILDING_NAME, act.number, '=Gasket']) {
    expect(texts).toContain(`>${text}<`);
  }

  const archive = await shareFile(
    page.getByRole('button', { name: /^Approved acts/ }),
  );
  const files = Object.entries(unzipSync(archive.content));
  expect(files.map(([name]) => name)).toEqual([
    expect.stringMatching(`^${BUILDING_NAME} - .+ - ${act.number}\\.pdf$`),
  ]);
  expect(strFromU8(files[0]![1], true)).toContain('Maintenance act');

  await getButton(page, 'Previous month').click();
  await expect(page.getByText('No visits in this month')).toBeVisible();
});

test("a property manager shares their building's maintenance book", async ({
  company,
  openApp,
}) => {
  const client = await company.addUser('propertyManager');
  const building = await company.addBuilding({
    name: BUILDING_NAME,
    managerUserIds: [client.id],
  });
  for (let day = 10; day < 30; day++) {
    await readData(
      company.admin.api.POST('/buildings/{id}/book', {
        params: { path: { id: building.id } },
        body: { date: `2026-03-${day}`, text: 'Topped up 4 m³\nat 60 °C' },
      }),
    );
  }
  const page = await openApp(client);
  await page.getByRole('tab', { name: 'My Table' }).click();
  await page.getByRole('button', { name: BUILDING_NAME }).click();
  await page.getByRole('tab', { name: 'Maintenance book' }).click();

  const book = await shareFile(getButton(page, 'Share as PDF'));

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(book.content) }).promise;
  expect(book.name).toBe(`Maintenance book, ${BUILDING_NAME}.pdf`);
  expect(pdf.numPages).toBe(2);
});
