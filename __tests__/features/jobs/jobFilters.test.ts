import {
  filterJobs,
  filterJobsByPeriod,
} from '@/features/jobs/utils/jobFilters';

import { buildJob } from '../../support/factories';

function isInPeriod(fields, kind, localTime) {
  return (
    filterJobsByPeriod([buildJob(fields)], { kind }, new Date(localTime))
      .length === 1
  );
}

it.each([
  ['today', '2027-07-05T12:00', true],
  ['today', '2027-07-04T12:00', false],
  ['tomorrow', '2027-07-04T23:59', true],
  ['thisWeek', '2027-07-04T23:59', false],
  ['thisWeek', '2027-07-05T00:00', true],
  ['thisWeek', '2027-07-11T23:59', true],
  ['thisWeek', '2027-07-12T00:00', false],
])('a job at 2027-07-04T21:30Z is in %s at %s: %s', (kind, now, expected) => {
  expect(isInPeriod({ agreedTime: '2027-07-04T21:30:00Z' }, kind, now)).toBe(
    expected,
  );
});

it('finds tomorrow across the change to summer time', () => {
  expect(
    isInPeriod(
      { agreedTime: '2027-03-28T01:30:00Z' },
      'tomorrow',
      '2027-03-27T23:30',
    ),
  ).toBe(true);
});

it.each([
  ['thisWeek', '2027-08-30T08:00', true],
  ['thisWeek', '2027-08-29T08:00', false],
  ['today', '2027-08-31T08:00', false],
])(
  'a season-only job due 31 August is in %s at %s: %s',
  (kind, now, expected) => {
    expect(
      isInPeriod({ season: 'summer', deadline: '2027-08-31' }, kind, now),
    ).toBe(expected);
  },
);

it('uses the agreed time of a season job that has one', () => {
  const fields = {
    season: 'summer',
    deadline: '2027-08-31',
    agreedTime: '2027-07-05T08:00:00Z',
  };

  expect(isInPeriod(fields, 'thisWeek', '2027-08-30T08:00')).toBe(false);
});

it('lists only the open jobs of an assignee', () => {
  const job = buildJob({ assigneeId: 'marta' });
  const jobs = [
    job,
    buildJob({ assigneeId: 'marta', status: 'approved' }),
    buildJob({ assigneeId: 'jonas' }),
  ];

  expect(filterJobs(jobs, { assigneeId: 'marta' }, new Date())).toEqual([job]);
});

it('lists a conflict on a cancelled job', () => {
  const job = buildJob({ status: 'cancelled', conflict: true });

  expect(
    filterJobs([job, buildJob()], { filter: 'conflict' }, new Date()),
  ).toEqual([job]);
});

it.each([
  [{ agreedTime: '2027-07-04T20:59:00Z' }, 1],
  [{ agreedTime: '2027-07-04T21:00:00Z' }, 0],
  [{ agreedTime: null, deadline: '2027-07-04' }, 1],
  [{ agreedTime: null, deadline: '2027-07-05' }, 0],
])('counts %j as overdue on 5 July: %i', (fields, expectedCount) => {
  const now = new Date('2027-07-05T12:00');

  expect(
    filterJobs([buildJob(fields)], { filter: 'overdue' }, now),
  ).toHaveLength(expectedCount);
});
