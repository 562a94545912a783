import type { Page } from '@playwright/test';
import { type LanguageCode, languages } from '../../src/i18n/locales';

/** Picks `language` under More, starting from English. Returns its texts. */
export async function pickLanguage(page: Page, language: LanguageCode) {
  const { name, loadTranslations } = languages[language];
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name }).click();
  return loadTranslations();
}
