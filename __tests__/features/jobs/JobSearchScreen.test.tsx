import { fireEvent, screen } from '@testing-library/react-native';

import { searchCachedJobs } from '@/features/jobs/utils/jobSearch';
import errors from '@/i18n/locales/en/errors.json';

import { createErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/userActions';
import {
  buildTodayJob,
  chooseOption,
  getNoon,
  manager,
  renderJobs,
  technician,
} from './support';

const agreedTime = getNoon(40);
const pumpJob = buildTodayJob({ title: 'Pump check', number: 12, agreedTime });
const valveJob = buildTodayJob({
  title: 'Valve check',
  number: 120,
  agreedTime,
});
const oldJob = buildTodayJob({ title: 'Boiler check', status: 'approved' });

async function openSearch() {
  const app = await renderJobs(manager, [pumpJob, valveJob]);
  app.api.setHandler('GET /jobs', () => ({
    items: [valveJob, pumpJob, oldJob],
    nextCursor: null,
  }));
  await pressButton('Search jobs');
  await screen.findByText(oldJob.title);
  return app;
}

async function reassignAllJobs() {
  await pressButton('Select jobs');
  await pressButton('Select all');
  await pressButton('Reassign (2)');
  await chooseOption(/Marta Kask/);
}

it('puts the job with the exact number first', () => {
  const criteria = { text: '12', assigneeId: technician.id };

  expect(searchCachedJobs([valveJob, pumpJob], new Map(), criteria)).toEqual([
    pumpJob,
    valveJob,
  ]);
});

it('searches the cache when offline, and says so', async () => {
  const { api } = await openSearch();
  api.isOffline = true;

  await fillField('Number, title or object', 'birch pump');

  expect(
    await screen.findByText(/Older jobs need a connection/),
  ).toBeOnTheScreen();
  expect(screen.getByText(pumpJob.title)).toBeOnTheScreen();
  expect(screen.queryByText(valveJob.title)).not.toBeOnTheScreen();
});

it('selects only jobs that await work', async () => {
  await openSearch();
  await pressButton('Select jobs');

  fireEvent.press(screen.getByRole('checkbox', { name: /Pump check/ }));

  expect(screen.getByRole('checkbox', { name: /Pump check/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Boiler/ })).toBeDisabled();
});

it('reports the jobs that the server skipped', async () => {
  const { api } = await openSearch();
  api.setHandler('POST /job-reassignments', () => ({
    skippedJobIds: [pumpJob.id],
  }));

  await reassignAllJobs();

  expect(
    await screen.findByText(/1 job was already finished/),
  ).toBeOnTheScreen();
});

it('keeps the selection after a refusal', async () => {
  const { api } = await openSearch();
  api.setHandler('POST /job-reassignments', () =>
    createErrorResponse(422, 'validation_failed'),
  );

  await reassignAllJobs();

  expect(
    await screen.findByText(errors.codes.validation_failed),
  ).toBeOnTheScreen();
  expect(screen.getByText('Reassign (2)')).toBeOnTheScreen();
});
