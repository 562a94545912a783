import { useMemo, useState } from 'react';

import type { Job } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { filterBySearch } from '@/shared/utils';

/** Searches by number, title, building, address and assignee. */
export function useJobSearch(jobs: readonly Job[]) {
  const buildings = useCollection('buildings');
  const users = useCollection('users');
  const [query, setQuery] = useState('');
  const matchingJobs = useMemo(
    () =>
      filterBySearch(jobs, query, job => [
        String(job.number),
        job.title,
        buildings.get(job.buildingId)?.name,
        buildings.get(job.buildingId)?.address,
        job.assigneeId && users.get(job.assigneeId)?.fullName,
      ]),
    [jobs, query, buildings, users],
  );
  return { query, setQuery, matchingJobs };
}
