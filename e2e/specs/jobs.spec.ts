import type { Page } from '@playwright/test';
import { setHours, startOfToday } from 'date-fns';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, pressButton } from '../support/locators';
import { changePhoneSetting, restartApp } from '../support/phone';
import { addVisitJob, openJob } from '../support/visit';

function getNoonToday(): Date {
  return setHours(startOfToday(), 12);
}

async function openEditForm(page: Page, title: string) {
  await page.getByText(title).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit job').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
}

test('acceptance 3: an archived building leaves the job lists and the picker', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding({ name: 'Old Mill' });
  await company.addBuilding({ name: 'Harbour House' });
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    agreedTime: getNoonToday().toISOString(),
  });
  const technicianPage = await openApp(technician);
  await expect(technicianPage.getByText(job.title)).toBeVisible();
  const page = await openApp(await company.addUser('manager'));

  await page.getByRole('button', { name: job.title }).click();
  await page.getByRole('button', { name: 'Old Mill' }).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Archive object').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('Object archived')).toBeVisible();
  await restartApp(page);

  await getButton(page, 'Next: create a job').click();
  await getButton(page, /^Object:/).click();
  await expect(page.getByRole('radio')).toHaveText([/Harbour House/]);
  await expect(page.getByText(job.title)).toHaveCount(0);
  await restartApp(technicianPage);
  await expect(technicianPage.getByText('No jobs for you')).toBeVisible();
});

test('the second of two managers who save one job keeps their input', async ({
  company,
  openApp,
}) => {
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    agreedTime: getNoonToday().toISOString(),
  });
  const firstPage = await openApp(company.admin);
  const secondPage = await openApp(await company.addUser('manager'));
  await openEditForm(firstPage, job.title);
  await openEditForm(secondPage, job.title);
  const description = secondPage.getByRole('textbox', { name: 'Description' });

  await firstPage.getByRole('textbox', { name: 'Title' }).fill('Annual check');
  await getButton(firstPage, 'Save').click();
  await expect(firstPage.getByText('Job saved')).toBeVisible();
  await description.fill('Bring a ladder');
  await getButton(secondPage, 'Save').click();

  await expect(secondPage.getByRole('alert')).toContainText(
    'Someone else changed this',
  );
  await expect(description).toHaveValue('Bring a ladder');
  await expect(secondPage.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Annual check',
  );
  await getButton(secondPage, 'Save').click();
  await expect(secondPage.getByText('Job saved')).toBeVisible();
  expect(
    await readData(
      company.admin.api.GET('/jobs/{id}', { params: { path: { id: job.id } } }),
    ),
  ).toMatchObject({ title: 'Annual check', description: 'Bring a ladder' });
});

test('a season deadline keeps its date on a phone west of UTC', async ({
  company,
  openApp,
}) => {
  await company.addBuilding();
  const page = await openApp(company.admin, {
    timezoneId: 'America/Los_Angeles',
  });

  await getButton(page, /Create a job/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Flush the system');
  await page.getByRole('combobox', { name: 'Season' }).selectOption('summer');
  await expect(
    page.getByRole('button', { name: 'Deadline: 31 Aug' }),
  ).toBeVisible();
  await getButton(page, 'Create job').click();

  await expect(page.getByText('Deadline · Summer')).toBeVisible();
  await expect(page.getByText(/^31 Aug \d{4}$/)).toBeVisible();
});

test("a denied camera's explanation scrolls clear of Job Detail's footer", async ({
  company,
  openApp,
}) => {
  const { technician } = await addVisitJob(company);
  const page = await openApp(technician, {
    viewport: { width: 320, height: 568 },
  });
  await changePhoneSetting(page, 'cameraDenied', true);
  await openJob(page);
  await getButton(page, 'Add photo').evaluate(tile =>
    tile.scrollIntoView({ block: 'end' }),
  );

  await pressButton(page, 'Add photo');
  await pressButton(page, /Take.* photo/);

  await expect(getButton(page, 'Open Settings')).toBeInViewport({ ratio: 1 });
});
