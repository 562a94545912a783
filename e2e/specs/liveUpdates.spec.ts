import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/phone';
import { submitSignInForm } from '../support/signIn';

test("a manager's change appears on an open technician's screen", async ({
  company,
  openApp,
}) => {
  const manager = await company.addUser('manager');
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
  });
  const page = await openApp(technician);
  await expect(page.getByText(job.title)).toBeVisible();

  await readData(
    manager.api.PATCH('/jobs/{id}', {
      params: { path: { id: job.id } },
      body: { version: job.version, title: 'Replace the pump' },
    }),
  );

  await expect(page.getByText('Replace the pump').first()).toBeVisible();
});

test('live updates resume after the network returns', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const fields = { buildingId: building.id, assigneeId: technician.id };
  const page = await openApp(technician);
  await goOffline(page);
  await company.addJob({ ...fields, title: 'Added while offline' });
  await goOnline(page);
  await expect(page.getByText('Added while offline').first()).toBeVisible();

  await company.addJob({ ...fields, title: 'Added afterwards' });

  await expect(page.getByText('Added afterwards').first()).toBeVisible();
});

test('the app works when a proxy refuses WebSockets', async ({
  company,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding();
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
  });
  const page = await openApp();
  await page.routeWebSocket('**/live', socket => socket.close());
  await page.reload();

  await submitSignInForm(page, technician);

  await expect(page.getByText(job.title)).toBeVisible();
});
