import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from '../support/fixtures';
import { getNotificationBanner, restartApp } from '../support/phone';

test('acceptance 6: a reminder arrives an hour before the job, and opens Job Detail', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    description: 'The key is with the caretaker.',
    agreedTime: addMinutes(new Date(), 70).toISOString(),
  });
  const page = await openApp(technician);
  await page.clock.install();
  await restartApp(page);
  await expect
    .poll(() => page.evaluate(() => window.previewControls.getScheduledIds()))
    .toHaveLength(1);
  await page.clock.fastForward('05:00');
  await expect(getNotificationBanner(page)).toBeHidden();

  await page.clock.fastForward('05:00');
  await expect(getNotificationBanner(page)).toContainText(job.title);
  await getNotificationBanner(page).click();

  await expect(page.getByText(job.description)).toBeVisible();

  await restartApp(page);
  await page.getByRole('tab', { name: /^Notifications/ }).click();
  await expect(page.getByText('One hour until the agreed time')).toBeVisible();
  // Only the notice of the new job is unread.
  await expect(page.getByRole('heading', { name: '1 unread' })).toBeVisible();
});
