import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Building, Job } from '@/services/api/types';
import { parseDate, toDateString } from '@/shared/utils';

export function isJobOpen(job: Job): boolean {
  return job.status !== 'approved' && job.status !== 'cancelled';
}

/** False for a submitted job, which is open but waits only for approval. */
export function isJobAwaitingWork(job: Job): boolean {
  return isJobOpen(job) && job.status !== 'submitted';
}

export function isJobUnassigned(job: Job): boolean {
  return isJobAwaitingWork(job) && job.assigneeId === null;
}

/** The predicate parses no deadline and does no calendar arithmetic, because it runs for every cached job. */
export function createOverduePredicate(now: Date): (job: Job) => boolean {
  const dayStartMs = startOfDay(now).getTime();
  const today = toDateString(now);
  return job =>
    isJobAwaitingWork(job) &&
    ((job.deadline !== null && job.deadline < today) ||
      (job.agreedTime !== null && Date.parse(job.agreedTime) < dayStartMs));
}

/** Counts calendar days since the agreed time or the deadline, whichever is earlier. */
export function getOverdueDayCount(job: Job, now: Date): number {
  if (!isJobAwaitingWork(job)) {
    return 0;
  }
  const dayCounts = [job.agreedTime, job.deadline].map(date =>
    date ? differenceInCalendarDays(now, parseDate(date)) : 0,
  );
  return Math.max(0, ...dayCounts);
}

/** Keeps a job whose building has not arrived yet. */
export function excludeJobsOfArchivedBuildings(
  jobs: Iterable<Job>,
  buildings: ReadonlyMap<string, Building>,
): Job[] {
  return [...jobs].filter(job => !buildings.get(job.buildingId)?.archived);
}

/** Sorts by agreed time. Jobs without one follow, by deadline and then number. */
export function sortJobs(jobs: readonly Job[]): Job[] {
  const getTimeMs = (date: string | null): number =>
    date ? Date.parse(date) : Number.MAX_SAFE_INTEGER;
  return jobs
    .map(job => ({
      job,
      agreedTimeMs: getTimeMs(job.agreedTime),
      deadlineMs: getTimeMs(job.deadline),
    }))
    .sort(
      (first, second) =>
        first.agreedTimeMs - second.agreedTimeMs ||
        first.deadlineMs - second.deadlineMs ||
        first.job.number - second.job.number,
    )
    .map(({ job }) => job);
}

/** Drafts, such as new client requests, await planning. Each group keeps its order. */
export function moveDraftsFirst(jobs: readonly Job[]): Job[] {
  return [
    ...jobs.filter(job => job.status === 'draft'),
    ...jobs.filter(job => job.status !== 'draft'),
  ];
}

export function countOpenJobsByBuilding(
  jobs: readonly Job[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { buildingId } of jobs.filter(isJobOpen)) {
    counts.set(buildingId, (counts.get(buildingId) ?? 0) + 1);
  }
  return counts;
}

/** Returns the reason of the latest rejection, while the job awaits its rework. */
export function getRejectionReason(job: Job): string | null {
  const rejectedActs = job.acts.filter(act => act.status === 'rejected');
  return isJobAwaitingWork(job)
    ? (rejectedActs.at(-1)?.rejectReason ?? null)
    : null;
}
