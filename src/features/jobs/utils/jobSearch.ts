import type { Building, Job } from '@/services/api/types';
import { filterBySearch } from '@/shared/utils';

export interface JobSearchCriteria {
  text: string;
  assigneeId: string | undefined;
}

/** Matches and sorts as `GET /jobs` does: the exact number, then newest first. */
export function searchCachedJobs(
  jobs: Iterable<Job>,
  buildings: ReadonlyMap<string, Building>,
  { text, assigneeId }: JobSearchCriteria,
): Job[] {
  const assigneeJobs = [...jobs].filter(
    job => !assigneeId || job.assigneeId === assigneeId,
  );
  const getRank = (job: Job): number =>
    String(job.number) === text ? Number.MAX_SAFE_INTEGER : job.number;
  return filterBySearch(assigneeJobs, text, job => [
    String(job.number),
    job.title,
    buildings.get(job.buildingId)?.name,
    buildings.get(job.buildingId)?.address,
  ]).sort((first, second) => getRank(second) - getRank(first));
}
