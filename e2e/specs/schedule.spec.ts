import type { Page } from '@playwright/test';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { pickDateTime, restartApp } from '../support/phone';
import type { TestUser } from '../support/TestCompany';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function openSchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Schedule/ }).click();
}

async function pickField(page: Page, label: string, value: Date) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await pickDateTime(page, value);
}

function requestHoliday(user: TestUser, from: string, to: string) {
  const body = { kind: 'holiday' as const, from, to };
  return readData(user.api.POST('/schedule-requests', { body }));
}

/** Adds a shift on this week's Monday. */
function addShift(user: TestUser, startTime: string, endTime: string) {
  const date = lightFormat(startOfISOWeek(new Date()), 'yyyy-MM-dd');
  const body = { userId: user.id, date, startTime, endTime };
  return readData(user.api.POST('/shifts', { body }));
}

async function openShiftForm(page: Page, hours: RegExp): Promise<void> {
  await openSchedule(page);
  await pressButton(page, /^Alice Admin, Monday/);
  await page.getByRole('dialog').getByRole('button', { name: hours }).click();
}

test('acceptance 11: a holiday that overlaps an approved one is refused', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const { id } = await requestHoliday(
    technician,
    `${NEXT_YEAR}-07-01`,
    `${NEXT_YEAR}-07-05`,
  );
  await readData(
    company.admin.api.POST('/schedule-requests/{id}/decision', {
      params: { path: { id } },
      body: { decision: 'approve' },
    }),
  );
  const page = await openApp(technician);
  await openSchedule(page);

  await page.getByRole('button', { name: 'New request' }).click();
  await pickField(page, 'First day', new Date(NEXT_YEAR, 6, 4));
  await pickField(page, 'Last day', new Date(NEXT_YEAR, 6, 8));
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(
    page.getByText(/You already have an approved holiday on 1–5 July/),
  ).toBeVisible();
  const { changes } = await readData(technician.api.GET('/sync'));
  expect(changes.scheduleRequests).toHaveLength(1);
});

test('a manager plans a shift, copies the week and approves a holiday over the copy', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const page = await openApp(company.admin);
  const tuesdayCell = page.getByRole('button', {
    name: /^Tom Technician, Tuesday/,
  });
  await openSchedule(page);

  await tuesdayCell.click();
  await pickField(page, 'Ends', new Date(NEXT_YEAR, 0, 1, 15, 30));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(tuesdayCell).toHaveAccessibleName(/08:00–15:30$/);

  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('button', { name: 'Copy last week' }).click();
  await page.getByRole('button', { name: 'Copy shifts' }).click();
  await expect(tuesdayCell).toHaveAccessibleName(/08:00–15:30$/);

  const { changes } = await readData(technician.api.GET('/sync'));
  const copyDate = changes.shifts.at(-1)!.start.slice(0, 10);
  await requestHoliday(technician, copyDate, copyDate);
  await restartApp(page);
  await page.getByRole('tab', { name: 'Schedule, 1 waiting' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText('This shift will be removed')).toBeVisible();
  await page.getByRole('button', { name: 'Approve holiday' }).click();
  await expect(tuesdayCell).toHaveAccessibleName(/Holiday$/);
});

test('a manager opens a shift request from its notice and sets the hours', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const body = {
    kind: 'shift' as const,
    from: `${NEXT_YEAR}-07-01`,
    to: `${NEXT_YEAR}-07-02`,
  };
  await readData(technician.api.POST('/schedule-requests', { body }));
  const page = await openApp(company.admin);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Tom Technician asked for/ }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await pickField(page, 'Starts', new Date(NEXT_YEAR, 0, 1, 10, 0));
  await page.getByRole('button', { name: 'Approve and add 2 shifts' }).click();

  await expect(page.getByText('Approved by Alice Admin')).toBeVisible();
  const { changes } = await readData(technician.api.GET('/sync'));
  expect(changes.shifts.map(shift => shift.start).sort()).toEqual([
    `${NEXT_YEAR}-07-01T07:00:00Z`,
    `${NEXT_YEAR}-07-02T07:00:00Z`,
  ]);
});

test('a shift that is edited to cross midnight counts on both dates', async ({
  company,
  openApp,
}) => {
  await addShift(company.admin, '14:00', '22:00');
  const page = await openApp(company.admin);
  await openShiftForm(page, /14:00–22:00/);

  await pickField(page, 'Ends', new Date(NEXT_YEAR, 0, 1, 6, 0));
  await pressButton(page, 'Save');

  await expect(getButton(page, /Monday.*14:00–06:00$/)).toBeVisible();
  await expect(getButton(page, /Tuesday.*14:00–06:00/)).toBeVisible();
});

test("an edit that overlaps the person's other shift is refused", async ({
  company,
  openApp,
}) => {
  await addShift(company.admin, '06:00', '10:00');
  await addShift(company.admin, '14:00', '22:00');
  const page = await openApp(company.admin);
  await openShiftForm(page, /06:00–10:00/);

  await pickField(page, 'Ends', new Date(NEXT_YEAR, 0, 1, 15, 0));
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /overlaps another shift/)).toBeVisible();
});

test('a deleted shift leaves the grid', async ({ company, openApp }) => {
  await addShift(company.admin, '14:00', '22:00');
  const page = await openApp(company.admin);
  await openShiftForm(page, /14:00–22:00/);

  await pressButton(page, 'Delete shift');
  await pressButton(page, 'Delete');

  await expect(getButton(page, /Monday.*no shift$/)).toBeVisible();
});
