import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBuilding,
  buildEquipment,
  buildLastReading,
  buildUser,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export const manager = buildUser({ role: 'manager', fullName: 'Nora Pärn' });

export const meter = buildEquipment({
  lastCheck: { checkedAt: '2020-03-10T10:00:00Z', result: 'ok' },
  lastReadings: {
    item: buildLastReading({
      reading: '4266.9',
      readAt: '2020-03-10T10:00:00Z',
    }),
  },
});

export const building = buildBuilding({
  notes: 'Key box by the bins',
  equipment: [meter],
});

export async function openBuildings(records = {}) {
  const app = await renderApp({
    user: manager,
    records: { buildings: [building], ...records },
  });
  fireEvent.press(await screen.findByLabelText('Objects'));
  return app;
}

export async function openBuilding(records = {}) {
  const app = await openBuildings(records);
  await pressButton(/Birch Residences/);
  await screen.findByRole('button', { name: 'Object information' });
  return app;
}

export async function selectSegment(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
