import { useMemo } from 'react';

import { countOpenJobsByBuilding } from '../utils/jobState';
import { useVisibleJobs } from './useVisibleJobs';

/** Keyed by building ID. A building with no open job has no entry. */
export function useOpenJobCounts(): ReadonlyMap<string, number> {
  const jobs = useVisibleJobs();
  return useMemo(() => countOpenJobsByBuilding(jobs), [jobs]);
}
