import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { chooseFiles } from './phone';

// Bytes in windows-1257, written as the Latin-1 characters of the same value
export const LITHUANIAN_FILE = Buffer.from(
  'Name;Address;Notes\nÞalgirio namas;Àþuolø g. 5;Raktas pas budëtojà\n',
  'latin1',
);

export async function openImport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Objects' }).click();
  await getButton(page, 'Import from a spreadsheet').last().click();
}

export async function chooseSpreadsheet(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  await chooseFiles(page.getByRole('button', { name: /^Choose a.* file$/ }), [
    { name: 'objects.csv', mimeType: 'text/csv', buffer: Buffer.from(content) },
  ]);
}
