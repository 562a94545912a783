import { expect, test } from '../support/screenshotFixtures';
import { submitSignInForm } from '../support/signIn';

test('Sign-in', async ({ company, openApp, capture }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('sign-in-required-fields');

  await submitSignInForm(page, {
    ...company.admin,
    password: 'wrong-password',
  });
  await expect(page.getByRole('alert')).toContainText('password');
  await capture('sign-in-refused');
});
