import { stallRequests } from '../support/forcedStates';
import { goOffline } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';
import { submitSignInForm } from '../support/signIn';

test('Sign-in', async ({ company, openApp, capture }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('sign-in-required-fields');

  const stopStalling = await stallRequests(page, '**/auth/login');
  await submitSignInForm(page, {
    ...company.admin,
    password: 'wrong-password',
  });
  await capture('sign-in-busy');
  await stopStalling();
  await expect(page.getByRole('alert')).toContainText('password');
  await capture('sign-in-refused');

  await goOffline(page);
  await submitSignInForm(page, company.admin);
  await expect(page.getByRole('alert')).toContainText('connection');
  await capture('sign-in-offline');
});
