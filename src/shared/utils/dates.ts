import { lightFormat, parseISO } from 'date-fns';

/** A `Date`, an ISO 8601 instant, or a date-only string (`2027-08-31`). */
export type DateInput = Date | string;

/** Reads a date-only string as local midnight; `new Date` would use UTC. */
export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar day as a date-only string. */
export function toDateString(value: DateInput): string {
  return lightFormat(parseDate(value), 'yyyy-MM-dd');
}
