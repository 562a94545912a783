import { subMinutes } from 'date-fns/subMinutes';

import type { Building, Job } from '@/services/api/types';

export const REMINDER_ID_PREFIX = 'departure-';
const LEAD_TIME_MINUTES = 60;
// iOS keeps 64 pending notifications, and Notifee 50 on Android.
const MAX_SCHEDULED_REMINDERS = 50;
const CLOSED_STATUSES: Job['status'][] = ['submitted', 'approved', 'cancelled'];

export interface Reminder {
  /** The notification's ID, which stays the same when the job moves. */
  id: string;
  fireAt: string;
  agreedTime: string;
  jobId: string;
  jobTitle: string;
  buildingName: string | null;
}

interface ReminderSources {
  jobs: ReadonlyMap<string, Job>;
  buildings: ReadonlyMap<string, Building>;
  userId: string;
  /** Jobs whose closed visit has not reached the server. */
  locallyClosedJobIds: ReadonlySet<string>;
}

/** Returns a reminder for each of the user's open jobs, past ones included. */
export function listReminders({
  jobs,
  buildings,
  userId,
  locallyClosedJobIds,
}: ReminderSources): Reminder[] {
  return [...jobs.values()].flatMap(job => {
    const building = buildings.get(job.buildingId);
    if (
      job.assigneeId !== userId ||
      job.agreedTime === null ||
      CLOSED_STATUSES.includes(job.status) ||
      locallyClosedJobIds.has(job.id) ||
      building?.archived
    ) {
      return [];
    }
    return {
      id: REMINDER_ID_PREFIX + job.id,
      fireAt: subMinutes(job.agreedTime, LEAD_TIME_MINUTES).toISOString(),
      agreedTime: job.agreedTime,
      jobId: job.id,
      jobTitle: job.title,
      buildingName: building?.name ?? null,
    };
  });
}

export function isDue(reminder: Reminder, now: Date): boolean {
  return Date.parse(reminder.fireAt) <= now.getTime();
}

/** Returns the reminders to schedule, earliest first. */
export function selectUpcomingReminders(
  reminders: Reminder[],
  now: Date,
): Reminder[] {
  return reminders
    .filter(reminder => !isDue(reminder, now))
    .sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    )
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
