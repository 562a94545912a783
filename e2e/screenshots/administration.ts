import { refuseRequests } from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  openFromMoreTab,
  openTab,
  pressButton,
} from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

test('More and the profile', async ({ openApp, capture }) => {
  const account = getDemoAccount('admin');
  const page = await openApp(account);
  await openTab(page, 'More');
  await capture('more-admin');
  await pressButton(page, 'Sign out');
  await capture('more-sign-out');
  await pressButton(page, 'Cancel');

  await getVisibleText(page, account.email).click();
  await capture('profile');
  await pressButton(page, /Change password/);
  await goOffline(page);
  await capture('change-password-offline');
});

test('People', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('admin'));
  await openFromMoreTab(page, /^People/);
  await capture('people');
  await page.getByRole('searchbox').fill('Zelda');
  await capture('people-no-results');

  await page.getByRole('searchbox').fill('Marta');
  await pressButton(page, /Marta Kask/);
  await capture('person-edit');
  await pressButton(page, /Set a new password/);
  await capture('person-password');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Disable account');
  await capture('person-disable');
  await pressButton(page, 'Cancel');

  await refuseRequests(page, '**/api/users/*', 409, {
    code: 'email_taken',
    fields: { email: 'taken' },
  });
  await getField(page, 'Email').fill(getDemoAccount('manager').email);
  await pressButton(page, 'Save');
  await expect(page.getByText('This is already in use.')).toBeVisible();
  await capture('person-refused');
});

test('Departments and company settings', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('admin'));
  await openFromMoreTab(page, /^Departments/);
  await capture('departments');
  await pressButton(page, /\d+ people/);
  await capture('department-edit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Company settings/);
  await capture('company-settings');
  await pressButton(page, /^Time zone/);
  await capture('company-time-zones');
});

test('Checklist templates', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openFromMoreTab(page, /^Checklist templates/);
  await capture('templates');
  await pressButton(page, /^Heating unit/);
  await capture('template-editor');
  await pressButton(page, /^Edit Primary supply/);
  await capture('template-item');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'New template');
  await pressButton(page, 'Save');
  await capture('template-new-errors');
});

test('The setup of a new company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await openFromMoreTab(page, /^People/);
  await pressButton(page, 'New person');
  await pressButton(page, 'Save');
  await capture('person-new-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Departments/);
  await capture('departments-empty');
  await goOffline(page);
  await pressButton(page, 'New department');
  await getField(page, 'Name').fill(
    'Heating, ventilation and building automation, western region',
  );
  await pressButton(page, 'Save');
  await expect(getButton(page, /Queued/)).toBeVisible();
  await capture('departments-queued');
});
