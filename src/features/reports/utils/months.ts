import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseDate, toDateString, toZonedTime } from '@/shared/utils';

/** A month is its first day, such as `2027-03-01`. */
export function getMonth(instant: Date, timeZone: string | undefined): string {
  const { date } = toZonedTime(instant, timeZone);
  return toDateString(startOfMonth(parseDate(date)));
}

export function shiftMonth(month: string, monthCount: number): string {
  return toDateString(addMonths(parseDate(month), monthCount));
}

/** Returns `monthCount` months, from `latestMonth` backwards. */
export function listMonths(latestMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(latestMonth, -index),
  );
}
