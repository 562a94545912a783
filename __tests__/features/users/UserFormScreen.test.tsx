import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

const PASSWORD = ' spaced password ';
const admin = buildUser({
  role: 'admin',
  fullName: 'Ada Lind',
  email: 'ada@example.com',
});
const technician = buildUser();

function openUsers(records = {}) {
  return openFromMoreTab(/Accounts and roles/, {
    user: admin,
    records: { users: [technician], ...records },
  });
}

async function fillNewUserForm(password = PASSWORD) {
  const app = await openUsers();
  await pressButton('New person');
  await fillField('Full name', 'Jonas Ojala');
  await fillField('Email', 'jonas@example.com');
  await fillField('Password', password);
  return app;
}

it('finds people by role', async () => {
  await openUsers();

  await fillField('Search people', 'technician');

  expect(await screen.findByText(technician.fullName)).toBeOnTheScreen();
  expect(screen.queryByText(admin.email)).toBeNull();
});

it('creates a technician with the password as typed', async () => {
  const { api } = await fillNewUserForm();

  const body = await captureRequestBody(api, 'POST /users', 'Save');

  expect(body).toEqual({
    fullName: 'Jonas Ojala',
    email: 'jonas@example.com',
    role: 'technician',
    departmentId: null,
    password: PASSWORD,
  });
});

it('sends no password with an invitation', async () => {
  const { api } = await fillNewUserForm('short');
  fireEvent.press(screen.getByRole('switch', { name: 'Send an invitation' }));

  const body = await captureRequestBody(api, 'POST /users', 'Save');

  expect(body.password).toBeNull();
});

it('sends an invitation again', async () => {
  const invitedUser = buildUser({ hasPassword: false });
  const { api } = await openUsers({ users: [invitedUser] });
  api.setHandler(`POST /users/${invitedUser.id}/invitation`, () => ({
    ok: true,
  }));
  fireEvent.press(await screen.findByText('Invited'));

  await pressButton(/Send the invitation again/);

  expect(await screen.findByText('Invitation on its way')).toBeOnTheScreen();
});

it('refuses a short password', async () => {
  await fillNewUserForm('short');

  await pressButton('Save');

  expect(
    await screen.findByText('Use at least 8 characters.'),
  ).toBeOnTheScreen();
});

it('shows a taken email at its field', async () => {
  const { api } = await fillNewUserForm();
  api.setHandler('POST /users', () =>
    createErrorResponse(409, 'email_taken', { email: 'taken' }),
  );

  await pressButton('Save');

  expect(await screen.findByText('This is already in use.')).toBeOnTheScreen();
});

it('never stores the password of an offline save', async () => {
  const { api, device } = await fillNewUserForm();
  api.isOffline = true;

  await pressButton('Save');

  await screen.findByText(/Can't reach the server/);
  expect([...device.storage.values.values()].join()).not.toContain(PASSWORD);
});

it('lists the open jobs of a user who was just disabled', async () => {
  const building = buildBuilding();
  const job = buildJob({ buildingId: building.id, assigneeId: technician.id });
  const { api } = await openUsers({ buildings: [building], jobs: [job] });
  api.setHandler('PATCH /users/*', () => technician);
  await pressButton(/Marta Kask/);
  await pressButton('Disable account');

  const body = await captureRequestBody(api, 'PATCH /users/*', 'Disable');

  expect(body).toEqual({ active: false, version: 1 });
  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it("sets another user's password", async () => {
  const { api } = await openUsers();
  await pressButton(/Marta Kask/);
  await pressButton(/Set a new password/);
  await fillField('New password', PASSWORD);

  const body = await captureRequestBody(
    api,
    `POST /users/${technician.id}/password`,
    'Set password',
  );

  expect(body).toEqual({ password: PASSWORD });
});

it('warns an admin who changes their own role', async () => {
  await openUsers();
  await pressButton(/Ada Lind/);
  await pressButton(/^Role:/);

  fireEvent(await screen.findByLabelText('Role'), 'valueChange', 'manager');

  expect(await screen.findByText(/Only another admin/)).toBeOnTheScreen();
});
