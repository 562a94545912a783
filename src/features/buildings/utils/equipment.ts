import type { Schemas } from '@/services/api/types';

export type Equipment = Schemas['EquipmentRead'];
type LastReading = Schemas['LastReadingRead'];

/** Returns the non-empty groups: other equipment, then water meters. */
export function groupEquipment(equipment: Equipment[]): Equipment[][] {
  return [
    equipment.filter(unit => unit.kind !== 'waterMeter'),
    equipment.filter(unit => unit.kind === 'waterMeter'),
  ].filter(group => group.length > 0);
}

/** Sorts the newest first, and keeps only the newest of the readings that share a text. */
export function listLastReadings(unit: Equipment): LastReading[] {
  return Object.values(unit.lastReadings)
    .sort(
      (first, second) => Date.parse(second.readAt) - Date.parse(first.readAt),
    )
    .filter(
      (reading, index, readings) =>
        readings.findIndex(other => other.text === reading.text) === index,
    );
}
