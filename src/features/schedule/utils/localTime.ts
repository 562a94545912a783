// The schedule follows the company's clock, wherever the phone is. Dates are
// `yyyy-MM-dd` and times `HH:mm`, so that both compare as strings.
import {
  addDays,
  eachDayOfInterval,
  lightFormat,
  startOfISOWeek,
} from 'date-fns';

import { parseDate, toDateString } from '@/shared/utils';

// No time zone changes its offset on this date, so every time exists on it.
const TIME_VALUE_DATE = '2019-01-15';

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

/** Returns an instant that the phone's pickers and formatters show as `time`. */
export function toTimeValue(time: string): string {
  return parseDate(`${TIME_VALUE_DATE}T${time}`).toISOString();
}

export function fromTimeValue(timeValue: string): string {
  return lightFormat(parseDate(timeValue), 'HH:mm');
}
