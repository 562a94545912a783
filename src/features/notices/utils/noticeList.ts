import type { FiredReminder } from '@/features/reminders';
import type { Notice } from '@/services/api/types';

/** A notice from the server, or a reminder that fired on this phone. */
export interface ListedNotice extends Omit<Notice, 'jobNumber' | 'windowTime'> {
  isLocal: boolean;
}

function convertReminder(reminder: FiredReminder): ListedNotice {
  return {
    id: reminder.noticeId,
    kind: 'departureReminder',
    refId: reminder.jobId,
    jobId: reminder.jobId,
    jobCount: 1,
    jobTitle: reminder.jobTitle,
    buildingName: reminder.buildingName,
    visitId: null,
    actorName: null,
    reason: null,
    read: reminder.isRead,
    createdAt: reminder.fireAt,
    isLocal: true,
  };
}

/** Newest first. `readIds` count as read before the cache says so. */
export function mergeNotices(
  notices: ReadonlyMap<string, Notice>,
  firedReminders: FiredReminder[],
  readIds: ReadonlySet<string>,
): ListedNotice[] {
  return [
    ...[...notices.values()].map(notice => ({ ...notice, isLocal: false })),
    ...firedReminders.map(convertReminder),
  ]
    .map(notice =>
      readIds.has(notice.id) ? { ...notice, read: true } : notice,
    )
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}
