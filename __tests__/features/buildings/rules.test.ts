import { selectMyBuildings } from '@/features/buildings/utils/buildingLists';
import {
  groupEquipment,
  listReplacementTimes,
  listSeries,
} from '@/features/buildings/utils/equipment';

import {
  buildBuilding,
  buildEquipment,
  buildLastReading,
} from '../../support/factories';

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

  it('lists archived buildings last for a property manager', () => {
    const active = buildBuilding({
      managerUserIds: undefined,
      technicianUserIds: undefined,
    });
    const archived = { ...active, archived: true };
    const buildings = [archived, active];

    expect(
      selectMyBuildings(buildings, { userId: 'me', role: 'propertyManager' }),
    ).toEqual([active, archived]);
  });

  it('omits the archived buildings of staff', () => {
    const archived = buildBuilding({
      archived: true,
      technicianUserIds: ['me'],
    });

    expect(
      selectMyBuildings([archived], { userId: 'me', role: 'technician' }),
    ).toEqual([]);
  });
});

it('groups water meters after the other equipment', () => {
  const meter = buildEquipment();
  const pump = buildEquipment({ kind: 'pump' });

  expect(groupEquipment([meter, pump])).toEqual([[pump], [meter]]);
});

it('lists a cumulative meter before the gauges of its unit', () => {
  const lastReadings = {
    gauge: buildLastReading({ cumulative: false }),
    meter: buildLastReading(),
  };

  const entries = listSeries(buildEquipment({ lastReadings }));

  expect(entries.map(entry => entry.itemId)).toEqual(['meter', 'gauge']);
});

it('lists a replacement before the visit that first read the new meter', () => {
  const [january, february, march] = [1, 2, 3].map(
    month => `2027-0${month}-01T08:00:00Z`,
  );
  const unit = buildEquipment({
    lastReadings: { meter: buildLastReading({ replacementTimes: [february] }) },
  });

  expect(listReplacementTimes(unit, january, february)).toEqual([february]);
  expect(listReplacementTimes(unit, february, march)).toEqual([]);
});
