import type { Page } from '@playwright/test';
import {
  failRequests,
  refuseRequests,
  stallRequests,
  SYNC_URL,
} from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  openFromMoreTab,
  openTab,
  pressButton,
} from '../support/locators';
import { changePhoneSetting, goOffline, goOnline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';
import { submitSignInForm } from '../support/signIn';
import { waitForPdf } from '../support/visit';

const ACT_WITH_WARNING = /reading warning/;
const DECIDED_ACTS_URL = /\/api\/acts\?/;
const VISIT_URL = /\/api\/visits\//;

async function openAct(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, name);
  await waitForPdf(page);
}

test('Approvals', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openTab(page, 'Approvals');
  await expect(getButton(page, /Conflict/)).toBeVisible();
  await capture('approvals-waiting');
  await openAct(page, /Conflict/);
  await capture('act-review-conflict');
  await pressButton(page, 'Back');

  await openAct(page, ACT_WITH_WARNING);
  await expect(getVisibleText(page, /^Below the expected/)).toBeVisible();
  await capture('act-review');
  await openTab(page, 'Results');
  await capture('act-review-results');
  await openTab(page, 'Photos');
  await expect(getButton(page, /^Photo \d/).locator('img')).toHaveCount(4);
  await capture('act-review-photos');
  await pressButton(page, 'Photo 2 of 4');
  await capture('photo-gallery');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject act');
  await capture('act-review-reason');

  await refuseRequests(page, /\/decision$/, 409, {
    code: 'act_already_decided',
  });
  await goOffline(page);
  await getField(page, 'Reason').fill('Add a photo of the flange');
  await pressButton(page, 'Reject act');
  await openAct(page, /Queued/);
  await capture('act-review-queued');
  await goOnline(page);
  await pressButton(page, /needs attention/);
  await capture('uploads-refused');
});

test('Decided acts', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openTab(page, 'Approvals');
  const stopFailing = await failRequests(page, DECIDED_ACTS_URL);
  await openTab(page, 'Decided');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('approvals-error');
  await stopFailing();
  await pressButton(page, 'Retry');
  await expect(getButton(page, /Rejected/).first()).toBeVisible();
  await capture('approvals-decided');
  await getButton(page, /Approved/)
    .first()
    .click();
  await waitForPdf(page);
  await capture('act-approved');
  await pressButton(page, 'Back');

  await refuseRequests(page, VISIT_URL, 404, { code: 'not_found' });
  await getButton(page, /Rejected/)
    .first()
    .click();
  await expect(getButton(page, 'Share PDF')).toBeHidden();
  await capture('act-gone');
});

test('Approvals before its data arrives', async ({ openApp, capture }) => {
  const page = await openApp();
  const resumeSync = await stallRequests(page, SYNC_URL);
  await failRequests(page, /\/api\/media\//);
  await submitSignInForm(page, getDemoAccount('manager'));
  await openTab(page, 'Approvals');
  await capture('approvals-loading');
  await resumeSync();
  await pressButton(page, ACT_WITH_WARNING);
  await expect(getVisibleText(page, "The PDF didn't load")).toBeVisible();
  await capture('act-review-error');
});

test('Notifications', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await changePhoneSetting(page, 'notificationsDenied', true);
  await openTab(page, 'Notifications');
  await capture('notifications');
});

test('Approvals, Uploads and Notifications when empty', async ({
  company,
  openApp,
  capture,
}) => {
  const page = await openApp(company.admin);
  await openTab(page, 'Approvals');
  await capture('approvals-empty');
  await pressButton(page, 'Notifications');
  await capture('notifications-empty');
  await pressButton(page, 'Back');
  await openFromMoreTab(page, /Uploads/);
  await capture('uploads-empty');
});
