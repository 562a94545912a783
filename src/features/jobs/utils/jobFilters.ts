import { addDays, addWeeks, isSameDay, startOfISOWeek } from 'date-fns';

import type { Job } from '@/services/api/types';
import type { RootStackParamList } from '@/shared/navigation/routes';
import { parseDate } from '@/shared/utils';

import {
  getOverdueDayCount,
  isJobAwaitingWork,
  isJobOpen,
  isJobUnassigned,
} from './jobState';

export type JobPeriod =
  { kind: 'today' | 'tomorrow' | 'thisWeek' } | { kind: 'date'; date: Date };

export type JobListParams = RootStackParamList['JobList'];
export type JobFilter = Extract<JobListParams, { filter: string }>['filter'];

/** Weeks run from Monday to Sunday in every locale. */
function filterJobsByWeek(jobs: readonly Job[], now: Date): Job[] {
  const start = startOfISOWeek(now);
  const end = addWeeks(start, 1);
  return jobs.filter(job => {
    const value = job.agreedTime ?? (job.season && job.deadline);
    const date = value && parseDate(value);
    return date && date >= start && date < end;
  });
}

function filterJobsByDay(jobs: readonly Job[], day: Date): Job[] {
  return jobs.filter(
    job => job.agreedTime && isSameDay(parseDate(job.agreedTime), day),
  );
}

/** Uses the device's time zone. */
export function filterJobsByPeriod(
  jobs: readonly Job[],
  period: JobPeriod,
  now: Date,
): Job[] {
  switch (period.kind) {
    case 'today':
      return filterJobsByDay(jobs, now);
    case 'tomorrow':
      return filterJobsByDay(jobs, addDays(now, 1));
    case 'thisWeek':
      return filterJobsByWeek(jobs, now);
    case 'date':
      return filterJobsByDay(jobs, period.date);
  }
}

const FILTER_PREDICATES: Record<JobFilter, (job: Job, now: Date) => boolean> = {
  open: isJobOpen,
  overdue: (job, now) => getOverdueDayCount(job, now) > 0,
  noTime: job => isJobAwaitingWork(job) && job.agreedTime === null,
  unassigned: isJobUnassigned,
  conflict: job => job.conflict === true,
};

export function filterJobs(
  jobs: readonly Job[],
  params: JobListParams,
  now: Date,
): Job[] {
  if ('filter' in params) {
    return jobs.filter(job => FILTER_PREDICATES[params.filter](job, now));
  }
  return jobs
    .filter(isJobOpen)
    .filter(job =>
      'assigneeId' in params
        ? job.assigneeId === params.assigneeId
        : job.buildingId === params.buildingId,
    );
}
