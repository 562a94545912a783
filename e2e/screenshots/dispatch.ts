import { failRequests } from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  pressButton,
} from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

test('Job search', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await pressButton(page, 'Search jobs');
  await page.getByRole('searchbox').fill('birch inspection');
  await capture('job-search');
  await page
    .getByRole('button', { name: 'Monthly inspection' })
    .first()
    .click();
  await capture('job-detail-recurring');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select jobs');
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await capture('job-selection');
  await pressButton(page, 'Stop selecting');
  await goOffline(page);
  await expect(getVisibleText(page, /Older jobs need/)).toBeVisible();
  await capture('job-search-offline');
});

test('Job history', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await pressButton(page, /overdue job/);
  await pressButton(page, /Replace the mixing valve/);
  const stopFailing = await failRequests(page, /\/events/);
  await pressButton(page, /History and comments/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('job-history-error');
  await stopFailing();
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, /created the job/)).toBeVisible();
  await goOffline(page);
  await getField(page, 'Comment').fill('The new valve arrived this morning.');
  await pressButton(page, 'Send comment');
  await capture('job-history');
});
