import { lastDayOfMonth } from 'date-fns';

import type { Job } from '@/services/api/types';
import { toDateString } from '@/shared/utils';

export type Season = NonNullable<Job['season']>;

export const SEASONS: Season[] = ['spring', 'summer', 'autumn', 'winter'];

const LAST_MONTHS: Record<Season, number> = {
  spring: 5,
  summer: 8,
  autumn: 11,
  winter: 2,
};

// @date-fns/tz needs FormatJS polyfills on Hermes, and these Intl options do not.
function getDatePart(
  part: 'year' | 'month' | 'day',
  date: Date,
  timeZone: string | undefined,
): number {
  const options = { [part]: 'numeric', timeZone };
  return Number(new Intl.DateTimeFormat('en-US', options).format(date));
}

/** Returns the calendar day of `date` in `timeZone`, as a date-only string. */
export function getZonedDate(date: Date, timeZone: string | undefined): string {
  return toDateString(
    new Date(
      getDatePart('year', date, timeZone),
      getDatePart('month', date, timeZone) - 1,
      getDatePart('day', date, timeZone),
    ),
  );
}

/** Returns the season's next last day in `timeZone`, which may be today. */
export function calculateSeasonDeadline(
  season: Season,
  now: Date,
  timeZone: string | undefined,
): string {
  const lastMonth = LAST_MONTHS[season];
  const hasPassed = getDatePart('month', now, timeZone) > lastMonth;
  const year = getDatePart('year', now, timeZone) + (hasPassed ? 1 : 0);
  return toDateString(lastDayOfMonth(new Date(year, lastMonth - 1)));
}
