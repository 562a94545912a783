import { useMemo } from 'react';

import type { Job } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';

import { excludeJobsOfArchivedBuildings, sortJobs } from '../utils/jobState';

/** The source of every job list: sorted, without jobs of archived buildings. */
export function useVisibleJobs(): readonly Job[] {
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  return useMemo(
    () => sortJobs(excludeJobsOfArchivedBuildings(jobs.values(), buildings)),
    [jobs, buildings],
  );
}
