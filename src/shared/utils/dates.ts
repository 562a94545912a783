import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `Date`, an ISO 8601 instant, or a date-only string (`2027-08-31`). */
export type DateInput = Date | string;

/** Reads a date-only string as local midnight; `new Date` would use UTC. */
export function parseDate(value: DateInput): Date {
  if (typeof value !== 'string') {
    return value;
  }
  // The engine parses a UTC instant about ten times as fast as `parseISO`.
  return value.endsWith('Z') ? new Date(value) : parseISO(value);
}

/** Returns the local calendar day as a date-only string. */
export function toDateString(value: DateInput): string {
  return formatISO(parseDate(value), { representation: 'date' });
}

export interface ZonedTime {
  /** `2027-08-31` */
  date: string;
  /** `08:00` */
  time: string;
}

// Constructing an Intl formatter takes milliseconds on Hermes.
const zonedFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** Returns the wall clock at `instant` in `timeZone`, which defaults to the phone's. */
export function toZonedTime(
  instant: DateInput,
  timeZone: string | undefined,
): ZonedTime {
  // Hermes lacks the `timeZoneName` offsets that date-fns's zone support needs.
  const format =
    zonedFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  zonedFormats.set(timeZone, format);
  const [month, day, year, hour, minute] = format
    .format(parseDate(instant))
    .split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

// No time zone changes its offset on this date, so every time exists on it.
const TIME_VALUE_DATE = '2019-01-15';

/** Returns an instant that the phone's pickers and formatters show as `time`. */
export function toTimeValue(time: string): string {
  return parseDate(`${TIME_VALUE_DATE}T${time}`).toISOString();
}

export function fromTimeValue(timeValue: string): string {
  return lightFormat(parseDate(timeValue), 'HH:mm');
}
