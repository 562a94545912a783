import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import type { Job } from '@/services/api/types';
import { parseDate, toDateString, toZonedTime } from '@/shared/utils';

export type Season = NonNullable<Job['season']>;

export const SEASONS: Season[] = ['spring', 'summer', 'autumn', 'winter'];

const LAST_MONTHS: Record<Season, number> = {
  spring: 5,
  summer: 8,
  autumn: 11,
  winter: 2,
};

/** Returns the season's next last day in `timeZone`, which may be today. */
export function calculateSeasonDeadline(
  season: Season,
  now: Date,
  timeZone: string | undefined,
): string {
  const lastMonth = LAST_MONTHS[season];
  const today = parseDate(toZonedTime(now, timeZone).date);
  const hasPassed = today.getMonth() + 1 > lastMonth;
  const year = today.getFullYear() + (hasPassed ? 1 : 0);
  return toDateString(lastDayOfMonth(new Date(year, lastMonth - 1)));
}
