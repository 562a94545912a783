import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';
import { building, openBuildings, selectSegment } from './support';

it('finds "Põhja" for the query "pohja"', async () => {
  await openBuildings({
    buildings: [building, buildBuilding({ name: 'Põhja Centre' })],
  });

  await fillField('Search by name or address', 'pohja');

  expect(await screen.findByText('Põhja Centre')).toBeOnTheScreen();
  expect(screen.queryByText(building.name)).toBeNull();
});

it('counts only open jobs', async () => {
  const jobs = ['scheduled', 'inProgress', 'approved', 'cancelled'].map(
    status => buildJob({ buildingId: building.id, status }),
  );

  await openBuildings({ jobs });

  expect(await screen.findByText('2 open jobs')).toBeOnTheScreen();
});

it('lists an archived building only under Archived', async () => {
  await openBuildings({ buildings: [{ ...building, archived: true }] });
  await screen.findByText('No objects yet');

  await selectSegment('Archived');

  expect(await screen.findByText(building.name)).toBeOnTheScreen();
});

it('is read-only for a technician', async () => {
  await openFromMoreTab(/Search all of the company/, {
    records: { buildings: [building] },
  });
  await screen.findByText(building.name);
  expect(screen.queryByRole('button', { name: 'New object' })).toBeNull();

  await pressButton(/Birch Residences/);

  await screen.findByText('Cold water meter');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('lists only linked buildings in My Table', async () => {
  const user = buildUser();
  const linked = buildBuilding({
    name: 'Elm Terrace',
    technicianUserIds: [user.id],
  });
  await renderApp({ user, records: { buildings: [building, linked] } });

  fireEvent.press(await screen.findByLabelText('My Table'));

  expect(await screen.findByText('Elm Terrace')).toBeOnTheScreen();
  expect(screen.queryByText(building.name)).toBeNull();
});
