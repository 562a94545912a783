import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { type DateInput, parseDate } from './dates';
import { trimFractionZeros } from './decimal';
import { capitalizeFirstLetter } from './text';

export interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  now: Date;
  t: TFunction;
}

export type Formatter = ReturnType<typeof createFormatter>;

const RELATIVE_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

// Constructing an Intl formatter takes milliseconds on Hermes, and list rows
// format on every render.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function getCached<Value>(
  cache: Map<string, Value>,
  keyParts: unknown[],
  createValue: () => Value,
): Value {
  const key = JSON.stringify(keyParts);
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

export function createFormatter({
  locale,
  uses24HourClock,
  now,
  t,
}: FormatterOptions) {
  function formatDateWith(
    value: DateInput,
    options: Intl.DateTimeFormatOptions,
  ): string {
    // A formatter keeps the time zone in which it was constructed.
    return getCached(
      dateFormats,
      [locale, options, now.getTimezoneOffset()],
      () => new Intl.DateTimeFormat(locale, options),
    ).format(parseDate(value));
  }

  function formatNumberWith(
    value: number,
    options: Intl.NumberFormatOptions,
  ): string {
    return getCached(
      numberFormats,
      [locale, options],
      () => new Intl.NumberFormat(locale, options),
    ).format(value);
  }

  function getYearOption(value: DateInput): Intl.DateTimeFormatOptions {
    return isSameYear(parseDate(value), now) ? {} : { year: 'numeric' };
  }

  /** `10 Mar 2027` */
  function formatDate(value: DateInput): string {
    return formatDateWith(value, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  /** `10 Mar`, with the year when it is not the current one. */
  function formatShortDate(value: DateInput): string {
    return formatDateWith(value, {
      day: 'numeric',
      month: 'short',
      ...getYearOption(value),
    });
  }

  /** `Wednesday 10 March`, with the year when it is not the current one. */
  function formatLongDate(value: DateInput): string {
    return formatDateWith(value, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      ...getYearOption(value),
    });
  }

  function formatDateHeading(value: DateInput): string {
    return capitalizeFirstLetter(formatLongDate(value));
  }

  /** `Today`, `Tomorrow`, `Yesterday` or `10 Mar` */
  function formatDay(value: DateInput): string {
    const relativeDay = RELATIVE_DAYS.get(
      differenceInCalendarDays(parseDate(value), now),
    );
    return relativeDay
      ? t(`common.time.${relativeDay}`)
      : formatShortDate(value);
  }

  /** `08:00` or `8:00 AM` */
  function formatTime(value: DateInput): string {
    return formatDateWith(value, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  }

  /** `Today, 10:30` */
  function formatDateTime(value: DateInput): string {
    return t('common.time.dayAndTime', {
      day: formatDay(value),
      time: formatTime(value),
    });
  }

  /** `10:34–11:20` */
  function formatTimeRange(start: DateInput, end: DateInput): string {
    return `${formatTime(start)}–${formatTime(end)}`;
  }

  /** `46 min`, `2 h` or `1 h 5 min` */
  function formatDuration(start: DateInput, end: DateInput): string {
    const totalMinutes = Math.max(
      1,
      differenceInMinutes(parseDate(end), parseDate(start), {
        roundingMethod: 'round',
      }),
    );
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.time.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.time.hours', { hours })
      : t('common.time.hoursAndMinutes', { hours, minutes });
  }

  /** `4266.9 m³`. It has no grouping, so that it can be typed as shown. */
  function formatDecimal(value: string, unit?: string | null): string {
    const decimalSeparator = formatNumberWith(1.5, {}).charAt(1);
    const text = trimFractionZeros(value).replace('.', decimalSeparator);
    return unit ? `${text} ${unit}` : text;
  }

  /** `€2,480.00` */
  function formatCount(count: number): string {
    return formatNumberWith(count, {});
  }

  function formatMoney(amount: string, currency: string): string {
    return formatNumberWith(Number(amount), { style: 'currency', currency });
  }

  return {
    formatDateWith,
    formatDate,
    formatShortDate,
    formatLongDate,
    formatDateHeading,
    formatDay,
    formatTime,
    formatDateTime,
    formatTimeRange,
    formatDuration,
    formatDecimal,
    formatCount,
    formatMoney,
  };
}
