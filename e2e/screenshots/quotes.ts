import { getButton } from '../support/locators';
import { refuseRequests } from '../support/forcedStates';
import { goOffline, goOnline } from '../support/phone';
import { addQuotedJob } from '../support/quotes';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';

test('Quotes', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('propertyManager'));
  const card = page.getByRole('button', { name: 'Replace the heat exchanger' });
  await expect(card).toBeVisible();
  await capture('quotes-waiting');
  await page.getByRole('tab', { name: 'Decided' }).click();
  await capture('quotes-decided');
  await page.getByRole('button', { name: 'Approved' }).last().click();
  await capture('job-detail-client');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Waiting', exact: true }).click();

  await card.click();
  await capture('quotes-job-client');
  await getButton(page, 'Reject').click();
  await capture('quotes-rejection');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Approve').first().click();
  await page.getByRole('tab', { name: 'Day and hour' }).click();
  await capture('quotes-approval-slot');
  await page.getByRole('tab', { name: 'Season' }).click();
  await page.getByRole('radio', { name: 'Summer' }).click();
  await capture('quotes-approval-season');
  await goOffline(page);
  await getButton(page, 'Approve for summer').click();
  await capture('quotes-queued');
  await refuseRequests(page, /\/decision$/, 409, { code: 'quote_revised' });
  await goOnline(page);
  await expect(page.getByText("Your decision wasn't applied")).toBeVisible();
  await capture('quotes-refused');
});

test("A manager's quote", async ({ company, openApp, capture }) => {
  const { job } = await addQuotedJob(company);
  const page = await openApp(company.admin);
  await page.getByRole('button', { name: '1 job without a time' }).click();
  await page.getByRole('button', { name: job.title }).click();
  await capture('quotes-job-manager');
  await getButton(page, 'Revise').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,234');
  await getButton(page, 'Send revised quote').click();
  await capture('quotes-form-error');
});

test('No quotes', async ({ company, openApp, capture }) => {
  const page = await openApp(await company.addUser('propertyManager'));
  await expect(page.getByText('Nothing to decide')).toBeVisible();
  await capture('quotes-empty');
});
