import {
  getRequestSteps,
  selectRequests,
} from '@/features/clientRequests/utils/requests';

import { buildJob, buildQuote } from '../../support/factories';

function getStages(job) {
  return getRequestSteps(job).map(step => step.stage);
}

it.each([
  ['draft', 'received'],
  ['quoted', 'quoted'],
  ['scheduled', 'planned'],
  ['inProgress', 'inProgress'],
  ['submitted', 'inProgress'],
  ['approved', 'done'],
  ['cancelled', 'cancelled'],
])('shows a %s request at the stage %s', (status, stage) => {
  const steps = getRequestSteps(buildJob({ status, quotes: [buildQuote()] }));

  expect(steps.filter(step => step.state === 'current')).toEqual([
    { stage, state: 'current' },
  ]);
});

it('omits the quote step after a rejection', () => {
  const job = buildJob({
    status: 'draft',
    quotes: [buildQuote({ status: 'rejected' })],
  });

  expect(getStages(job)).toEqual(['received', 'planned', 'inProgress', 'done']);
});

it('lists no upcoming step for a cancelled request', () => {
  expect(getStages(buildJob({ status: 'cancelled' }))).toEqual([
    'received',
    'cancelled',
  ]);
});

it('lists only requests, with the open and newer ones first', () => {
  const jobs = [
    buildJob({ number: 1, type: 'request' }),
    buildJob({ number: 2, type: 'request' }),
    buildJob({ number: 3, type: 'request', status: 'approved' }),
    buildJob({ number: 4 }),
  ];

  expect(selectRequests(jobs).map(job => job.number)).toEqual([2, 1, 3]);
});
