import { isSameDay } from 'date-fns';

import type { Job } from '@/services/api/types';
import { parseDate } from '@/shared/utils';

/** Counts each assignee's jobs whose agreed time is on `day`, except cancelled ones. */
export function countJobsByAssignee(
  jobs: readonly Job[],
  day: Date,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { assigneeId, agreedTime, status } of jobs) {
    if (
      assigneeId &&
      agreedTime &&
      status !== 'cancelled' &&
      isSameDay(parseDate(agreedTime), day)
    ) {
      counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
    }
  }
  return counts;
}
