import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { readData } from '../support/api';
import { expect, test } from '../support/clockFixtures';
import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/locators';
import { goOffline, goOnline, pickDateTime } from '../support/phone';
import { addQuotedJob } from '../support/quotes';

async function approveOffline(page: Page): Promise<void> {
  await pressButton(page, 'Approve');
  await page.getByRole('radio', { name: 'Summer' }).click();
  await goOffline(page);
  await pressButton(page, 'Approve for summer');
  await expect(getVisibleText(page, /Your decision is saved/)).toBeVisible();
}

test('acceptance 4: approving for summer on 10 March sets the deadline to 31 August', async ({
  company,
  openAppAt,
}) => {
  const { client, job } = await addQuotedJob(company);
  const page = await openAppAt(new Date(2031, 2, 10, 10), client);

  await getButton(page, 'Approve').click();
  await page.getByRole('radio', { name: /Summer.*By 31 Aug 2031/ }).click();
  await getButton(page, 'Approve for summer').click();

  await expect(getVisibleText(page, 'Nothing to decide')).toBeVisible();
  await page.getByRole('tab', { name: 'Decided' }).click();
  await page.getByRole('button', { name: job.title }).click();
  await expect(getVisibleText(page, 'Scheduled')).toBeVisible();
  await expect(getVisibleText(page, '31 Aug 2031')).toBeVisible();
});

test("acceptance 5: a job approved for tomorrow at 09:00 is under the manager's Tomorrow", async ({
  company,
  openApp,
}) => {
  const { client, technician, job } = await addQuotedJob(company);
  const page = await openApp(client);

  await getButton(page, 'Approve').click();
  await page.getByRole('tab', { name: 'Day and hour' }).click();
  await page.getByRole('button', { name: 'Work starts' }).click();
  await pickDateTime(page, setHours(addDays(startOfToday(), 1), 9));
  await page.getByRole('button', { name: /Approve for .*09:00/ }).click();
  await expect(getVisibleText(page, 'Nothing to decide')).toBeVisible();

  const managerPage = await openApp(await company.addUser('manager'));
  await managerPage.getByRole('tab', { name: 'Tomorrow' }).click();
  const row = managerPage.getByRole('button', { name: job.title });
  await expect(row).toContainText(technician.fullName);
  await expect(row).toContainText('09:00');
});

test('a quote revised while its approval is queued stays undecided', async ({
  company,
  openApp,
}) => {
  const { client, quote } = await addQuotedJob(company);
  const page = await openApp(client);
  await approveOffline(page);

  await readData(
    company.admin.api.PATCH('/quotes/{id}', {
      params: { path: { id: quote.id } },
      body: { version: quote.version, amount: '3100' },
    }),
  );
  await goOnline(page);

  await expect(
    getVisibleText(page, /The quote has been revised/),
  ).toBeVisible();
  await expect(getVisibleText(page, '€3,100.00')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('a queued approval of a quote that was withdrawn says why it failed', async ({
  company,
  openApp,
}) => {
  const { client, quote, job } = await addQuotedJob(company);
  const page = await openApp(client);
  await approveOffline(page);

  await readData(
    company.admin.api.POST('/quotes/{id}/withdraw', {
      params: { path: { id: quote.id } },
    }),
  );
  await goOnline(page);

  await expect(page.getByRole('button', { name: job.title })).toContainText(
    'This quote has been withdrawn.',
  );
});

test('a rejected quote returns the job to draft, and shows the manager its reason', async ({
  company,
  openApp,
}) => {
  const { client, job } = await addQuotedJob(company);
  const page = await openApp(client);

  await pressButton(page, 'Reject');
  await getField(page, 'Reason').fill('Over our budget');
  await pressButton(page, 'Reject quote');
  await expect(getVisibleText(page, 'Nothing to decide')).toBeVisible();

  const managerPage = await openApp(company.admin);
  await pressButton(managerPage, /1 job without a time/);
  await pressButton(managerPage, new RegExp(`${job.title}.*Draft`));
  await expect(getVisibleText(managerPage, /Over our budget/)).toBeVisible();
  await expect(getButton(managerPage, /Attach a new quote/)).toBeVisible();
});

test('a slot in the past is refused at its field', async ({
  company,
  openApp,
}) => {
  const { client } = await addQuotedJob(company);
  const page = await openApp(client);

  await pressButton(page, 'Approve');
  await openTab(page, 'Day and hour');
  await pressButton(page, /^Work starts/);
  await pickDateTime(page, startOfToday());
  await pressButton(page, /^Approve for/);

  await expect(
    getVisibleText(page, 'Choose a time in the future.'),
  ).toBeVisible();
});
