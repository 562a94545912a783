import type { EquipmentCheck } from '@/services/api/endpoints/equipment.api';

const MAX_READING_COUNT = 6;

/** `checks` are newest first, and the result is oldest first. */
export function listRecentReadings(
  checks: EquipmentCheck[],
  item: { itemId: string; unit: string | null },
): { readAt: string; reading: string }[] {
  return checks
    .flatMap(({ closedAt, answers }) =>
      answers.flatMap(({ itemId, unit, reading }) =>
        itemId === item.itemId && unit === item.unit && reading !== null
          ? [{ readAt: closedAt, reading }]
          : [],
      ),
    )
    .slice(0, MAX_READING_COUNT)
    .reverse();
}
