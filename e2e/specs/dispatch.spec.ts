import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/phone';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test("a manager finds a technician's jobs and reassigns them at once", async ({
  company,
  openApp,
}) => {
  const marta = await company.addUser('technician', { fullName: 'Marta Kask' });
  const jonas = await company.addUser('technician', {
    fullName: 'Jonas Ojala',
  });
  const lofts = await company.addBuilding({ name: 'Põhja Lofts' });
  const mill = await company.addBuilding({ name: 'Old Mill' });
  for (const fields of [
    { title: 'Pump check', buildingId: lofts.id, assigneeId: marta.id },
    { title: 'Valve check', buildingId: lofts.id, assigneeId: marta.id },
    { title: 'Meter check', buildingId: lofts.id },
    { title: 'Boiler check', buildingId: mill.id, assigneeId: marta.id },
  ]) {
    await company.addJob(fields);
  }
  const page = await openApp(await company.addUser('manager'));

  await pressButton(page, 'Search jobs');
  await pressButton(page, 'Technician: All technicians');
  await page.getByRole('radio', { name: marta.fullName }).click();
  const response = page.waitForResponse(/\/jobs\?text=pohja&assigneeId=/);
  await page
    .getByRole('searchbox', { name: 'Number, title or object' })
    .fill('pohja');
  expect((await (await response).json()).items).toHaveLength(2);
  await pressButton(page, 'Select jobs');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Reassign (2)');
  await page.getByRole('radio', { name: jonas.fullName }).click();
  await expect(page.getByText('Assigned to Jonas Ojala')).toBeVisible();

  const jonasPage = await openApp(jonas);
  await expect(jonasPage.getByRole('button', { name: /check/ })).toHaveCount(2);
  await pressButton(jonasPage, /Pump check/);
  await pressButton(jonasPage, /History and comments/);
  await expect(
    jonasPage.getByText('Mark Manager changed the job'),
  ).toBeVisible();
  await expect(
    jonasPage.getByText('Assignee: Marta Kask → Jonas Ojala'),
  ).toBeVisible();
});

test('a comment written offline reaches the manager', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    title: 'Pump check',
  });
  const page = await openApp(technician);
  await pressButton(page, /Pump check/);

  await goOffline(page);
  await pressButton(page, /History and comments/);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Door is locked');
  await pressButton(page, 'Send comment');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Alice Admin created the job')).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(0);
  await expect(page.getByText('Door is locked')).toHaveCount(1);

  const managerPage = await openApp(company.admin);
  await pressButton(managerPage, /notification/i);
  await pressButton(managerPage, /Tom Technician commented on the job/);
  await pressButton(managerPage, /History and comments/);
  await expect(
    managerPage.getByText('Door is locked', { exact: true }),
  ).toBeVisible();
});
