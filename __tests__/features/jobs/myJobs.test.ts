import {
  getDisplayedStatus,
  getMyJobSection,
  selectMyJobs,
} from '@/features/jobs/utils/myJobs';

import { buildBuilding, buildJob } from '../../support/factories';

const NOW = new Date('2027-03-10T10:00');

function createVisits(job, state) {
  return new Map([[job.id, { job, state }]]);
}

it.each(['open', 'queued', 'failed'])(
  'keeps a reassigned job while its visit is %s',
  state => {
    const job = buildJob();

    expect(
      selectMyJobs([], createVisits(job, state), new Map(), 'marta'),
    ).toEqual([job]);
  },
);

it('drops a reassigned job once its visit is sent', () => {
  expect(
    selectMyJobs([], createVisits(buildJob(), 'sent'), new Map(), 'marta'),
  ).toEqual([]);
});

it('drops the open visit of an archived building', () => {
  const building = buildBuilding({ archived: true });
  const visits = createVisits(buildJob({ buildingId: building.id }), 'open');
  const buildings = new Map([[building.id, building]]);

  expect(selectMyJobs([], visits, buildings, 'marta')).toEqual([]);
});

it.each([
  ['scheduled', 'open', 'inProgress'],
  ['inProgress', 'queued', null],
  ['cancelled', 'open', 'cancelled'],
])('displays a %s job whose visit is %s as %s', (status, state, expected) => {
  expect(getDisplayedStatus(buildJob({ status }), { state })).toBe(expected);
});

it('lists the current state of a cancelled job with an open visit', () => {
  const job = buildJob({ assigneeId: 'marta' });
  const cancelledJob = { ...job, status: 'cancelled' };

  expect(
    selectMyJobs([cancelledJob], createVisits(job, 'open'), new Map(), 'marta'),
  ).toEqual([cancelledJob]);
});

it.each([
  ['open', 'overdue'],
  ['queued', 'submitted'],
])('puts a past job whose visit is %s under %s', (state, kind) => {
  const job = buildJob({ agreedTime: '2027-03-08T08:00:00Z' });

  expect(getMyJobSection(job, { job, state }, NOW)).toEqual({ kind });
});
