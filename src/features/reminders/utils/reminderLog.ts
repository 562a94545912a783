import { isAfter } from 'date-fns/isAfter';
import { subDays } from 'date-fns/subDays';

import { isDue, type Reminder } from './departureReminders';

const FIRED_RETENTION_DAYS = 30;

export interface FiredReminder extends Reminder {
  /** Unlike `id`, it differs between the reminders of a job that moved. */
  noticeId: string;
  isRead: boolean;
}

/**
 * The system does not report a delivery to a closed app, so a reminder counts
 * as fired once it was scheduled and its time has passed.
 */
export interface ReminderLog {
  userId: string;
  scheduled: Reminder[];
  fired: FiredReminder[];
}

export function getNoticeId({ id, fireAt }: Reminder): string {
  return `${id}@${fireAt}`;
}

/** Moves due reminders to `fired`, expires old ones and replaces `scheduled`. */
export function advanceLog(
  log: ReminderLog,
  scheduled: Reminder[],
  now: Date,
): ReminderLog {
  const firedIds = new Set(log.fired.map(reminder => reminder.noticeId));
  const newlyFired = log.scheduled
    .filter(reminder => isDue(reminder, now))
    .map(reminder => ({
      ...reminder,
      noticeId: getNoticeId(reminder),
      isRead: false,
    }))
    .filter(reminder => !firedIds.has(reminder.noticeId));
  const expiryTime = subDays(now, FIRED_RETENTION_DAYS);
  const fired = [...log.fired, ...newlyFired].filter(reminder =>
    isAfter(reminder.fireAt, expiryTime),
  );
  return { ...log, scheduled, fired };
}

export function markFiredAsRead(
  log: ReminderLog,
  predicate: (reminder: FiredReminder) => boolean,
): ReminderLog {
  const fired = log.fired.map(reminder =>
    predicate(reminder) ? { ...reminder, isRead: true } : reminder,
  );
  return { ...log, fired };
}

/**
 * Returns the IDs of the notifications that may stay pending. Android can
 * deliver late, so a due reminder stays until its job's agreed time.
 */
export function listValidNotificationIds(
  log: ReminderLog,
  reminders: Reminder[],
  now: Date,
): string[] {
  const firedIds = new Set(log.fired.map(reminder => reminder.noticeId));
  const dueReminders = reminders.filter(
    reminder =>
      firedIds.has(getNoticeId(reminder)) && isAfter(reminder.agreedTime, now),
  );
  return [...log.scheduled, ...dueReminders].map(reminder => reminder.id);
}
