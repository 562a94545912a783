import { startOfTomorrow } from 'date-fns';
import { expect, test } from '../support/fixtures';
import { pickDateTime } from '../support/phone';

test('a manager plans monthly jobs for every building, then pauses one plan', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  await company.addBuilding({ name: 'Harbour House' });
  await company.addBuilding({ name: 'Old Mill' });
  const page = await openApp(await company.addUser('manager'));
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(/Recurring jobs/);
  await pressButton('New plan');
  await pressButton('Select all 2 objects');
  await page.getByRole('textbox', { name: 'Title' }).fill('Read the meters');
  await pressButton('First visit: Choose');
  await pickDateTime(page, startOfTomorrow());
  await page.getByRole('textbox', { name: 'Repeat every' }).fill('2');
  await pressButton('Assignee: Choose');
  await page.getByRole('radio', { name: technician.fullName }).click();
  await pressButton('Create plan');
  await expect(
    page.getByRole('button', { name: /Read the meters.*Every 2 months/ }),
  ).toHaveCount(2);

  const technicianPage = await openApp(technician);
  const technicianJobs = technicianPage.getByRole('button', {
    name: /09:00.*Read the meters/,
  });
  await expect(technicianJobs).toHaveCount(2);

  await pressButton(/Read the meters.*Old Mill/);
  await pressButton('Pause');
  await pressButton('Pause plan');
  await expect(technicianJobs).toHaveText([/Harbour House/]);

  await pressButton('Resume');
  await expect(technicianJobs).toHaveCount(2);
  await technicianJobs.first().click();
  await expect(technicianPage.getByText('Every 2 months')).toBeVisible();
});
