import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import notices from '@/i18n/locales/en/notices.json';
import openApi from '../../../server/openapi.json';
import { buildNotice, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function openNotices(noticeRecords = [], options = {}) {
  const app = await renderApp({
    records: { notices: noticeRecords },
    ...options,
  });
  app.api.setHandler('POST /notices/read', () => ({ ok: true }));
  fireEvent.press(await screen.findByLabelText(/^Notifications/));
  return app;
}

it('has a sentence for every kind that the API defines', () => {
  const kinds = Object.keys(notices.kinds).map(key => key.split('_')[0]);

  expect([...new Set(kinds)].sort()).toEqual(
    [...openApi.components.schemas.NoticeKind.enum].sort(),
  );
});

it('shows the empty state', async () => {
  await openNotices();

  expect(await screen.findByText('No notifications')).toBeTruthy();
});

it('shows who rejected an act and why', async () => {
  await openNotices([buildNotice({ kind: 'actRejected', reason: 'No photo' })]);

  expect(await screen.findByText('Nora Pärn rejected the act')).toBeTruthy();
  expect(screen.getByText('“No photo”')).toBeTruthy();
});

it("opens from a manager's bell", async () => {
  await openNotices([buildNotice({ kind: 'actSubmitted' })], {
    user: buildUser({ role: 'manager' }),
  });

  expect(
    await screen.findByText('Nora Pärn sent an act for approval'),
  ).toBeTruthy();
});

it('marks one notice as read', async () => {
  const notice = buildNotice({ createdAt: '2027-01-05T08:00:00Z' });
  const { api } = await openNotices([buildNotice(), notice]);

  fireEvent.press((await screen.findAllByLabelText('Mark as read'))[0]);

  expect(await screen.findByText('1 unread')).toBeTruthy();
  await waitFor(() =>
    expect(api.getRequests('POST /notices/read')).toMatchObject([
      { body: { ids: [notice.id] } },
    ]),
  );
});

it('marks all notices as read offline without counting an upload', async () => {
  const { api } = await openNotices([buildNotice(), buildNotice()]);
  await screen.findByText('2 unread');
  api.isOffline = true;

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() =>
    expect(screen.queryAllByLabelText('Mark as read')).toHaveLength(0),
  );
  expect(screen.queryByText(/upload/)).toBeNull();
});

it('says that the act of a notice is no longer available', async () => {
  await openNotices([buildNotice({ kind: 'actApproved', visitId: 'removed' })]);

  fireEvent.press(await screen.findByText('Nora Pärn approved the act'));

  expect(await screen.findByText('No longer available')).toBeTruthy();
});

it('lists and counts a reminder that fired while the app was closed', async () => {
  const user = buildUser();
  const reminder = {
    id: 'departure-job',
    fireAt: subHours(new Date(), 2).toISOString(),
    agreedTime: subHours(new Date(), 1).toISOString(),
    jobId: 'job',
    jobTitle: 'Inspection',
    buildingName: null,
  };
  const reminderLog = JSON.stringify({
    userId: user.id,
    scheduled: [reminder],
    fired: [],
  });

  await openNotices([], {
    user,
    prepare: ({ device }) => device.storage.setMany({ reminderLog }),
  });

  expect(
    await screen.findByText('One hour until the agreed time'),
  ).toBeTruthy();
  expect(screen.getByLabelText('Notifications, 1 waiting')).toBeTruthy();
});

it('links to Settings when notifications are denied', async () => {
  const { device } = await openNotices([], {
    prepare: ({ device: { permissions } }) =>
      permissions.getNotificationStatus.mockResolvedValue('denied'),
  });
  const settingsLink = await screen.findByText('Open Settings');
  device.permissions.getNotificationStatus.mockResolvedValue('granted');

  fireEvent.press(settingsLink);

  expect(device.permissions.openSettings).toHaveBeenCalled();
  await waitFor(() =>
    expect(screen.queryAllByText('Notifications are off')).toHaveLength(0),
  );
});

it('offers exact alarms when reminders may be late', async () => {
  const { device } = await openNotices([], {
    prepare: ({ device: { permissions } }) =>
      permissions.canScheduleExactAlarms.mockResolvedValue(false),
  });

  fireEvent.press(await screen.findByText('Allow exact reminders'));

  await waitFor(() =>
    expect(device.permissions.openExactAlarmSettings).toHaveBeenCalled(),
  );
});
