import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { reconnect } from '../../support/userActions';

const user = buildUser();
const building = buildBuilding();
const job = buildJob({
  assigneeId: user.id,
  buildingId: building.id,
  agreedTime: addHours(new Date(), 3).toISOString(),
});

async function renderWithReminder(prepare = undefined) {
  const app = await renderApp({
    user,
    records: { jobs: [job], buildings: [building] },
    prepare,
  });
  await waitFor(() => expect(app.device.push.reminders.size).toBe(1));
  return app;
}

it('schedules a reminder that names the job and links to it', async () => {
  const { device } = await renderWithReminder();

  expect([...device.push.reminders.values()][0].payload).toMatchObject({
    title: 'One hour to go: Heating unit inspection',
    link: `plantroom://jobs/${job.id}`,
  });
});

it('cancels the reminder when a sync removes the job', async () => {
  const { api, device } = await renderWithReminder();
  api.records.jobs = [];

  await reconnect(device);

  await waitFor(() => expect(device.push.reminders.size).toBe(0));
});

it('cancels every reminder when the account is disabled', async () => {
  const { api, device } = await renderWithReminder();
  api.setHandler('GET /sync', () =>
    createErrorResponse(401, 'unauthenticated'),
  );
  api.setHandler('POST /auth/refresh', () =>
    createErrorResponse(403, 'disabled'),
  );

  await reconnect(device);

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(device.push.reminders.size).toBe(0));
});

it('asks for the permission once there is a reminder', async () => {
  const { device } = await renderWithReminder(({ device: { permissions } }) =>
    permissions.getNotificationStatus.mockResolvedValue('undetermined'),
  );

  await waitFor(() => expect(device.push.register).toHaveBeenCalledTimes(1));
});

it('does not ask for the permission without a reminder', async () => {
  const { device } = await renderApp({
    prepare: ({ device: { permissions } }) =>
      permissions.getNotificationStatus.mockResolvedValue('undetermined'),
  });
  await screen.findByLabelText('Notifications');

  expect(device.push.register).not.toHaveBeenCalled();
});
