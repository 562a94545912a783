import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildActSummary,
  buildEquipment,
  buildTemplate,
  buildUser,
} from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton, reconnect } from '../../support/userActions';
import {
  building,
  buildTodayJob,
  chooseOption,
  manager,
  renderJobs,
  technician,
} from './support';

async function openJob(user, job, records = {}) {
  const app = await renderJobs(user, [job], records);
  await pressButton(new RegExp(job.title));
  await screen.findByText('Job 1042');
  return app;
}

function openJobLink(user, handler) {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValueOnce('plantroom://jobs/old-job');
  return renderApp({
    user,
    records: { buildings: [building] },
    prepare: ({ api }) => api.setHandler('GET /jobs/old-job', handler),
  });
}

async function confirmCancellation() {
  await pressButton('More actions');
  await pressButton('Cancel job');
  await screen.findByText('Cancel this job?');
  await pressButton('Cancel job');
}

async function reassignJob(name: RegExp) {
  await pressButton('More actions');
  await pressButton('Reassign');
  await chooseOption(name);
  await waitFor(() =>
    expect(screen.queryByRole('radio', { name })).not.toBeOnTheScreen(),
  );
}

it('counts a checklist item once for each piece of equipment', async () => {
  const template = buildTemplate();
  await openJob(
    technician,
    buildTodayJob({ checklistTemplateId: template.id }),
    {
      templates: [template],
      buildings: [
        { ...building, equipment: [buildEquipment(), buildEquipment()] },
      ],
    },
  );

  expect(
    screen.getByText('2 items on 2 pieces of equipment'),
  ).toBeOnTheScreen();
});

it("gives the assignee Start visit and no manager's menu", async () => {
  await openJob(technician, buildTodayJob());

  expect(screen.getByRole('button', { name: 'Start visit' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

it('shows why the act was rejected', async () => {
  const acts = [
    buildActSummary({ status: 'rejected', rejectReason: 'Photo is blurred' }),
  ];
  await openJob(technician, buildTodayJob({ status: 'inProgress', acts }));

  expect(screen.getByText('Photo is blurred')).toBeOnTheScreen();
});

it('explains a conflict and offers its act to a manager', async () => {
  const conflictReason = 'reassigned';
  await openJob(
    manager,
    buildTodayJob({
      conflict: true,
      conflictReason,
      acts: [buildActSummary({ conflictReason })],
    }),
  );

  expect(
    screen.getByText('It arrived after the job was reassigned.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review act' })).toBeOnTheScreen();
});

it('offers a manager the review of a submitted act', async () => {
  await openJob(
    manager,
    buildTodayJob({ status: 'submitted', acts: [buildActSummary()] }),
  );

  expect(screen.getByRole('button', { name: 'Review act' })).toBeOnTheScreen();
});

it("leads a manager from a draft to the job's time", async () => {
  const job = buildTodayJob({ status: 'draft', agreedTime: null });
  await renderJobs(manager, [job]);
  await pressButton('1 job without a time');
  await pressButton(new RegExp(job.title));

  await pressButton('Set a time');

  expect(await screen.findByLabelText('Agreed time: Choose')).toBeOnTheScreen();
});

it('undoes a queued reassignment', async () => {
  const job = buildTodayJob();
  const { api, device } = await openJob(manager, job);
  api.setHandler('PATCH /jobs/*', () => job);
  api.isOffline = true;
  await reassignJob(/Nora Pärn/);

  await reassignJob(/Marta Kask/);
  api.isOffline = false;
  await reconnect(device);

  await waitFor(() =>
    expect(
      api.getRequests('PATCH /jobs/*').map(({ body }) => body.assigneeId),
    ).toEqual([manager.id, technician.id]),
  );
});

it('cancels a job after a confirmation', async () => {
  const job = buildTodayJob();
  const { api } = await openJob(manager, job);
  api.setHandler(`POST /jobs/${job.id}/cancel`, () => job);

  await confirmCancellation();

  expect(await screen.findByText('Job cancelled')).toBeOnTheScreen();
});

it('shows a refused cancellation', async () => {
  const { api } = await openJob(manager, buildTodayJob());
  api.setHandler('POST /jobs/*/cancel', () =>
    createErrorResponse(409, 'job_already_approved'),
  );

  await confirmCancellation();

  expect(
    await screen.findByText('This job is already approved.'),
  ).toBeOnTheScreen();
});

it('fetches a job that is not cached, and shows a property manager its deadline', async () => {
  await openJobLink(buildUser({ role: 'propertyManager' }), () =>
    buildTodayJob({ season: 'summer', deadline: '2027-08-31' }),
  );

  expect(await screen.findByText(/^(31 Aug|Aug 31,) 2027$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

it('shows a property manager no materials section before an act is approved', async () => {
  await openJobLink(buildUser({ role: 'propertyManager' }), () =>
    buildTodayJob({ status: 'submitted' }),
  );
  await screen.findByText('Job 1042');

  expect(screen.queryByText('No materials recorded.')).not.toBeOnTheScreen();
});

it('says that a job is gone when the server does not find it', async () => {
  await openJobLink(technician, () => createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
