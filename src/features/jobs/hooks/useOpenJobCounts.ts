import { memoizeSelector } from '@/shared/utils';

import { countOpenJobsByBuilding } from '../utils/jobState';
import { useVisibleJobs } from './useVisibleJobs';

const selectOpenJobCounts = memoizeSelector(countOpenJobsByBuilding);

/** Keyed by building ID. A building with no open job has no entry. */
export function useOpenJobCounts(): ReadonlyMap<string, number> {
  return selectOpenJobCounts(useVisibleJobs());
}
