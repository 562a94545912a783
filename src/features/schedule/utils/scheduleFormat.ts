import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { type Formatter, parseDate, toTimeValue } from '@/shared/utils';

import type { LocalShift, ShiftHours } from './userSchedule';

/** `8–14 March` or `29 Mar – 4 Apr`. Hermes has no `formatRange`. */
export function formatDateRange(
  format: Formatter,
  from: string,
  to: string,
): string {
  const [start, end] = [parseDate(from), parseDate(to)];
  if (!isSameMonth(start, end)) {
    return `${format.formatShortDate(start)} – ${format.formatShortDate(end)}`;
  }
  const text = format.formatDateWith(end, {
    day: 'numeric',
    month: 'long',
    year: isSameYear(end, new Date()) ? undefined : 'numeric',
  });
  return from === to
    ? text
    : text.replace(/\b\d{1,2}\b/, `${start.getDate()}–${end.getDate()}`);
}

/** `08:00–17:00` */
export function formatHours(format: Formatter, hours: ShiftHours): string {
  return format.formatTimeRange(
    toTimeValue(hours.startTime),
    toTimeValue(hours.endTime),
  );
}

/** `08`, `08:30` or `8 AM` */
function formatCompactTime(format: Formatter, time: string): string {
  return format.formatTime(toTimeValue(time)).replace(/[:.]00/, '');
}

/**
 * Summarises the `shifts` that cover `date`: the hours of one, the first start
 * and the count of several, or only the end of the previous night's.
 */
export function formatCellLines(
  format: Formatter,
  shifts: LocalShift[],
  date: string,
): string[] {
  const [first, ...others] = shifts.filter(shift => shift.date === date);
  if (!first) {
    return shifts.map(shift => `–${formatCompactTime(format, shift.endTime)}`);
  }
  return [
    formatCompactTime(format, first.startTime),
    others.length > 0
      ? `×${others.length + 1}`
      : formatCompactTime(format, first.endTime),
  ];
}
