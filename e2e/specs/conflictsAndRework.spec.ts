import type { Page } from '@playwright/test';
import type { Job, Schemas } from '@/services/api/types';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/locators';
import { createPhotoFile, goOffline, goOnline } from '../support/phone';
import { submitSignInForm } from '../support/signIn';
import { submitVisit } from '../support/submitVisit';
import type { TestCompany, TestUser } from '../support/TestCompany';
import {
  addVisitJob,
  completeChecklist,
  getResult,
  openJob,
  openStep,
  signAct,
  signVisit,
  waitForVisit,
} from '../support/visit';

const REJECTION_REASON = 'The leak is not fixed';

function fetchJob({ admin }: TestCompany, id: string) {
  return readData(admin.api.GET('/jobs/{id}', { params: { path: { id } } }));
}

async function reassignJob(
  company: TestCompany,
  { id }: { id: string },
): Promise<TestUser> {
  const colleague = await company.addUser('technician', {
    fullName: 'Elena Saar',
  });
  const { version } = await fetchJob(company, id);
  await readData(
    company.admin.api.PATCH('/jobs/{id}', {
      params: { path: { id } },
      body: { version: version!, assigneeId: colleague.id },
    }),
  );
  return colleague;
}

async function closeVisitOffline(page: Page): Promise<void> {
  await openJob(page);
  await goOffline(page);
  await signVisit(page, [await createPhotoFile(page)]);
  await getButton(page, 'Close visit').click();
  await expect(getButton(page, 'View visit')).toBeVisible();
}

interface ConflictCase {
  reason: Schemas['ConflictReason'];
  changeJob(
    company: TestCompany,
    job: { id: string; buildingId: string },
  ): Promise<unknown>;
  message: string;
  statusAfterApproval: Job['status'];
}

const CONFLICT_CASES: ConflictCase[] = [
  {
    reason: 'reassigned',
    changeJob: reassignJob,
    message: 'The job was reassigned before',
    statusAfterApproval: 'approved',
  },
  {
    reason: 'cancelled',
    changeJob: ({ admin }, { id }) =>
      readData(
        admin.api.POST('/jobs/{id}/cancel', { params: { path: { id } } }),
      ),
    message: 'The job was cancelled before',
    statusAfterApproval: 'cancelled',
  },
  {
    reason: 'archived',
    changeJob: ({ admin }, { buildingId: id }) =>
      readData(
        admin.api.POST('/buildings/{id}/archive', { params: { path: { id } } }),
      ),
    message: 'The object was archived before',
    statusAfterApproval: 'approved',
  },
  {
    reason: 'alreadyClosed',
    changeJob: async (company, job) =>
      submitVisit(await reassignJob(company, job), job.id),
    message: 'Another visit had already closed the job',
    statusAfterApproval: 'submitted',
  },
];

for (const {
  reason,
  changeJob,
  message,
  statusAfterApproval,
} of CONFLICT_CASES) {
  test(`an offline visit arrives with the conflict ${reason}, and can be approved`, async ({
    company,
    openApp,
  }) => {
    const { technician, job } = await addVisitJob(company);
    const page = await openApp(technician);
    await closeVisitOffline(page);
    await changeJob(company, job);
    const { status, acts } = await fetchJob(company, job.id);

    await goOnline(page);

    const visit = await waitForVisit(company, job.id, acts.length + 1);
    expect(visit.photos).toHaveLength(1);
    expect(await fetchJob(company, job.id)).toMatchObject({
      status,
      conflict: true,
      conflictReason: reason,
    });
    await expect(
      getVisibleText(
        page,
        /^(Your visit was sent|A visit needs a manager's decision)$/,
      ),
    ).toBeVisible();

    const managerPage = await openApp(company.admin);
    await openTab(managerPage, 'Approvals');
    await pressButton(managerPage, /Conflict/);
    await expect(managerPage.getByText(message)).toBeVisible();
    await getButton(managerPage, 'Approve').click();

    await expect
      .poll(() => fetchJob(company, job.id))
      .toMatchObject({ status: statusAfterApproval, conflict: false });
  });
}

test('a visit can be finished after its job has left the phone', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  await getButton(page, 'Back').click();

  await reassignJob(company, job);

  await expect(getVisibleText(page, /You can still finish/)).toBeVisible();
  await getButton(page, 'Continue visit').click();
  await openStep(page, 'Act');
  await signAct(page);
  await getButton(page, 'Close visit').click();
  expect((await waitForVisit(company, job.id)).act).toMatchObject({
    conflictReason: 'reassigned',
  });
});

/** Closes a visit with one photo on `page`, and rejects its act. */
async function rejectVisit(company: TestCompany, page: Page, jobId: string) {
  await closeVisitOffline(page);
  await goOnline(page);
  const visit = await waitForVisit(company, jobId);
  await readData(
    company.admin.api.POST('/acts/{id}/decision', {
      params: { path: { id: visit.act.id } },
      body: { decision: 'reject', reason: REJECTION_REASON },
    }),
  );
  return visit;
}

async function closeRework(page: Page): Promise<void> {
  await getButton(page, 'Start rework').click();
  await expect(getField(page, 'Reading: Meter reading')).toHaveValue('4266.9');
  await expect(getVisibleText(page, REJECTION_REASON)).toBeVisible();
  await getResult(page, 'Heat exchanger free of leaks', 'OK').click();
  await openStep(page, 'Act');
  await signAct(page);
  await getButton(page, 'Close visit').click();
}

test('a rework starts from the rejected visit and produces a new act', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const page = await openApp(technician);
  const rejectedVisit = await rejectVisit(company, page, job.id);

  await closeRework(page);

  const reworkVisit = await waitForVisit(company, job.id, 2);
  expect(reworkVisit.act).toMatchObject({ status: 'submitted', faultCount: 0 });
  expect(reworkVisit.act.pdfRemoteKey).not.toBe(rejectedVisit.act.pdfRemoteKey);
  expect(reworkVisit.photos).toEqual(rejectedVisit.photos);
});

test("a colleague does the rework offline, without the rejected visit's photo file", async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const rejectedVisit = await rejectVisit(
    company,
    await openApp(technician),
    job.id,
  );
  const colleague = await reassignJob(company, job);
  const page = await openApp();
  await failRequests(page, /\/media\/.+/);
  await submitSignInForm(page, colleague);
  await openJob(page);
  await goOffline(page);

  await closeRework(page);
  await expect(getButton(page, 'View visit')).toBeVisible();
  await goOnline(page);

  expect(await waitForVisit(company, job.id, 2)).toMatchObject({
    technicianId: colleague.id,
    photos: rejectedVisit.photos,
    act: { status: 'submitted', conflictReason: null },
  });
});
