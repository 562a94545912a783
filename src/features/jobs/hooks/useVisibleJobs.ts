import { useMemo } from 'react';

import type { Job } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';

import { excludeJobsOfArchivedBuildings } from '../utils/jobState';

/**
 * The source of every job list, without jobs of archived buildings. It is
 * unsorted, because a list shows a small part of it.
 */
export function useVisibleJobs(): readonly Job[] {
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  return useMemo(
    () => excludeJobsOfArchivedBuildings(jobs.values(), buildings),
    [jobs, buildings],
  );
}
