import type { Page } from '@playwright/test';
import { setHours, startOfToday } from 'date-fns';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { pickDateTime, restartApp } from '../support/phone';
import { createUniqueEmail } from '../support/TestCompany';

function getNoonToday(): Date {
  return setHours(startOfToday(), 12);
}

async function chooseOption(page: Page, field: string, option: string) {
  await getButton(page, `${field}: Choose`).click();
  await page.getByRole('radio', { name: option }).click();
}

async function openEditForm(page: Page, title: string) {
  await page.getByText(title).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit job').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
}

test('acceptance 1: a technician sees the first job of a new company', async ({
  company,
  openApp,
}) => {
  const technician = {
    email: createUniqueEmail('marta'),
    password: 'first-password',
  };
  const page = await openApp(company.admin);

  await page.getByRole('button', { name: 'Add an object' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Birch Residences');
  await page.getByRole('textbox', { name: 'Address' }).fill('31 Mill Road');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Equipment' })).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Add a technician' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Marta Kask');
  await page.getByRole('textbox', { name: 'Email' }).fill(technician.email);
  await page.getByLabel('Password', { exact: true }).fill(technician.password);
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: 'Create a job' }).click();
  await chooseOption(page, 'Object', 'Birch Residences');
  await page.getByRole('textbox', { name: 'Title' }).fill('Read the meters');
  await chooseOption(page, 'Assignee', 'Marta Kask');
  await getButton(page, 'Agreed time: Choose').click();
  await pickDateTime(page, getNoonToday());
  await getButton(page, 'Create job').click();
  await expect(
    page.getByRole('heading', { name: 'Read the meters' }),
  ).toBeVisible();

  const technicianPage = await openApp(technician);
  await expect(
    technicianPage.getByRole('button', {
      name: /12:00.*Read the meters.*Birch Residences.*Scheduled/,
    }),
  ).toBeVisible();
});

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

  await expect(getButton(page, '0 Today')).toBeVisible();
  await getButton(page, 'New job').click();
  await getButton(page, 'Object: Choose').click();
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

  await page.getByRole('button', { name: 'Create a job' }).click();
  await chooseOption(page, 'Object', 'Harbour House');
  await page.getByRole('textbox', { name: 'Title' }).fill('Flush the system');
  await page.getByRole('combobox', { name: 'Season' }).selectOption('summer');
  await expect(
    page.getByRole('button', { name: 'Deadline: 31 Aug' }),
  ).toBeVisible();
  await getButton(page, 'Create job').click();

  await expect(page.getByText('Deadline · Summer')).toBeVisible();
  await expect(page.getByText(/^31 Aug \d{4}$/)).toBeVisible();
});
