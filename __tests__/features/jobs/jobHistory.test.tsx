import { screen } from '@testing-library/react-native';

import errors from '@/i18n/locales/en/errors.json';

import { createErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/userActions';
import { buildTodayJob, manager, renderJobs, technician } from './support';

const job = buildTodayJob({ title: 'Pump check' });

function buildEvent(overrides) {
  return {
    id: 'event',
    kind: 'edited',
    actorId: manager.id,
    byPlan: false,
    changes: [],
    text: null,
    photoCount: 0,
    conflictReason: null,
    amount: null,
    currency: null,
    createdAt: '2027-01-04T08:00:00Z',
    ...overrides,
  };
}

async function openHistory(items = []) {
  const app = await renderJobs(technician, [job]);
  app.api.setHandler('GET /jobs/*/events', () => ({ items, nextCursor: null }));
  await pressButton(/Pump check/);
  await pressButton(/History and comments/);
  return app;
}

it('describes each change in words', async () => {
  const changes = [
    { field: 'season', previousValue: 'spring', newValue: 'summer' },
    { field: 'template', previousValue: 'Pumps', newValue: null },
    { field: 'deadline', previousValue: null, newValue: '2027-08-31' },
  ];

  await openHistory([buildEvent({ changes })]);

  expect(
    await screen.findByText('Nora Pärn changed the job'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Season: Spring → Summer')).toBeOnTheScreen();
  expect(screen.getByText('Checklist removed (was Pumps)')).toBeOnTheScreen();
  expect(screen.getByText(/^Deadline: .*Aug.*2027$/)).toBeOnTheScreen();
});

it('attributes a job of the worker to its plan', async () => {
  await openHistory([buildEvent({ kind: 'created', actorId: null })]);

  expect(
    await screen.findByText('Created by its recurring plan'),
  ).toBeOnTheScreen();
});

it('shows a comment while it is queued', async () => {
  const { api } = await openHistory();
  api.isOffline = true;

  await fillField('Comment', 'Door is locked');
  await pressButton('Send comment');

  expect(await screen.findByText('Door is locked')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('keeps the text of a refused comment', async () => {
  const { api } = await openHistory();
  api.setHandler('POST /jobs/*/comments', () =>
    createErrorResponse(404, 'not_found'),
  );

  await fillField('Comment', 'Door is locked');
  await pressButton('Send comment');

  expect(await screen.findByText(errors.codes.not_found)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Door is locked');
});
