import { millisecondsInDay } from 'date-fns/constants';

import { limits } from '@/services/api/generated/limits';
import type { LastReading, ReadingWarning } from '@/services/api/types';
import { trimFractionZeros } from '@/shared/utils';

const HIGH_USE_FACTOR = 2;
// The server validates a warning's values as readings.
const MAX_DAILY_USE = 10 ** limits.maxIntegerDigits - 1;

export interface ReadingItem {
  unit: string | null;
  cumulative: boolean;
  expectedMin: string | null;
  expectedMax: string | null;
  meterReplaced: boolean;
}

interface ReadingContext {
  item: ReadingItem;
  lastReading: LastReading | undefined;
  now: Date;
}

/** A reading of a replaced meter, or in another unit, says nothing about the next one. */
export function findComparableReading(
  item: Pick<ReadingItem, 'unit'>,
  lastReading: LastReading | undefined,
): LastReading | undefined {
  return lastReading?.unit === item.unit && !lastReading.replaced
    ? lastReading
    : undefined;
}

function findRangeWarning(
  actual: string,
  { expectedMin, expectedMax }: ReadingItem,
): ReadingWarning | null {
  if (expectedMin !== null && Number(actual) < Number(expectedMin)) {
    return { kind: 'belowRange', actual, expected: expectedMin };
  }
  if (expectedMax !== null && Number(actual) > Number(expectedMax)) {
    return { kind: 'aboveRange', actual, expected: expectedMax };
  }
  return null;
}

function findMeterWarning(
  actual: string,
  { reading, readAt, usualDailyUse }: LastReading,
  now: Date,
): ReadingWarning | null {
  const use = Number(actual) - Number(reading);
  if (use < 0) {
    return { kind: 'decreased', actual, expected: reading };
  }
  // Use is uneven within a day, and the phone's clock may be behind.
  const dayCount = Math.max(
    1,
    (now.getTime() - Date.parse(readAt)) / millisecondsInDay,
  );
  // Rounding removes the binary error of the subtraction before the comparison.
  const dailyUse = Math.min(use / dayCount, MAX_DAILY_USE).toFixed(
    limits.maxReadingDecimalPlaces,
  );
  return usualDailyUse !== null &&
    Number(dailyUse) > HIGH_USE_FACTOR * Number(usualDailyUse)
    ? {
        kind: 'highUse',
        actual: trimFractionZeros(dailyUse),
        expected: usualDailyUse,
      }
    : null;
}

/** `reading` is a canonical decimal string. The server stores the result with the answer. */
export function findReadingWarnings(
  reading: string,
  { item, lastReading, now }: ReadingContext,
): ReadingWarning[] {
  const baseline =
    item.cumulative && !item.meterReplaced
      ? findComparableReading(item, lastReading)
      : undefined;
  return [
    findRangeWarning(reading, item),
    baseline ? findMeterWarning(reading, baseline, now) : null,
  ].filter(warning => warning !== null);
}
