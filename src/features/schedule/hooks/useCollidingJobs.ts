import { useMemo } from 'react';

import type { Job, ScheduleRequest } from '@/services/api/types';
import { useCollection, useCompany } from '@/services/workspace/hooks';
import { toZonedTime } from '@/shared/utils';

const FINISHED_STATUSES: Job['status'][] = [
  'submitted',
  'approved',
  'cancelled',
];

/** Returns the author's unfinished jobs whose agreed time, or else deadline, is within `request`. */
export function useCollidingJobs({ userId, from, to }: ScheduleRequest) {
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  const timeZone = useCompany()?.timeZone;
  return useMemo(
    () =>
      [...jobs.values()]
        .filter(
          job =>
            job.assigneeId === userId &&
            !FINISHED_STATUSES.includes(job.status),
        )
        .map(job => ({
          job,
          building: buildings.get(job.buildingId),
          date: job.agreedTime
            ? toZonedTime(job.agreedTime, timeZone).date
            : (job.deadline ?? ''),
        }))
        .filter(
          ({ building, date }) =>
            !building?.archived && from <= date && date <= to,
        )
        .sort(
          (first, second) => Date.parse(first.date) - Date.parse(second.date),
        ),
    [jobs, buildings, timeZone, userId, from, to],
  );
}
