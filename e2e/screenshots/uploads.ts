import type { Page } from '@playwright/test';
import { refuseRequests, removeCachedRecords } from '../support/forcedStates';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { goOffline, goOnline } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';
import { openStep, signAct } from '../support/visit';

const VISITS_URL = /\/api\/visits$/;
const JOB_TITLES = [
  'Heating unit inspection',
  'Replace the circulation pump in the east wing boiler room',
  'Monthly meter readings',
];

async function startVisit(page: Page, jobTitle: string): Promise<void> {
  await pressButton(page, new RegExp(jobTitle));
  await pressButton(page, 'Start visit');
  await openStep(page, 'Act');
}

async function returnToMyJobs(
  page: Page,
  screenTitles: string[],
): Promise<void> {
  for (const title of screenTitles) {
    await expect(
      page.getByRole('heading', { name: title }).first(),
    ).toBeVisible();
    await pressButton(page, 'Back');
  }
}

test('Visits in Uploads', async ({ company, openApp, capture }) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const jobIds: string[] = [];
  for (const title of JOB_TITLES) {
    const job = await company.addJob({
      title,
      buildingId: building.id,
      assigneeId: technician.id,
      season: 'summer',
    });
    jobIds.push(job.id);
  }
  const [closedTitle = '', signedTitle = '', openTitle = ''] = JOB_TITLES;
  const page = await openApp(technician);
  await startVisit(page, openTitle);
  await returnToMyJobs(page, ['Act', 'Checklist', 'Job']);
  await startVisit(page, signedTitle);
  await signAct(page);
  await returnToMyJobs(page, ['Act', 'Checklist', 'Job']);
  await capture('visit-signed-in-my-jobs');
  await startVisit(page, closedTitle);
  await signAct(page);
  await goOffline(page);
  await pressButton(page, 'Close visit');
  await pressButton(page, /upload waiting/);
  await capture('uploads-waiting');

  let stopRefusing = await refuseRequests(page, VISITS_URL, 422, {
    code: 'validation_failed',
  });
  await goOnline(page);
  await expect(getButton(page, 'Correct visit')).toBeVisible();
  await capture('uploads-visit-refused');
  await pressButton(page, 'Back');
  await capture('visit-refused');
  await pressButton(page, /needs attention/);

  await stopRefusing();
  stopRefusing = await refuseRequests(page, VISITS_URL, 404, {
    code: 'not_found',
  });
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Correct visit')).toBeHidden();
  await pressButton(page, 'Share PDF');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture('uploads-visit-job-lost');

  await stopRefusing();
  await pressButton(page, 'Retry');
  await expect(getVisibleText(page, 'Recently sent')).toBeVisible();
  await capture('uploads-sent');

  await refuseRequests(page, /\/api\/jobs\/[^/]+$/, 404, { code: 'not_found' });
  await removeCachedRecords(page, 'jobs', jobIds.slice(0, 1));
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Your visit was sent')).toBeVisible();
  await capture('visit-sent-job-gone');
});
