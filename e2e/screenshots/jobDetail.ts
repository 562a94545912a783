import type { Page } from '@playwright/test';
import { readData, signInToApi } from '../support/api';
import {
  failRequests,
  refuseRequests,
  removeCachedRecords,
} from '../support/forcedStates';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { changePhoneSetting } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

const JOB_URL = /\/api\/jobs\/[^/]+$/;

async function openJobFromSearch(page: Page, title: string): Promise<void> {
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, new RegExp(title));
}

test('Job Detail of a manager', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await pressButton(page, /with a conflict/);
  await pressButton(page, /Flush the heat exchanger/);
  await capture('job-detail-conflict');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search jobs');
  await openJobFromSearch(page, 'Cold radiator in the stairwell');
  await capture('job-detail-draft');
  await pressButton(page, 'Back');
  await openJobFromSearch(page, 'Replace the mixing valve');
  await capture('job-detail-manager');
  await pressButton(page, 'More actions');
  await capture('job-menu');
  await pressButton(page, 'Edit job');
  await pressButton(page, 'Assignee: Marta Kask');
  await capture('job-assignee');
  await page.getByRole('radio', { name: 'Jonas Ojala' }).click();
  await refuseRequests(page, JOB_URL, 409, { code: 'version_conflict' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('job-form-refused');
});

test('Job Detail of a technician', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await pressButton(page, /Replace the pump seal/);
  await capture('job-detail-rejected');
  await pressButton(page, 'Back');

  await pressButton(page, /Replace the mixing valve/);
  await capture('job-detail');
  await changePhoneSetting(page, 'cameraDenied', true);
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture('job-detail-camera-denied');
});

test('A job that has left the phone', async ({ openApp, capture }) => {
  const account = getDemoAccount('technician');
  const { api } = await signInToApi(account);
  const { changes } = await readData(api.GET('/sync'));
  const page = await openApp(account);
  await pressButton(page, /Replace the mixing valve/);

  await failRequests(page, JOB_URL);
  await removeCachedRecords(
    page,
    'jobs',
    changes.jobs.map(job => job.id),
  );
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('job-detail-error');
  await refuseRequests(page, JOB_URL, 404, { code: 'not_found' });
  await pressButton(page, 'Retry');
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await capture('job-detail-gone');
});
