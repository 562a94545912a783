import type { Page } from '@playwright/test';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getVisibleText } from '../support/locators';
import {
  createPhotoFile,
  goOffline,
  goOnline,
  restartApp,
} from '../support/phone';
import type { TestCompany } from '../support/TestCompany';
import {
  addMaterial,
  addPhotos,
  addVisitJob,
  completeChecklist,
  getResult,
  JOB_TITLE,
  openJob,
  openStep,
  signAct,
} from '../support/visit';

/** Returns the SHA-256 of the pixels of each of two photo tiles. */
async function hashDisplayedPhotos(page: Page): Promise<string[]> {
  const images = page
    .getByRole('button', { name: /^Photo \d of/ })
    .locator('img');
  await expect(images).toHaveCount(2);
  return images.evaluateAll(elements =>
    Promise.all(
      (elements as HTMLImageElement[]).map(async image => {
        await image.decode();
        const { naturalWidth: width, naturalHeight: height } = image;
        const context = new OffscreenCanvas(width, height).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, width, height);
        const digest = await crypto.subtle.digest('SHA-256', data);
        return new Uint8Array(digest).join();
      }),
    ),
  );
}

/** Waits until the server has `count` acts of the job, and returns the latest one's visit. */
async function waitForVisit(company: TestCompany, jobId: string, count = 1) {
  const { api } = company.admin;
  const fetchActs = async () =>
    (await readData(api.GET('/jobs/{id}', { params: { path: { id: jobId } } })))
      .acts;
  await expect.poll(fetchActs).toHaveLength(count);
  const id = (await fetchActs())[count - 1]!.visitId;
  return readData(api.GET('/visits/{id}', { params: { path: { id } } }));
}

test('acceptance 7: a visit closed offline is queued, and reaches Approvals with both photos', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await goOffline(page);

  await completeChecklist(page);
  await getButton(page, 'Continue').click();
  await addPhotos(page, [
    await createPhotoFile(page, { color: 'crimson' }),
    await createPhotoFile(page, { color: 'seagreen' }),
  ]);
  const takenHashes = await hashDisplayedPhotos(page);
  await getButton(page, 'Continue').click();
  await signAct(page);
  await getButton(page, 'Close visit').click();
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await restartApp(page);
  await expect(page.getByRole('button', { name: JOB_TITLE })).toContainText(
    'Queued',
  );

  await goOnline(page);
  await waitForVisit(company, job.id);
  const managerPage = await openApp(await company.addUser('manager'));
  await managerPage.getByRole('tab', { name: /^Approvals/ }).click();
  await openJob(managerPage);
  await managerPage.getByRole('tab', { name: 'Photos' }).click();

  expect(new Set(takenHashes).size).toBe(2);
  expect(await hashDisplayedPhotos(managerPage)).toEqual(takenHashes);
  await expect(getVisibleText(page, 'Queued')).toBeHidden();
});

test('acceptance 8: a missing meter reading blocks the close and is highlighted', async ({
  company,
  openApp,
}) => {
  const { technician } = await addVisitJob(company, {
    items: [
      ...Array.from({ length: 30 }, (_, index) => ({
        equipmentKind: 'heatingUnit' as const,
        text: `Check ${index + 1}`,
      })),
      {
        equipmentKind: 'waterMeter',
        text: 'Meter reading',
        needsReading: true,
        unit: 'm³',
      },
    ],
  });
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await getButton(page, 'Rest OK').first().click();
  await openStep(page, 'Act');

  await getButton(page, 'Close visit').click();

  await expect(getField(page, 'Reading: Meter reading')).toBeInViewport();
  await expect(
    getVisibleText(page, 'Needed to close the visit'),
  ).toBeInViewport();
  await expect(page.getByRole('alert')).toContainText('1 item is incomplete');

  await getResult(page, 'Meter reading', 'OK').click();
  await openStep(page, 'Act');
  await getButton(page, 'Close visit').click();

  await expect(getField(page, 'Reading: Meter reading')).toBeInViewport();
  await expect(page.getByRole('alert')).toContainText('1 item is incomplete');
});

test('a whole visit works after a start with the API unreachable', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const page = await openApp(technician);
  await expect(page.getByRole('button', { name: JOB_TITLE })).toBeVisible();
  const isApiUrl = (url: URL) => url.pathname.startsWith('/api/');
  await page.route(isApiUrl, route => route.abort());
  await restartApp(page);
  await expect(getButton(page, 'Offline')).toBeVisible();

  await openJob(page);
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  await getButton(page, 'Continue').click();
  await addMaterial(page, 'Gasket DN32', '2');
  await getButton(page, 'Continue').click();
  await signAct(page);
  await getButton(page, 'Close visit').click();
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await page.unroute(isApiUrl);
  await restartApp(page);

  expect(await waitForVisit(company, job.id)).toMatchObject({
    answers: [
      { result: 'fault', comment: 'Drip at the lower flange' },
      { result: 'ok', reading: '4266.9' },
      { result: 'ok' },
    ],
    materials: [{ name: 'Gasket DN32', quantity: '2', unit: 'pcs' }],
    act: { signerName: 'Anna Berg', status: 'submitted' },
  });
});

test('a rework starts from the rejected visit and produces a new act', async ({
  company,
  openApp,
}) => {
  const { technician, job } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  await getButton(page, 'Continue').click();
  await addPhotos(page, [await createPhotoFile(page)]);
  await getButton(page, 'Continue').click();
  await signAct(page);
  await getButton(page, 'Close visit').click();
  const rejectedVisit = await waitForVisit(company, job.id);
  await readData(
    company.admin.api.POST('/acts/{id}/decision', {
      params: { path: { id: rejectedVisit.act.id } },
      body: { decision: 'reject', reason: 'The leak is not fixed' },
    }),
  );
  await restartApp(page);

  await openJob(page);
  await getButton(page, 'Start rework').click();
  await expect(getField(page, 'Reading: Meter reading')).toHaveValue('4266.9');
  await expect(page.getByRole('alert')).toContainText('The leak is not fixed');
  await getResult(page, 'Heat exchanger free of leaks', 'OK').click();
  await openStep(page, 'Act');
  await signAct(page);
  await getButton(page, 'Close visit').click();

  const reworkVisit = await waitForVisit(company, job.id, 2);
  expect(reworkVisit.act).toMatchObject({ status: 'submitted', faultCount: 0 });
  expect(reworkVisit.act.pdfRemoteKey).not.toBe(rejectedVisit.act.pdfRemoteKey);
  expect(reworkVisit.photos).toEqual(rejectedVisit.photos);
});
