import { readData } from '../support/api';
import { expect, test } from '../support/screenshotFixtures';
import { createUniqueEmail } from '../support/TestCompany';

test('Password reset and invitation', async ({ company, openApp, capture }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'I have an invitation' }).click();
  await capture('invitation-code');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await capture('password-forgotten');

  await page
    .getByRole('textbox', { name: 'Work email' })
    .fill(company.admin.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('BCDF-3467');
  await page.getByLabel('New password').fill('my-own-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByText('wrong, used or expired')).toBeVisible();
  await capture('password-code-refused');
});

test('Inviting a person', async ({ company, openApp, capture }) => {
  await readData(
    company.admin.api.POST('/users', {
      body: {
        email: createUniqueEmail('ida'),
        fullName: 'Ida Ilves',
        role: 'technician',
        password: null,
      },
    }),
  );
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^People/ }).click();
  await page.getByRole('button', { name: /Ida Ilves/ }).click();
  await capture('person-invited');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New person' }).click();
  await page.getByRole('switch', { name: 'Send an invitation' }).click();
  await capture('person-new-invitation');
});
