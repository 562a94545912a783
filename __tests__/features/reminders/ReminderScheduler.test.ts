import { ReminderScheduler } from '@/features/reminders/utils/ReminderScheduler';
import { createFakeDevice } from '../../support/createFakeDevice';

const REMINDER = {
  id: 'departure-job',
  fireAt: '2027-03-10T09:00:00.000Z',
  agreedTime: '2027-03-10T10:00:00Z',
  jobId: 'job',
  jobTitle: 'Inspection',
  buildingName: 'Birch Residences',
};

let device;
let now;
let scheduler;

function restartScheduler() {
  scheduler = new ReminderScheduler(device, () => now);
}

function reconcile(reminders, { userId = 'user', title = 'Reminder' } = {}) {
  return scheduler.reconcile({
    userId,
    reminders,
    createPayload: () => ({ title, body: '', link: '' }),
  });
}

function getFiredReminders() {
  return scheduler.log.getValue().fired;
}

beforeEach(async () => {
  device = createFakeDevice();
  now = new Date('2027-03-10T08:00:00Z');
  restartScheduler();
  await reconcile([REMINDER]);
  jest.spyOn(device.push, 'scheduleLocal');
});

it('leaves an unchanged reminder alone', async () => {
  await reconcile([REMINDER]);

  expect(device.push.scheduleLocal).not.toHaveBeenCalled();
});

it('moves a reminder under the same ID', async () => {
  const fireAt = '2027-03-11T09:00:00.000Z';

  await reconcile([{ ...REMINDER, fireAt }]);

  expect([...device.push.reminders]).toMatchObject([
    [REMINDER.id, { date: new Date(fireAt) }],
  ]);
});

it('replaces the text of a pending reminder', async () => {
  await reconcile([REMINDER], { title: 'Rappel' });

  expect(device.push.reminders.get(REMINDER.id).payload.title).toBe('Rappel');
});

it('schedules again when the exact alarm permission changes', async () => {
  device.permissions.canScheduleExactAlarms.mockResolvedValue(false);

  await reconcile([REMINDER]);

  expect(device.push.scheduleLocal).toHaveBeenCalledTimes(1);
});

it('schedules again after a restart', async () => {
  restartScheduler();

  await reconcile([REMINDER]);

  expect(device.push.scheduleLocal).toHaveBeenCalledTimes(1);
});

it('cancels the reminder of a job that has none any more', async () => {
  await reconcile([]);

  expect(device.push.reminders.size).toBe(0);
});

it('cancels the reminder of a job that moved into the next hour', async () => {
  await reconcile([
    {
      ...REMINDER,
      fireAt: '2027-03-10T07:30:00.000Z',
      agreedTime: '2027-03-10T08:30:00Z',
    },
  ]);

  expect(device.push.reminders.size).toBe(0);
  expect(getFiredReminders()).toEqual([]);
});

it('keeps a due notification that the system has not delivered yet', async () => {
  now = new Date('2027-03-10T09:05:00Z');

  await reconcile([REMINDER]);

  expect(device.push.reminders.has(REMINDER.id)).toBe(true);
});

it('logs once a reminder that fired while the app was closed', async () => {
  now = new Date('2027-03-10T12:00:00Z');
  restartScheduler();

  await reconcile([REMINDER]);
  await reconcile([REMINDER]);

  expect(getFiredReminders()).toMatchObject([{ jobId: 'job', isRead: false }]);
});

it('remembers across a restart that a reminder was read', async () => {
  now = new Date('2027-03-10T12:00:00Z');
  await reconcile([REMINDER]);
  await scheduler.markRead([getFiredReminders()[0].noticeId]);
  restartScheduler();

  await reconcile([REMINDER]);

  expect(getFiredReminders()).toMatchObject([{ isRead: true }]);
});

it("does not log one user's reminder for another", async () => {
  now = new Date('2027-03-10T12:00:00Z');

  await reconcile([], { userId: 'colleague' });

  expect(getFiredReminders()).toEqual([]);
});

it('schedules a reminder although storage is full', async () => {
  device.storage.setMany = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(
    reconcile([{ ...REMINDER, id: 'departure-other' }]),
  ).rejects.toThrow('disk full');

  expect([...device.push.reminders.keys()]).toEqual(['departure-other']);
});

it('marks a reminder as read when its press started the app', async () => {
  now = new Date('2027-03-10T09:05:00Z');
  restartScheduler();

  scheduler.recordPress(REMINDER.id);
  await reconcile([REMINDER]);

  expect(getFiredReminders()).toMatchObject([{ isRead: true }]);
});
