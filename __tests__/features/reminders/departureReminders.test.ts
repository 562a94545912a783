import { format } from 'date-fns';
import {
  listReminders,
  selectUpcomingReminders,
} from '@/features/reminders/utils/departureReminders';
import { buildBuilding, buildJob } from '../../support/factories';

const NOW = new Date('2027-03-10T08:00:00Z');
const building = buildBuilding();
const archivedBuilding = buildBuilding({ archived: true });

function buildAssignedJob(overrides = {}) {
  return buildJob({
    assigneeId: 'user',
    buildingId: building.id,
    agreedTime: '2027-03-10T12:00:00Z',
    ...overrides,
  });
}

function listUpcomingReminders(jobs, locallyClosedJobIds = []) {
  const reminders = listReminders({
    jobs: new Map(jobs.map(job => [job.id, job])),
    buildings: new Map(
      [building, archivedBuilding].map(item => [item.id, item]),
    ),
    userId: 'user',
    locallyClosedJobIds: new Set(locallyClosedJobIds),
  });
  return selectUpcomingReminders(reminders, NOW);
}

it('fires 60 minutes before the agreed time', () => {
  const [reminder] = listUpcomingReminders([buildAssignedJob()]);

  expect(reminder.fireAt).toBe('2027-03-10T11:00:00.000Z');
});

it('fires at 02:30 for a job at 04:30 on the night that summer time starts', () => {
  const job = buildAssignedJob({ agreedTime: '2027-03-28T04:30:00+03:00' });

  const [reminder] = listUpcomingReminders([job]);

  expect(format(reminder.fireAt, 'yyyy-MM-dd HH:mm')).toBe('2027-03-28 02:30');
});

it.each([
  ['has another assignee', { assigneeId: 'colleague' }],
  ['has no agreed time', { agreedTime: null }],
  ['starts within the hour', { agreedTime: '2027-03-10T08:59:00Z' }],
  ['is cancelled', { status: 'cancelled' }],
  ['is submitted', { status: 'submitted' }],
  ['is approved', { status: 'approved' }],
  ['belongs to an archived building', { buildingId: archivedBuilding.id }],
])('has no reminder for a job that %s', (_description, overrides) => {
  expect(listUpcomingReminders([buildAssignedJob(overrides)])).toEqual([]);
});

it('has no reminder for a job whose closed visit is still on the phone', () => {
  const job = buildAssignedJob();

  expect(listUpcomingReminders([job], [job.id])).toEqual([]);
});

it('keeps the earliest 50 reminders', () => {
  const jobs = Array.from({ length: 60 }, (_item, index) =>
    buildAssignedJob({
      agreedTime: new Date(2027, 3, index + 1).toISOString(),
    }),
  );

  const reminders = listUpcomingReminders([...jobs].reverse());

  expect(reminders.map(reminder => reminder.jobId)).toEqual(
    jobs.slice(0, 50).map(job => job.id),
  );
});
