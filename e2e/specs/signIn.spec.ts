import { expect, test } from '../support/fixtures';
import { goOffline, restartApp } from '../support/phone';
import { submitSignInForm } from '../support/signIn';

test('a user signs in and sees their name and company', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const page = await openApp();

  await submitSignInForm(page, technician);
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText(technician.fullName).last()).toBeVisible();
  await expect(page.getByText(company.name).last()).toBeVisible();
});

test('a wrong password is refused and the email is kept', async ({
  company,
  openApp,
}) => {
  const page = await openApp();

  await submitSignInForm(page, {
    ...company.admin,
    password: 'wrong-password',
  });

  await expect(page.getByRole('alert')).toContainText('password');
  await expect(page.getByRole('textbox', { name: 'Work email' })).toHaveValue(
    company.admin.email,
  );
});

test('a signed-in user starts the app with no network', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(company.admin.fullName).last()).toBeVisible();

  await goOffline(page);
  await restartApp(page);
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText(company.admin.fullName).last()).toBeVisible();
});
