import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/phone';
import { submitVisit } from '../support/submitVisit';
import type { TestCompany } from '../support/TestCompany';

async function addAssignedJob(company: TestCompany) {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    agreedTime: addDays(new Date(), 1).toISOString(),
  });
  return { technician, building, job };
}

async function getJobStatus(company: TestCompany, id: string) {
  const job = await readData(
    company.admin.api.GET('/jobs/{id}', { params: { path: { id } } }),
  );
  return job.status;
}

async function openWaitingAct(page: Page, jobTitle: string) {
  await page.getByRole('tab', { name: /^Approvals/ }).click();
  await page.getByRole('button', { name: jobTitle }).click();
  await expect(page.getByRole('heading', { name: 'Review act' })).toBeVisible();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

test('acceptance 9: an approval notifies the technician, approves the job and writes a book entry', async ({
  company,
  openApp,
}) => {
  const { technician, building, job } = await addAssignedJob(company);
  await submitVisit(technician, job.id);
  const managerPage = await openApp(company.admin);

  await openWaitingAct(managerPage, job.title);
  await managerPage.getByRole('button', { name: 'Approve' }).click();

  await expect(getVisibleText(managerPage, 'Nothing to review')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('approved');

  await managerPage.getByRole('tab', { name: 'Objects' }).click();
  await managerPage.getByRole('button', { name: building.name }).click();
  await managerPage.getByRole('tab', { name: 'Maintenance book' }).click();
  await expect(
    getVisibleText(managerPage, 'Replaced the lower flange gasket.'),
  ).toBeVisible();

  const technicianPage = await openApp(technician);
  await technicianPage.getByRole('tab', { name: /^Notifications/ }).click();
  await technicianPage
    .getByRole('button', { name: 'Alice Admin approved the act' })
    .click();
  await expect(
    getVisibleText(technicianPage, 'Approved by Alice Admin'),
  ).toBeVisible();
});

test('acceptance 10: a rejection needs a reason, and returns the job to in progress', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addAssignedJob(company);
  await submitVisit(technician, job.id);
  const page = await openApp(company.admin);
  await openWaitingAct(page, job.title);

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject act' }).click();

  await expect(page.getByText('Fill this in.')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('submitted');

  await page
    .getByRole('textbox', { name: 'Reason' })
    .fill('Add a photo of the meter');
  await page.getByRole('button', { name: 'Reject act' }).click();

  await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('inProgress');
});

test('a manager dismisses the act of a job that was cancelled meanwhile', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addAssignedJob(company);
  await readData(
    company.admin.api.POST('/jobs/{id}/cancel', {
      params: { path: { id: job.id } },
    }),
  );
  await submitVisit(technician, job.id);
  const page = await openApp(company.admin);
  await openWaitingAct(page, job.title);
  await expect(page.getByText('The job was cancelled before')).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Not ordered');
  await page.getByRole('button', { name: 'Dismiss act' }).click();
  await page.getByRole('tab', { name: 'Decided' }).click();
  await page.getByRole('button', { name: job.title }).click();

  await expect(page.getByText('Dismissed by Alice Admin')).toBeVisible();
  await expect(page.getByText('Not ordered')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('cancelled');
});

test('an approval made offline is sent when the network returns', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addAssignedJob(company);
  await submitVisit(technician, job.id);
  const page = await openApp(company.admin);
  await openWaitingAct(page, job.title);
  await goOffline(page);

  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('button', { name: /Queued/ })).toBeVisible();
  await goOnline(page);

  await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('approved');
});

test('Send now delivers a decision that the server failed to take', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addAssignedJob(company);
  await submitVisit(technician, job.id);
  const page = await openApp(company.admin);
  await openWaitingAct(page, job.title);
  await page.route('**/decision', route => route.fulfill({ status: 502 }));
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('button', { name: /Queued/ })).toBeVisible();
  await page.getByRole('button', { name: '1 upload waiting' }).click();
  await expect(page.getByText('Act approval')).toBeVisible();

  await page.unroute('**/decision');
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await getJobStatus(company, job.id)).toBe('approved');
});
