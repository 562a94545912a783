import { randomUUID } from 'node:crypto';
import { readData } from '../support/api';
import { changePhoneSetting, goOffline, goOnline } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';
import { submitVisit } from '../support/submitVisit';

const FAULT_ANSWER = {
  itemId: randomUUID(),
  equipmentKind: 'heatingUnit',
  text: 'Heat exchanger free of leaks',
  needsReading: false,
  result: 'fault',
  comment: 'Drip at the lower flange',
} as const;

test('Approvals, Uploads and Notifications', async ({
  company,
  openApp,
  capture,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const addJob = (title: string) =>
    company.addJob({
      title,
      buildingId: building.id,
      assigneeId: technician.id,
      season: 'summer',
    });
  const inspection = await addJob('Heating unit inspection');
  const { act } = await submitVisit(technician, inspection.id, {
    answers: [FAULT_ANSWER],
    materials: [{ name: 'Gasket DN32', quantity: '2', unit: 'pcs' }],
  });
  const flush = await addJob('Flush the heat exchanger');
  await readData(
    company.admin.api.POST('/jobs/{id}/cancel', {
      params: { path: { id: flush.id } },
    }),
  );
  await submitVisit(technician, flush.id);
  const page = await openApp(await company.addUser('manager'));
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  const pressTab = (name: string | RegExp) =>
    page.getByRole('tab', { name }).click();

  await pressTab(/^Approvals/);
  await expect(page.getByRole('button', { name: flush.title })).toBeVisible();
  await capture('approvals-waiting');
  await pressButton(flush.title);
  await expect(page.getByLabel('Loading')).toBeHidden();
  await capture('act-review-conflict');
  await pressButton('Back');
  await pressButton(inspection.title);
  await expect(page.getByLabel('Loading')).toBeHidden();
  await capture('act-review');
  await pressTab('Results');
  await expect(page.getByText(FAULT_ANSWER.comment)).toBeVisible();
  await capture('act-review-results');
  await pressButton('Reject');
  await pressButton('Reject act');
  await capture('act-review-reason');

  await goOffline(page);
  await page
    .getByRole('textbox', { name: 'Reason' })
    .fill('Add a photo of the flange');
  await pressButton('Reject act');
  await expect(page.getByRole('button', { name: /Queued/ })).toBeVisible();
  await pressButton(/upload waiting/);
  await capture('uploads-waiting');
  await readData(
    company.admin.api.POST('/acts/{id}/decision', {
      params: { path: { id: act.id } },
      body: { decision: 'approve' },
    }),
  );
  await goOnline(page);
  await expect(page.getByText('Refused')).toBeVisible();
  await capture('uploads-refused');
  await pressButton('Back');
  await pressTab('Decided');
  await capture('approvals-decided');
  await pressButton(inspection.title);
  await expect(page.getByLabel('Loading')).toBeHidden();
  await capture('act-approved');

  const technicianPage = await openApp(technician);
  await changePhoneSetting(technicianPage, 'notificationsDenied', true);
  await technicianPage.getByRole('tab', { name: /^Notifications/ }).click();
  await technicianPage
    .getByRole('button', { name: 'Mark as read' })
    .last()
    .click();
  await capture('notifications');
});

test('Approvals, Uploads and Notifications when empty', async ({
  company,
  openApp,
  capture,
}) => {
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: /^Approvals/ }).click();
  await capture('approvals-empty');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await capture('notifications-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Uploads' }).click();
  await capture('uploads-empty');
});
