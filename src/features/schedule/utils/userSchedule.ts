import type { ScheduleRequest, Shift } from '@/services/api/types';
import { toZonedTime, type ZonedTime } from '@/shared/utils';

import { addDaysToDate } from './localTime';

export interface ShiftHours {
  startTime: string;
  endTime: string;
}

export interface ShiftPlan extends ShiftHours {
  date: string;
}

export interface LocalShift extends Shift, ShiftPlan {
  endDate: string;
}

export interface UserSchedule {
  /** Sorted by start. */
  shifts: LocalShift[];
  holidays: ScheduleRequest[];
}

export type SchedulesByUser = ReadonlyMap<string, UserSchedule>;

const DEFAULT_HOURS: ShiftHours = { startTime: '08:00', endTime: '17:00' };
const EMPTY_SCHEDULE: UserSchedule = { shifts: [], holidays: [] };

export function isApprovedHoliday(request: ScheduleRequest): boolean {
  return request.kind === 'holiday' && request.status === 'approved';
}

export function groupSchedulesByUser(
  shifts: Iterable<Shift>,
  requests: Iterable<ScheduleRequest>,
  timeZone: string | undefined,
): SchedulesByUser {
  const schedules = new Map<string, UserSchedule>();
  // A conversion is slow on Hermes, and many shifts share their instants.
  const localTimes = new Map<string, ZonedTime>();

  function getLocalTime(instant: string): ZonedTime {
    const localTime = localTimes.get(instant) ?? toZonedTime(instant, timeZone);
    localTimes.set(instant, localTime);
    return localTime;
  }

  function ensureSchedule(userId: string): UserSchedule {
    const schedule = schedules.get(userId) ?? { shifts: [], holidays: [] };
    schedules.set(userId, schedule);
    return schedule;
  }

  for (const shift of shifts) {
    const start = getLocalTime(shift.start);
    const end = getLocalTime(shift.end);
    ensureSchedule(shift.userId).shifts.push({
      ...shift,
      date: start.date,
      startTime: start.time,
      endDate: end.date,
      endTime: end.time,
    });
  }
  for (const holiday of [...requests].filter(isApprovedHoliday)) {
    ensureSchedule(holiday.userId).holidays.push(holiday);
  }
  for (const schedule of schedules.values()) {
    schedule.shifts.sort((first, second) =>
      first.start < second.start ? -1 : 1,
    );
  }
  return schedules;
}

export function getUserSchedule(
  schedules: SchedulesByUser,
  userId: string,
): UserSchedule {
  return schedules.get(userId) ?? EMPTY_SCHEDULE;
}

/** False for a shift that ends exactly at midnight. */
export function crossesMidnight({ startTime, endTime }: ShiftHours): boolean {
  return endTime <= startTime && endTime !== '00:00';
}

/** Both dates are inclusive. A shift that crosses midnight counts on both of its dates. */
export function filterShiftsByDates(
  schedule: UserSchedule,
  from: string,
  to: string,
): LocalShift[] {
  return schedule.shifts.filter(
    shift =>
      shift.date <= to &&
      (crossesMidnight(shift) ? shift.endDate : shift.date) >= from,
  );
}

export function findHoliday(
  schedule: UserSchedule,
  from: string,
  to: string,
): ScheduleRequest | undefined {
  return schedule.holidays.find(
    holiday => holiday.from <= to && holiday.to >= from,
  );
}

export function findShiftAt(
  schedule: UserSchedule,
  instant: Date,
): LocalShift | undefined {
  const timeMs = instant.getTime();
  return schedule.shifts.find(
    shift =>
      timeMs < Date.parse(shift.end) && Date.parse(shift.start) <= timeMs,
  );
}

/** Returns why the server would refuse `plan`, or null. */
export function findCollision(
  schedule: UserSchedule,
  plan: ShiftPlan,
  ignoredShiftId?: string,
): 'holiday' | 'overlap' | null {
  const { date, startTime, endTime } = plan;
  const endDate = endTime <= startTime ? addDaysToDate(date, 1) : date;
  if (findHoliday(schedule, date, crossesMidnight(plan) ? endDate : date)) {
    return 'holiday';
  }
  const hasOverlap = schedule.shifts.some(
    shift =>
      shift.id !== ignoredShiftId &&
      shift.date + shift.startTime < endDate + endTime &&
      date + startTime < shift.endDate + shift.endTime,
  );
  return hasOverlap ? 'overlap' : null;
}

/** Returns the hours of the user's latest shift up to `date`, or office hours. */
export function suggestHours(schedule: UserSchedule, date: string): ShiftHours {
  return (
    schedule.shifts.filter(shift => shift.date <= date).pop() ?? DEFAULT_HOURS
  );
}

export function findShiftById(
  schedules: SchedulesByUser,
  shiftId: string,
): LocalShift | undefined {
  return [...schedules.values()]
    .flatMap(schedule => schedule.shifts)
    .find(shift => shift.id === shiftId);
}
