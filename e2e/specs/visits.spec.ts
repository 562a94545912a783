import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getVisibleText } from '../support/locators';
import {
  createPhotoFile,
  goOffline,
  goOnline,
  restartApp,
} from '../support/phone';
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
  waitForVisit,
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

test('a 12-item visit without faults takes at most 20 taps from My Jobs', async ({
  company,
  openApp,
}) => {
  const items = Array.from({ length: 12 }, (_, index) => ({
    equipmentKind:
      index < 8 ? ('heatingUnit' as const) : ('waterMeter' as const),
    text: `Check ${index + 1}`,
    ...(index % 4 === 0 && { needsReading: true, unit: 'bar' }),
  }));
  const { technician, job } = await addVisitJob(company, { items });
  const page = await openApp(technician);
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const TYPING_OR_SIGNING = 'input, textarea, [aria-label="Signature pad"]';
    document.addEventListener(
      'pointerdown',
      ({ target }) => {
        state.tapCount += (target as Element).closest(TYPING_OR_SIGNING)
          ? 0
          : 1;
      },
      { capture: true },
    );
    return state;
  });

  // The longest route: each item and each step, without Rest OK.
  await openJob(page);
  await getButton(page, 'Start visit').click();
  for (const { text, needsReading } of items) {
    await getResult(page, text, 'OK').click();
    if (needsReading) {
      await getField(page, `Reading: ${text}`).fill('2.4');
    }
  }
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Add material')).toBeVisible();
  await getButton(page, 'Continue').click();
  await signAct(page);
  await getButton(page, 'Close visit').click();

  expect((await waitForVisit(company, job.id)).answers).toHaveLength(12);
  const { tapCount } = await counter.jsonValue();
  expect(tapCount).toBeGreaterThan(items.length);
  expect(tapCount).toBeLessThanOrEqual(20);
});
