import { expect, test } from '../support/fixtures';
import { pickLanguage } from '../support/language';
import { getButton } from '../support/locators';
import { restartApp } from '../support/phone';

test('the language follows the phone until one is picked on Sign-in', async ({
  openApp,
}) => {
  const page = await openApp(undefined, { locale: 'es-MX' });
  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();

  await page.getByRole('tab', { name: 'FR' }).click();

  await expect(getButton(page, 'Se connecter')).toBeVisible();
});

test('a language picked under More survives a restart', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await pickLanguage(page, 'es');
  await expect(getButton(page, 'Cerrar sesión')).toBeVisible();

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Edificios' })).toBeVisible();
});
