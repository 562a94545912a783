import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import {
  building,
  buildTodayJob,
  chooseOption,
  getNoon,
  manager,
  renderJobs,
  technician,
} from './support';

const todayJob = buildTodayJob({ title: 'Read the meters' });
const tomorrowJob = buildTodayJob({
  title: 'Flush the exchanger',
  agreedTime: getNoon(1),
});

it("lists today's jobs with their building and assignee", async () => {
  await renderJobs(manager, [todayJob, tomorrowJob]);

  expect(
    await screen.findByRole('button', { name: /Read the meters/ }),
  ).toHaveTextContent(/Birch Residences.*Marta Kask/);
  expect(screen.queryByText(tomorrowJob.title)).toBeNull();
});

it('lists the jobs of a picked date', async () => {
  const { device } = await renderJobs(manager, [todayJob, tomorrowJob]);
  device.datePicker.pickedDate = new Date(getNoon(1));

  fireEvent.press(await screen.findByRole('button', { name: 'Pick date' }));
  await pressButton('Confirm date');

  expect(await screen.findByText(tomorrowJob.title)).toBeOnTheScreen();
  expect(screen.queryByText(todayJob.title)).toBeNull();
});

it('moves Today on after midnight', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  await renderJobs(manager, [todayJob, tomorrowJob]);
  await screen.findByText(todayJob.title);

  const getNow = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(getNoon(1)));
  await act(async () =>
    addListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText(tomorrowJob.title)).toBeOnTheScreen();
  expect(screen.getByText('1 overdue job')).toBeOnTheScreen();
  getNow.mockRestore();
});

it.each([
  ['1 overdue job', { agreedTime: getNoon(-9) }],
  ['1 job without a time', { agreedTime: null }],
  ['1 job with a conflict', { agreedTime: getNoon(9), conflict: true }],
  ['Search jobs', { agreedTime: getNoon(90) }],
])('leads from "%s" to the job', async (label, fields) => {
  const job = buildTodayJob(fields);
  await renderJobs(manager, [job]);

  await pressButton(label);

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it('lists a draft before the jobs that have a season', async () => {
  await renderJobs(manager, [
    buildTodayJob({
      title: 'Season job',
      agreedTime: null,
      season: 'summer',
      deadline: '2099-08-31',
    }),
    buildTodayJob({ title: 'Draft job', agreedTime: null, status: 'draft' }),
  ]);

  await pressButton('2 jobs without a time');

  const titles = await screen.findAllByText(/^(Season|Draft) job$/);
  expect(titles[0]).toHaveTextContent('Draft job');
});

it('assigns a job from its row', async () => {
  const job = buildTodayJob({ assigneeId: null, version: 4 });
  const { api } = await renderJobs(manager, [job]);
  api.setHandler('PATCH /jobs/*', () => job);

  await pressButton(`Assign ${job.title}`);
  await chooseOption(/Marta Kask/);

  await waitFor(() =>
    expect(api.getRequests('PATCH /jobs/*')[0].body).toEqual({
      assigneeId: technician.id,
      version: 4,
    }),
  );
  expect(await screen.findByText('Job assigned')).toBeOnTheScreen();
});

it('shows a refused assignment', async () => {
  const job = buildTodayJob({ assigneeId: null });
  const { api } = await renderJobs(manager, [job]);
  api.setHandler('PATCH /jobs/*', () =>
    createErrorResponse(409, 'job_cancelled'),
  );

  await pressButton(`Assign ${job.title}`);
  await chooseOption(/Marta Kask/);

  expect(
    await screen.findByText('This job has been cancelled.'),
  ).toBeOnTheScreen();
});

it("offers a new company's admin the first steps, with the job after the object", async () => {
  await renderApp({ user: buildUser({ role: 'admin' }) });

  expect(
    await screen.findByRole('button', { name: /Add an object/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Add a technician/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create a job/ })).toBeNull();
});

it('takes a manager from the object to the job, since only an admin adds accounts', async () => {
  await renderApp({ user: manager, records: { buildings: [building] } });

  expect(
    await screen.findByRole('button', { name: 'Next: create a job' }),
  ).toBeOnTheScreen();
});
