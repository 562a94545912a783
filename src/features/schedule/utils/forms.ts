import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { object } from 'yup';

import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import type { ScheduleRequest } from '@/services/api/types';
import {
  type Formatter,
  fromTimeValue,
  optionalText,
  parseDate,
  requiredChoice,
  toTimeValue,
} from '@/shared/utils';

import { formatDateRange } from './scheduleFormat';
import {
  findCollision,
  findHoliday,
  getUserSchedule,
  type SchedulesByUser,
  type ShiftHours,
  type UserSchedule,
} from './userSchedule';

/** The times are picker values: see `toTimeValue`. */
export interface ShiftFormValues extends ShiftHours {
  userId: string;
  date: string;
}

export type RequestFormValues = Pick<
  ScheduleRequest,
  'kind' | 'from' | 'to'
> & { note: string };

const MAX_DAY_COUNTS = {
  holiday: limits.maxHolidayDays,
  shift: limits.maxShiftRequestDays,
};

const COLLISION_MESSAGE_KEYS = {
  holiday: 'errors.fields.holiday_overlap',
  overlap: 'errors.fields.shift_overlap',
} as const;

export function toHourValues({ startTime, endTime }: ShiftHours): ShiftHours {
  return { startTime: toTimeValue(startTime), endTime: toTimeValue(endTime) };
}

export function fromHourValues({ startTime, endTime }: ShiftHours): ShiftHours {
  return {
    startTime: fromTimeValue(startTime),
    endTime: fromTimeValue(endTime),
  };
}

export function createShiftSchema(
  schedules: SchedulesByUser,
  shiftId: string | undefined,
) {
  return object({
    userId: requiredChoice<string>(),
    startTime: requiredChoice<string>(),
    endTime: requiredChoice<string>(),
    date: requiredChoice<string>().test('isFree', (date, context) => {
      const values: ShiftFormValues = context.parent;
      const collision = findCollision(
        getUserSchedule(schedules, values.userId),
        { date, ...fromHourValues(values) },
        shiftId,
      );
      return (
        !collision ||
        context.createError({
          message: i18n.t(COLLISION_MESSAGE_KEYS[collision]),
        })
      );
    }),
  });
}

export function getDateRangeError(
  { kind, from, to }: Omit<RequestFormValues, 'note'>,
  schedule: UserSchedule,
  format: Formatter,
): string | null {
  if (!from || !to) {
    return null;
  }
  if (to < from) {
    return i18n.t('errors.fields.before_start');
  }
  const max = MAX_DAY_COUNTS[kind];
  if (differenceInCalendarDays(parseDate(to), parseDate(from)) >= max) {
    return i18n.t('schedule.requests.tooLong', { max });
  }
  const holiday = findHoliday(schedule, from, to);
  return holiday
    ? i18n.t('schedule.requests.overlapsHoliday', {
        dates: formatDateRange(format, holiday.from, holiday.to),
      })
    : null;
}

export function createRequestSchema(schedule: UserSchedule, format: Formatter) {
  return object({
    kind: requiredChoice<ScheduleRequest['kind']>(),
    from: requiredChoice<string>(),
    to: requiredChoice<string>().test('isValidRange', (_, context) => {
      const message = getDateRangeError(context.parent, schedule, format);
      return !message || context.createError({ message });
    }),
    note: optionalText(limits.maxCommentLength),
  });
}
