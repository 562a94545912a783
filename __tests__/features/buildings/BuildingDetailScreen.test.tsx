import { screen } from '@testing-library/react-native';

import { toDateString } from '@/shared/utils';

import { buildActSummary } from '../../support/factories';
import {
  captureRequestBody,
  fillField,
  pressButton,
} from '../../support/userActions';
import {
  building,
  manager,
  openBuilding,
  openBuildings,
  selectSegment,
} from './support';

function buildPage(items) {
  return { items, nextCursor: null };
}

it("shows a meter's last reading and result", async () => {
  await openBuilding();

  expect(await screen.findByText(/^4266\.9 m³ on .*2020$/)).toBeOnTheScreen();
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

it('shows the notes in the info sheet', async () => {
  await openBuilding();

  await pressButton('Object information');

  expect(await screen.findByText(building.notes)).toBeOnTheScreen();
});

it('lists closed visits with the status of their act', async () => {
  const { api } = await openBuilding();
  const act = buildActSummary({
    jobTitle: 'Flush the exchanger',
    status: 'rejected',
  });
  api.setHandler('GET /buildings/*/history', () => buildPage([act]));

  await selectSegment('History');

  expect(await screen.findByText('Flush the exchanger')).toBeOnTheScreen();
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

it('offers a retry when the history cannot be loaded', async () => {
  const { api } = await openBuilding();
  api.isOffline = true;

  await selectSegment('History');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('adds a manual book entry, dated today, to the list', async () => {
  const { api } = await openBuilding();
  const entries = [];
  api.setHandler('GET /buildings/*/book', () => buildPage(entries));
  api.setHandler('POST /buildings/*/book', ({ body }) => {
    entries.push({ ...body, id: 'entry', authorId: manager.id, visitId: null });
    return entries[0];
  });
  await selectSegment('Maintenance book');
  await pressButton('Add entry');
  await fillField('What happened', 'Lock replaced');

  const body = await captureRequestBody(api, 'POST /buildings/*/book', 'Save');

  expect(body).toEqual({
    date: toDateString(new Date()),
    text: 'Lock replaced',
  });
  expect(await screen.findByText('Manual entry · Nora Pärn')).toBeOnTheScreen();
});

it('refuses a book entry with a future date', async () => {
  const { device } = await openBuilding();
  device.datePicker.pickedDate = new Date('2099-01-01T12:00');
  await selectSegment('Maintenance book');
  await pressButton('Add entry');
  await pressButton(/^Date:/);
  await pressButton('Confirm date');

  await pressButton('Save');

  expect(
    await screen.findByText('Choose today or an earlier day.'),
  ).toBeOnTheScreen();
});

it('restores an archived building after a confirmation', async () => {
  const { api } = await openBuildings({
    buildings: [{ ...building, archived: true }],
  });
  api.setHandler('POST /buildings/*/restore', () => {
    api.records.buildings = [building];
    return building;
  });
  await selectSegment('Archived');
  await pressButton(/Birch Residences/);

  await pressButton('Restore');
  await screen.findByText('Restore Birch Residences?');
  await pressButton('Restore');

  expect(
    await screen.findByRole('button', { name: 'New job' }),
  ).toBeOnTheScreen();
});
