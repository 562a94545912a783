import type { Building, Job } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { memoizeSelector } from '@/shared/utils';

import { excludeJobsOfArchivedBuildings } from '../utils/jobState';

const selectVisibleJobs = memoizeSelector(
  (jobs: ReadonlyMap<string, Job>, buildings: ReadonlyMap<string, Building>) =>
    excludeJobsOfArchivedBuildings(jobs.values(), buildings),
);

/**
 * The source of every job list, without jobs of archived buildings. It is
 * unsorted, because a list shows a small part of it.
 */
export function useVisibleJobs(): readonly Job[] {
  return selectVisibleJobs(useCollection('jobs'), useCollection('buildings'));
}
