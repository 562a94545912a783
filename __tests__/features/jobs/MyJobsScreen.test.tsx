import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, reconnect } from '../../support/userActions';
import {
  building,
  buildTodayJob,
  getNoon,
  renderJobs,
  technician,
} from './support';

it('orders the sections from overdue to no agreed time', async () => {
  await renderJobs(
    technician,
    [null, getNoon(1), getNoon(0), getNoon(-2)].map(agreedTime =>
      buildTodayJob({ agreedTime }),
    ),
  );
  await screen.findByText('2 days late');

  const titles = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);

  expect(titles).toEqual([
    'My Jobs',
    'Overdue',
    'Today',
    'Tomorrow',
    'No agreed time',
  ]);
});

it('hides the jobs of an archived building', async () => {
  await renderJobs(technician, [buildTodayJob()], {
    buildings: [{ ...building, archived: true }],
  });

  expect(await screen.findByText('No jobs for you')).toBeOnTheScreen();
});

it('searches without regard to accents', async () => {
  await renderJobs(technician, [
    buildTodayJob({ title: 'Põhja pump' }),
    buildTodayJob({ title: 'Read the meters' }),
  ]);

  await pressButton('Search jobs');
  fireEvent.changeText(screen.getByRole('searchbox'), 'pohja');

  expect(await screen.findByText('Põhja pump')).toBeOnTheScreen();
  expect(screen.queryByText('Read the meters')).toBeNull();
});

it('keeps a started visit reachable after its job is reassigned', async () => {
  const job = buildTodayJob();
  const { api, device } = await renderJobs(technician, [job]);
  await pressButton(new RegExp(job.title));
  await pressButton('Start visit');
  await screen.findByRole('heading', { name: 'Checklist' });
  await pressButton('Back');

  api.records.jobs = [];
  await reconnect(device);
  await screen.findByText(/no longer assigned to you/);
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: new RegExp(job.title) }),
  ).toHaveTextContent(/In progress/);
});
