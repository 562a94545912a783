import type { Page } from '@playwright/test';
import {
  addDays,
  format,
  setHours,
  startOfDay,
  startOfISOWeek,
} from 'date-fns';
import { readData } from '../support/api';
import { goOffline, pickDateTime } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';
import { createUniqueEmail } from '../support/TestCompany';

async function openSchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Schedule/ }).click();
  await page
    .getByRole('button', { name: /, Monday/ })
    .first()
    .waitFor();
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('Schedule of a manager', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openSchedule(page);
  await capture('schedule-manager');
  await pressButton(page, /, Saturday.*17:00–08:00/);
  await capture('schedule-day');
  await pressButton(page, /^17:00–08:00/);
  await capture('schedule-shift-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await capture('schedule-menu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'All requests' })
    .click();
  await page.getByText('Moving house.').waitFor();
  await capture('schedule-requests');
  await pressButton(page, 'Approve');
  await capture('schedule-approve-holiday');
});

test('Approval of a shift request', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await pressButton(page, /Marta Kask asked for/);
  await capture('schedule-request');
  await pressButton(page, 'Approve');
  await capture('schedule-approve-shift');
});

test('A refused and a queued shift', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await openSchedule(page);
  await goOffline(page);
  await pressButton(page, /^Marta Kask, .*17:00$/);
  await pressButton(page, 'Add shift');
  await pressButton(page, 'Save');
  await capture('schedule-shift-overlap');
  await pressButton(page, 'Back');
  await pressButton(page, /^Marta Kask, .*17:00$/);
  await pressButton(page, /^\d\d:\d\d–17:00/);
  await pressButton(page, 'Delete shift');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await capture('schedule-queued');
});

test('No requests', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await openSchedule(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'All requests');
  await page.getByText('No requests yet').waitFor();
  await capture('schedule-requests-empty');
});

test('Availability in the assignee picker', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await pressButton(page, 'New job');
  await pressButton(page, /^Agreed time:/);
  await pickDateTime(page, setHours(startOfDay(addDays(new Date(), 2)), 10));
  await pressButton(page, /^Assignee:/);
  await expect(page.getByText('On holiday')).toBeVisible();
  await capture('schedule-assignee-picker');
});

test('Schedule of a technician', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await openSchedule(page);
  await capture('schedule-technician');
  await pressButton(page, /^Marta Kask, .*\d$/);
  await capture('schedule-own-day');
  await pressButton(page, 'Request a holiday');
  await capture('schedule-request-form');
  await pressButton(page, 'Back');
  await goOffline(page);
  for (let weekCount = 0; weekCount < 6; weekCount++) {
    await pressButton(page, 'Previous week');
  }
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('schedule-old-week-offline');
  await page.getByText('Back to this week').click();
  await pressButton(page, 'New request');
  await pressButton(page, /^First day:/);
  await pickDateTime(page, addDays(new Date(), 43));
  await capture('schedule-request-overlap');
});

test('A long grid, an empty week and skipped copies', async ({
  company,
  openApp,
  capture,
}) => {
  const { api, id: userId } = company.admin;
  for (let index = 0; index < 11; index++) {
    const body = {
      role: 'technician' as const,
      email: createUniqueEmail('technician'),
      fullName: `Maximiliane-Konstantine ${String.fromCharCode(65 + index)}berg`,
      password: company.admin.password,
    };
    await readData(api.POST('/users', { body }));
  }
  for (const dayOffset of [-7, -6, 0]) {
    const date = format(
      addDays(startOfISOWeek(new Date()), dayOffset),
      'yyyy-MM-dd',
    );
    await readData(
      api.POST('/shifts', {
        body: { userId, date, startTime: '07:30', endTime: '16:00' },
      }),
    );
  }
  const page = await openApp(company.admin);
  await openSchedule(page);
  await capture('schedule-long-grid');
  await page.getByRole('searchbox').fill('Oskar');
  await capture('schedule-no-results');
  await page.getByRole('searchbox').clear();
  await pressButton(page, 'Next week');
  await capture('schedule-empty-week');
  await pressButton(page, 'Previous week');
  await pressButton(page, 'More actions');
  await pressButton(page, /Copy last week/);
  await pressButton(page, 'Copy shifts');
  await page.getByText('1 was skipped').waitFor();
  await capture('schedule-copy-skipped');
});
