import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuilding } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/userActions';
import {
  building,
  buildTodayJob,
  chooseOption,
  manager,
  renderJobs,
} from './support';

async function openNewJobForm(records = {}) {
  const app = await renderJobs(manager, [buildTodayJob()], records);
  app.api.setHandler('POST /jobs', () => buildTodayJob());
  await screen.findByText('Marta Kask');
  await pressButton('New job');
  return app;
}

async function fillRequiredFields() {
  await pressButton('Object: Choose');
  await chooseOption(/Birch Residences/);
  fireEvent.changeText(screen.getByLabelText('Title'), ' Fix the pump ');
}

async function openEditForm(job) {
  const app = await renderJobs(manager, [job]);
  await pressButton(new RegExp(job.title));
  await pressButton('More actions');
  await pressButton('Edit job');
  await screen.findByLabelText('Title');
  return app;
}

it('refuses a job without an object and a title', async () => {
  const { api } = await openNewJobForm();

  await pressButton('Create job');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(api.getRequests('POST /jobs')).toEqual([]);
});

it('sends null for each choice that is left empty', async () => {
  const { api } = await openNewJobForm();

  await fillRequiredFields();
  await pressButton('Create job');
  await screen.findByText('Job created');

  expect(api.getRequests('POST /jobs')[0].body).toEqual({
    buildingId: building.id,
    type: 'job',
    title: 'Fix the pump',
    description: '',
    assigneeId: null,
    agreedTime: null,
    season: null,
    deadline: null,
    checklistTemplateId: null,
  });
});

it('leaves archived buildings out of the picker', async () => {
  await openNewJobForm({
    buildings: [building, buildBuilding({ name: 'Old Mill', archived: true })],
  });

  await pressButton('Object: Choose');

  expect(await screen.findAllByRole('radio')).toHaveLength(1);
});

it("sets the deadline to a season's last day", async () => {
  await openNewJobForm();

  await pressButton('Season: No season');
  await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'summer');

  expect(
    await screen.findByLabelText(/^Deadline: (31 Aug|Aug 31)/),
  ).toBeOnTheScreen();
});

it('shows a refusal at its field', async () => {
  const { api } = await openNewJobForm();
  api.setHandler('POST /jobs', () =>
    createErrorResponse(409, 'building_archived', { buildingId: 'archived' }),
  );

  await fillRequiredFields();
  await pressButton('Create job');

  expect(
    await screen.findByText('This object is archived. Choose another.'),
  ).toBeOnTheScreen();
});

it('sends only the changed fields, with the version', async () => {
  const job = buildTodayJob({ version: 3 });
  const { api } = await openEditForm(job);
  api.setHandler('PATCH /jobs/*', () => job);

  await pressButton('Clear Assignee');
  await pressButton('Save');
  await screen.findByText('Job saved');

  expect(api.getRequests('PATCH /jobs/*')[0].body).toEqual({
    assigneeId: null,
    version: 3,
  });
});

it('disables a locked building', async () => {
  await openEditForm(buildTodayJob({ buildingLocked: true }));

  expect(screen.getByLabelText('Object: Birch Residences')).toBeDisabled();
});

it('starts a second offline edit from the first, and keeps the other fields', async () => {
  const { api } = await openEditForm(buildTodayJob());
  api.isOffline = true;
  await fillField('Title', 'Annual check');
  await pressButton('Save');

  await pressButton('More actions');
  await pressButton('Edit job');

  expect(await screen.findByDisplayValue('Annual check')).toBeOnTheScreen();
  expect(screen.getByLabelText('Assignee: Marta Kask')).toBeOnTheScreen();
});
