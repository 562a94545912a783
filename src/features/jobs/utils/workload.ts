import type { Job } from '@/services/api/types';

import { filterJobsByDay } from './jobFilters';

/** Counts each assignee's jobs whose agreed time is on `day`, except cancelled ones. */
export function countJobsByAssignee(
  jobs: readonly Job[],
  day: Date,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { assigneeId, status } of filterJobsByDay(jobs, day)) {
    if (assigneeId && status !== 'cancelled') {
      counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
    }
  }
  return counts;
}
