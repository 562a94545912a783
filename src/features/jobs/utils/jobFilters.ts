import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Job } from '@/services/api/types';
import type { RootStackParamList } from '@/shared/navigation/routes';
import { parseDate } from '@/shared/utils';

import {
  createOverduePredicate,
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
  const startMs = start.getTime();
  const endMs = addWeeks(start, 1).getTime();
  return jobs.filter(job => {
    const value = job.agreedTime ?? (job.season && job.deadline);
    const timeMs = value && parseDate(value).getTime();
    return timeMs && timeMs >= startMs && timeMs < endMs;
  });
}

export function filterJobsByDay(jobs: readonly Job[], day: Date): Job[] {
  const startMs = startOfDay(day).getTime();
  const endMs = startOfDay(addDays(day, 1)).getTime();
  return jobs.filter(({ agreedTime }) => {
    const timeMs = agreedTime && Date.parse(agreedTime);
    return timeMs && timeMs >= startMs && timeMs < endMs;
  });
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

function createPredicate(filter: JobFilter, now: Date): (job: Job) => boolean {
  switch (filter) {
    case 'open':
      return isJobOpen;
    case 'overdue':
      return createOverduePredicate(now);
    case 'noTime':
      return job => job.agreedTime === null && isJobAwaitingWork(job);
    case 'unassigned':
      return isJobUnassigned;
    case 'conflict':
      return job => job.conflict === true;
  }
}

export function filterJobs(
  jobs: readonly Job[],
  params: JobListParams,
  now: Date,
): Job[] {
  if ('filter' in params) {
    return jobs.filter(createPredicate(params.filter, now));
  }
  return jobs
    .filter(isJobOpen)
    .filter(job =>
      'assigneeId' in params
        ? job.assigneeId === params.assigneeId
        : job.buildingId === params.buildingId,
    );
}
