import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/signIn';

test('a disabled account is signed out, and its jobs are listed for reassignment', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
  });
  const technicianPage = await openApp(technician);
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^People/ }).click();
  await page.getByRole('button', { name: technician.fullName }).click();

  await page.getByRole('button', { name: 'Disable account' }).click();
  await page.getByRole('button', { name: 'Disable', exact: true }).click();

  await expect(page.getByRole('button', { name: job.title })).toBeVisible();
  await expect(
    technicianPage.getByText('Your company has disabled this account'),
  ).toBeVisible();
});

test('a user signs in with the password that they changed', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const password = 'a different password';
  const page = await openApp(technician);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Change password/ }).click();

  await page.getByLabel('Current password').fill(technician.password);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  const otherPage = await openApp();
  await submitSignInForm(otherPage, { email: technician.email, password });
  await expect(otherPage.getByRole('tab', { name: 'My Jobs' })).toBeVisible();
});
