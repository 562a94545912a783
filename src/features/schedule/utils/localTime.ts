// The schedule follows the company's clock, wherever the phone is. Dates are
// `yyyy-MM-dd` and times `HH:mm`, so that both compare as strings.
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { parseDate, toDateString } from '@/shared/utils';

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseDate(date), dayCount));
}

export function getWeekStart(date: string): string {
  return toDateString(startOfISOWeek(parseDate(date)));
}

export function listDates(from: string, to: string): string[] {
  return eachDayOfInterval({ start: parseDate(from), end: parseDate(to) }).map(
    toDateString,
  );
}
