import { selectMyBuildings } from '@/features/buildings/utils/buildingLists';
import {
  groupEquipment,
  listLastReadings,
} from '@/features/buildings/utils/equipment';

import { buildBuilding, buildEquipment } from '../../support/factories';

describe('selectMyBuildings', () => {
  it('keeps the buildings that list the user in either ID list', () => {
    const linked = [
      buildBuilding({ managerUserIds: ['me'] }),
      buildBuilding({ technicianUserIds: ['me'] }),
    ];
    const buildings = [...linked, buildBuilding({ managerUserIds: ['other'] })];

    expect(
      selectMyBuildings(buildings, { userId: 'me', role: 'manager' }),
    ).toEqual(linked);
  });

  it('keeps every active building that a property manager receives', () => {
    const active = buildBuilding({
      managerUserIds: undefined,
      technicianUserIds: undefined,
    });
    const buildings = [active, { ...active, archived: true }];

    expect(
      selectMyBuildings(buildings, { userId: 'me', role: 'propertyManager' }),
    ).toEqual([active]);
  });
});

it('groups water meters after the other equipment', () => {
  const meter = buildEquipment();
  const pump = buildEquipment({ kind: 'pump' });

  expect(groupEquipment([meter, pump])).toEqual([[pump], [meter]]);
});

it('lists the newest reading when two templates read the same value', () => {
  const older = {
    text: 'Reading',
    reading: '1',
    readAt: '2027-01-01T08:00:00Z',
  };
  const newer = {
    text: 'Reading',
    reading: '2',
    readAt: '2027-02-01T08:00:00Z',
  };

  expect(
    listLastReadings(buildEquipment({ lastReadings: { older, newer } })),
  ).toEqual([newer]);
});
