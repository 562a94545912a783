import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { expect, test } from '../support/fixtures';
import { getButton, getField, pressButton } from '../support/locators';
import { pickDateTime } from '../support/phone';
import { createUniqueEmail } from '../support/TestCompany';

// The admin uses no tab, menu or Back button: only "Next" and the forms it opens.
test('acceptance 1: the first run leads an admin to a job that the technician can start', async ({
  company,
  openApp,
}) => {
  const technician = {
    email: createUniqueEmail('marta'),
    password: 'first-password',
  };
  const page = await openApp(company.admin);

  await pressButton(page, 'Next: add an object');
  await getField(page, 'Name').fill('Birch Residences');
  await getField(page, 'Address').fill('31 Mill Road');
  await pressButton(page, 'Save');

  await pressButton(page, 'Next: add a technician');
  await getField(page, 'Full name').fill('Marta Kask');
  await page.getByRole('textbox', { name: 'Email' }).fill(technician.email);
  await page.getByLabel('Password', { exact: true }).fill(technician.password);
  await pressButton(page, 'Save');

  await pressButton(page, 'Next: create a job');
  await getField(page, 'Title').fill('Read the meters');
  await pressButton(page, 'Agreed time: Choose');
  await pickDateTime(page, setHours(startOfToday(), 12));
  await pressButton(page, 'Create job');
  await expect(
    page.getByRole('heading', { name: 'Read the meters' }),
  ).toBeVisible();

  const technicianPage = await openApp(technician);
  await pressButton(
    technicianPage,
    /12:00.*Read the meters.*Birch Residences.*Scheduled/,
  );
  await expect(getButton(technicianPage, 'Start visit')).toBeVisible();
});
