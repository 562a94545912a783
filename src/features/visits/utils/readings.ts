import { findReadingWarnings } from '@/features/meters';
import { READING_RULES } from '@/features/workspace';
import type { Building, LastReading } from '@/services/api/types';
import type { DraftAnswer } from '@/services/drafts/types';
import { parseDecimal } from '@/shared/utils';

export function findLastReading(
  building: Building,
  { equipmentId, itemId }: DraftAnswer,
): LastReading | undefined {
  return building.equipment.find(({ id }) => id === equipmentId)?.lastReadings[
    itemId
  ];
}

/** Returns `answer` with the warnings that its reading has at `now`. */
export function addWarnings(
  answer: DraftAnswer,
  building: Building,
  now: Date,
): DraftAnswer {
  const { value } = parseDecimal(answer.readingText, READING_RULES);
  const warnings =
    value === null || answer.result === 'na'
      ? []
      : findReadingWarnings(value, {
          item: answer,
          lastReading: findLastReading(building, answer),
          now,
        });
  return { ...answer, warnings };
}
