import {
  countOpenJobsByBuilding,
  excludeJobsOfArchivedBuildings,
  getOverdueDayCount,
  getRejectionReason,
  sortJobs,
} from '@/features/jobs/utils/jobState';

import {
  buildActSummary,
  buildBuilding,
  buildJob,
} from '../../support/factories';

const NOW = new Date('2027-03-10T10:00:00+02:00');

it.each([
  ['an agreed time earlier today', { agreedTime: '2027-03-10T06:00:00Z' }, 0],
  ['a deadline of today', { deadline: '2027-03-10' }, 0],
  ['an agreed time late yesterday', { agreedTime: '2027-03-09T21:59:00Z' }, 1],
  [
    'a missed time before its deadline',
    { agreedTime: '2027-03-08T08:00:00Z', deadline: '2027-05-31' },
    2,
  ],
  ['a missed deadline', { deadline: '2027-03-07' }, 3],
  ['a submitted job', { deadline: '2027-03-07', status: 'submitted' }, 0],
  ['a cancelled job', { deadline: '2027-03-07', status: 'cancelled' }, 0],
  ['no dates', {}, 0],
])('counts the overdue days of %s', (_name, fields, expected) => {
  expect(getOverdueDayCount(buildJob(fields), NOW)).toBe(expected);
});

it('sorts by agreed time, then deadline, with undated jobs last', () => {
  const expected = [
    buildJob({ agreedTime: '2027-03-10T08:00:00Z' }),
    buildJob({ agreedTime: '2027-09-10T08:00:00Z' }),
    buildJob({ deadline: '2027-05-31' }),
    buildJob({ number: 1 }),
    buildJob({ number: 2 }),
  ];

  expect(sortJobs([...expected].reverse())).toEqual(expected);
});

it('hides the jobs of an archived building, and keeps those of an unknown one', () => {
  const building = buildBuilding({ archived: true });
  const otherJob = buildJob();

  const jobs = excludeJobsOfArchivedBuildings(
    [buildJob({ buildingId: building.id }), otherJob],
    new Map([[building.id, building]]),
  );

  expect(jobs).toEqual([otherJob]);
});

it('leaves approved and cancelled jobs out of the open counts', () => {
  const jobs = ['draft', 'submitted', 'approved', 'cancelled'].map(status =>
    buildJob({ buildingId: 'building', status }),
  );

  expect(countOpenJobsByBuilding(jobs).get('building')).toBe(2);
});

it.each([
  ['inProgress', 'Second reason'],
  ['submitted', null],
])('gives a job with status %s the rejection reason %s', (status, expected) => {
  const acts = ['First reason', 'Second reason'].map(rejectReason =>
    buildActSummary({ status: 'rejected', rejectReason }),
  );

  expect(getRejectionReason(buildJob({ status, acts }))).toBe(expected);
});
