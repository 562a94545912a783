import type { JobVisit } from '@/features/visits';
import type { Building, Job } from '@/services/api/types';
import { toDateString } from '@/shared/utils';

import { getDaySection, type JobSection } from './jobSections';
import {
  createOverduePredicate,
  isJobAwaitingWork,
  isJobOpen,
  sortJobs,
} from './jobState';

export function isVisitClosed(visit: JobVisit | undefined): boolean {
  return visit !== undefined && visit.state !== 'open';
}

/** Returns null when the sync state of a closed visit replaces the status. */
export function getDisplayedStatus(
  job: Job,
  visit: JobVisit | undefined,
): Job['status'] | null {
  if (!visit || !isJobAwaitingWork(job)) {
    return job.status;
  }
  return visit.state === 'open' ? 'inProgress' : null;
}

/**
 * Returns the user's open jobs, and every job whose visit is still on the phone
 * although the job was reassigned or cancelled. Uploads lists the visits of
 * archived buildings.
 */
export function selectMyJobs(
  visibleJobs: readonly Job[],
  visits: ReadonlyMap<string, JobVisit>,
  buildings: ReadonlyMap<string, Building>,
  userId: string,
): Job[] {
  const myJobs = new Map<string, Job>();
  for (const { state, job } of visits.values()) {
    if (state !== 'sent' && !buildings.get(job.buildingId)?.archived) {
      myJobs.set(job.id, job);
    }
  }
  for (const job of visibleJobs) {
    if (myJobs.has(job.id) || (job.assigneeId === userId && isJobOpen(job))) {
      myJobs.set(job.id, job);
    }
  }
  return sortJobs([...myJobs.values()]);
}

export function getMyJobSection(
  job: Job,
  visit: JobVisit | undefined,
  now: Date,
): JobSection {
  if (!isVisitClosed(visit) && createOverduePredicate(now)(job)) {
    return { kind: 'overdue' };
  }
  const section = getDaySection(job);
  const isWorkDone = job.status === 'submitted' || isVisitClosed(visit);
  return isWorkDone &&
    section.kind === 'day' &&
    section.date < toDateString(now)
    ? { kind: 'submitted' }
    : section;
}
