import type {
  Building,
  Equipment,
  Fault,
  LastReading,
} from '@/services/api/types';

/** Cumulative meters come first. */
export function listSeries(
  unit: Equipment,
): { itemId: string; series: LastReading }[] {
  return Object.entries(unit.lastReadings)
    .map(([itemId, series]) => ({ itemId, series }))
    .sort(
      ({ series: first }, { series: second }) =>
        Number(second.cumulative) - Number(first.cumulative) ||
        Date.parse(second.readAt) - Date.parse(first.readAt) ||
        first.text.localeCompare(second.text),
    );
}

export function findWaterReading(unit: Equipment): LastReading | undefined {
  return unit.kind === 'waterMeter' ? listSeries(unit)[0]?.series : undefined;
}

/** Returns the non-empty groups: other equipment, then each water meter alone. */
export function groupEquipment(equipment: Equipment[]): Equipment[][] {
  return [
    equipment.filter(unit => unit.kind !== 'waterMeter'),
    ...equipment.filter(unit => unit.kind === 'waterMeter').map(unit => [unit]),
  ].filter(group => group.length > 0);
}

export function listUnitFaults(building: Building, unit: Equipment): Fault[] {
  return building.openFaults.filter(fault => fault.equipmentId === unit.id);
}

/** Returns the times, newest first, in the interval from `start` (exclusive) to `end`. */
export function listReplacementTimes(
  unit: Equipment,
  start: string,
  end: string | undefined,
): string[] {
  const endMs = end ? Date.parse(end) : Infinity;
  return [
    ...new Set(
      Object.values(unit.lastReadings).flatMap(
        series => series.replacementTimes,
      ),
    ),
  ]
    .filter(
      time => Date.parse(time) > Date.parse(start) && Date.parse(time) <= endMs,
    )
    .sort((first, second) => Date.parse(second) - Date.parse(first));
}
