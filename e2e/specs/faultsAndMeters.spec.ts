import { subDays } from 'date-fns/subDays';
import type { Page } from '@playwright/test';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getVisibleText } from '../support/locators';
import {
  chooseFiles,
  createPhotoFile,
  goOffline,
  goOnline,
  restartApp,
} from '../support/phone';
import { submitVisit } from '../support/submitVisit';
import type { TestCompany } from '../support/TestCompany';
import {
  addVisitJob,
  completeChecklist,
  getResult,
  openJob,
  openStep,
  signAct,
} from '../support/visit';

const ITEM_TEXT = 'Heat exchanger free of leaks';
const COMMENT = 'Drip at the lower flange';

async function closeVisit(page: Page): Promise<void> {
  await openStep(page, 'Act');
  await signAct(page);
  await getButton(page, 'Close visit').click();
}

/** Waits for the phone's upload, and returns the act. */
async function waitForSubmittedAct({ admin }: TestCompany) {
  const listActs = async () =>
    (
      await readData(
        admin.api.GET('/acts', { params: { query: { status: 'submitted' } } }),
      )
    ).items;
  await expect.poll(listActs, { timeout: 30_000 }).toHaveLength(1);
  return (await listActs())[0]!;
}

async function approveAct({ admin }: TestCompany, id: string): Promise<void> {
  await readData(
    admin.api.POST('/acts/{id}/decision', {
      params: { path: { id } },
      body: { decision: 'approve' },
    }),
  );
}

test('a fault gets a follow-up, reaches the next technician offline and is closed by an OK', async ({
  company,
  openApp,
}) => {
  test.slow();
  const { technician } = await addVisitJob(company, {
    building: { name: 'Birch Residences' },
  });
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  await getButton(page, 'Add photo').click();
  await chooseFiles(getButton(page, 'Take a photo'), [
    await createPhotoFile(page, { color: 'teal' }),
  ]);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await closeVisit(page);
  await approveAct(company, (await waitForSubmittedAct(company)).id);

  const managerPage = await openApp(company.admin);
  await managerPage.getByRole('tab', { name: 'Objects' }).click();
  await managerPage.getByRole('button', { name: 'Birch Residences' }).click();
  await getButton(managerPage, '1 open fault').click();
  const followUpResponse = managerPage.waitForResponse(/follow-up$/);
  await getButton(managerPage, 'Create job').click();
  const followUp = await (await followUpResponse).json();
  await expect(getVisibleText(managerPage, 'Job 2')).toBeVisible();
  await expect(getButton(managerPage, 'Photo 1 of 1')).toBeVisible();
  await getButton(managerPage, 'Back').click();
  await expect(getVisibleText(managerPage, 'Follow-up: job 2')).toBeVisible();

  const colleague = await company.addUser('technician');
  const colleaguePage = await openApp(colleague);
  const photoResponse = colleaguePage.waitForResponse(/\/media\/.*\.jpg$/);
  await readData(
    company.admin.api.PATCH('/jobs/{id}', {
      params: { path: { id: followUp.id } },
      body: {
        version: followUp.version,
        assigneeId: colleague.id,
        agreedTime: new Date().toISOString(),
      },
    }),
  );
  await (await photoResponse).finished();
  await goOffline(colleaguePage);
  await colleaguePage.getByRole('button', { name: COMMENT }).click();
  await expect(getVisibleText(colleaguePage, 'Open faults')).toBeVisible();
  await getButton(colleaguePage, 'Start visit').click();
  await expect(getVisibleText(colleaguePage, COMMENT)).toBeVisible();
  await expect(
    getButton(colleaguePage, 'Photo 1 of 1').locator('img'),
  ).toBeAttached();
  await completeChecklist(colleaguePage);
  await getResult(colleaguePage, ITEM_TEXT, 'OK').click();
  await goOnline(colleaguePage);
  await closeVisit(colleaguePage);
  await approveAct(company, (await waitForSubmittedAct(company)).id);

  await expect(getVisibleText(managerPage, 'No open faults')).toBeVisible();
});

test('a reading warns the technician offline and then the reviewer', async ({
  company,
  openApp,
}) => {
  test.slow();
  const item = {
    equipmentKind: 'waterMeter',
    text: 'Meter reading',
    needsReading: true,
    unit: 'm³',
    cumulative: true,
  } as const;
  const { technician, job } = await addVisitJob(company, { items: [item] });
  const { buildings, templates } = (await readData(technician.api.GET('/sync')))
    .changes;
  // The earlier readings come through a starter template, which words the item differently.
  const starterItem = templates
    .flatMap(template => template.items)
    .find(({ text }) => text === 'Reading');
  const meter = buildings[0]!.equipment.find(
    unit => unit.kind === 'waterMeter',
  );
  for (const [dayCount, reading] of [
    [60, '100'],
    [30, '160'],
  ] as const) {
    const earlierJob = await company.addJob({
      title: 'Earlier round',
      buildingId: job.buildingId,
      assigneeId: technician.id,
      agreedTime: job.agreedTime,
    });
    const time = subDays(new Date(), dayCount).toISOString();
    const { act } = await submitVisit(technician, earlierJob.id, {
      startedAt: time,
      closedAt: time,
      answers: [
        {
          ...item,
          itemId: starterItem!.id,
          equipmentId: meter!.id,
          result: 'ok',
          reading,
        },
      ],
    });
    await approveAct(company, act.id);
  }
  const page = await openApp(technician);
  await expect(page.getByText(job.title)).toBeVisible();
  await goOffline(page);
  await restartApp(page);

  await openJob(page);
  await getButton(page, 'Start visit').click();
  await expect(page.getByText(/^Last: 160 on/)).toBeVisible();
  await getField(page, 'Reading: Meter reading').fill('16');
  await expect(
    page.getByText('Lower than the last reading, 160 m³.'),
  ).toBeVisible();
  await getField(page, 'Reading: Meter reading').fill('460');
  const warning = /^10 m³ a day is more than twice the usual 2 m³/;
  await expect(page.getByText(warning)).toBeVisible();
  await getResult(page, 'Meter reading', 'OK').click();
  await closeVisit(page);
  await goOnline(page);
  await waitForSubmittedAct(company);

  const managerPage = await openApp(company.admin);
  await managerPage.getByRole('tab', { name: 'Approvals' }).click();
  await managerPage.getByRole('button', { name: job.title }).click();
  await expect(managerPage.getByText(warning)).toBeVisible();
  await getButton(managerPage, 'Approve').click();
  await managerPage.getByRole('tab', { name: 'Objects' }).click();
  await managerPage.getByRole('button', { name: buildings[0]!.name }).click();
  await expect(getVisibleText(managerPage, 'Use per month, m³')).toBeVisible();
  await managerPage.getByRole('button', { name: 'Cold water meter' }).click();
  await expect(
    managerPage.getByRole('button', { name: /Meter reading.*160 m³/ }),
  ).toBeVisible();
  await getButton(managerPage, 'Replace meter').click();
  await getButton(managerPage, 'Replace').click();
  await expect(
    getVisibleText(managerPage, 'New meter, not read yet'),
  ).toBeVisible();
});
