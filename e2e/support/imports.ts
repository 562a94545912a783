import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { openTab, pressButton } from './locators';
import { chooseFiles } from './phone';

// Bytes in windows-1257, written as the Latin-1 characters of the same value
export const LITHUANIAN_FILE = Buffer.from(
  'Name;Address;Notes\nÞalgirio namas;Àþuolø g. 5;Raktas pas budëtojà\n',
  'latin1',
);

export const SAMPLE_FILE = readFileSync(
  path.join(ROOT_DIRECTORY, 'dev', 'sample-buildings.csv'),
);

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Objects');
  await pressButton(page, 'Import from a spreadsheet');
}

export async function chooseSpreadsheet(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  await chooseFiles(page.getByRole('button', { name: /^Choose a.* file$/ }), [
    { name: 'objects.csv', mimeType: 'text/csv', buffer: Buffer.from(content) },
  ]);
}
