import { screen } from '@testing-library/react-native';

import { buildJob } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  pressButton,
} from '../../support/userActions';
import { building, meter, openBuilding, openBuildings } from './support';

const UPDATE_ROUTE = 'PATCH /buildings/*';

async function openEditForm(records = {}) {
  const app = await openBuilding(records);
  app.api.setHandler(UPDATE_ROUTE, () => building);
  await pressButton('Edit');
  await screen.findByLabelText('Name');
  return app;
}

it('refuses a building without an address', async () => {
  const { api } = await openBuildings();
  await pressButton('New object');
  await fillField('Name', 'Elm Terrace');

  await pressButton('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(api.getRequests('POST /buildings')).toEqual([]);
});

it('sends only the changed field, with the start version', async () => {
  const { api } = await openEditForm();
  await fillField('Name', ' Birch House ');

  const body = await captureRequestBody(api, UPDATE_ROUTE, 'Save');

  expect(body).toEqual({ name: 'Birch House', version: 1 });
});

it('keeps the IDs of existing equipment when a unit is added', async () => {
  const { api } = await openEditForm();
  await pressButton('Add equipment');
  await fillField('Label', 'HU-1');
  await pressButton('Add');
  await screen.findByText('HU-1');

  const body = await captureRequestBody(api, UPDATE_ROUTE, 'Save');

  expect(body.equipment.map(unit => unit.id)).toEqual([meter.id, null]);
});

it('keeps the input after a version conflict, and saves it on the new version', async () => {
  const { api } = await openEditForm();
  api.records.buildings = [{ ...building, address: '2 Quay', version: 2 }];
  api.setHandler(UPDATE_ROUTE, ({ body }) =>
    body.version === 2
      ? building
      : createErrorResponse(409, 'version_conflict'),
  );
  await fillField('Name', 'Birch House');
  await pressButton('Save');
  await screen.findByText(/Someone else changed this/);
  await screen.findByDisplayValue('2 Quay');

  const body = await captureRequestBody(api, UPDATE_ROUTE, 'Save');

  expect(body).toEqual({ name: 'Birch House', version: 2 });
});

it('starts a second offline edit from the queued one', async () => {
  const { api } = await openEditForm();
  api.isOffline = true;
  await fillField('Name', 'Birch House');
  await pressButton('Save');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Birch House')).toBeOnTheScreen();
});

it('names the open jobs that archiving hides', async () => {
  await openEditForm({ jobs: [buildJob({ buildingId: building.id })] });

  await pressButton('Archive object');

  expect(
    await screen.findByText(/Its open job will be hidden/),
  ).toBeOnTheScreen();
});
