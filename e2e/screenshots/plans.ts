import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import {
  getButton,
  getField,
  openFromMoreTab,
  pressButton,
} from '../support/locators';
import { goOffline, pickDateTime } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

test('Recurring jobs', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openFromMoreTab(page, /Recurring jobs/);
  await expect(getButton(page, /Pressure test/)).toBeVisible();
  await capture('plans');
  await page.getByRole('searchbox').fill('chimney');
  await capture('plans-no-results');
  await page.getByRole('searchbox').clear();
  await pressButton(page, /Monthly inspection/);
  await capture('plan-form');
  await pressButton(page, 'Back');

  await goOffline(page);
  await pressButton(page, 'New plan');
  await pressButton(page, /Select all/);
  await pressButton(page, 'Create plan');
  await capture('plan-form-errors');
  await getField(page, 'Title').fill('Read the meters');
  await pressButton(page, /^First visit:/);
  await pickDateTime(page, startOfTomorrow());
  await pressButton(page, 'Create plan');
  await expect(getButton(page, /Read the meters.*Queued/)).toBeAttached();
  await capture('plans-queued');
});

test('Recurring jobs of a new company', async ({
  company,
  openApp,
  capture,
}) => {
  const page = await openApp(company.admin);
  await openFromMoreTab(page, /Recurring jobs/);
  await expect(getButton(page, 'New plan')).toBeVisible();
  await capture('plans-empty');
});
