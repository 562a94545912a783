import { useMemo } from 'react';

import { useCollection, useOutboxItems } from '@/services/workspace/hooks';

import { buildJobVisits, type JobVisit } from '../utils/jobVisits';
import { useFocusedDrafts } from './useDraft';

/** Returns this phone's visits by job ID. Call it inside a screen. */
export function useJobVisits(): ReadonlyMap<string, JobVisit> {
  const drafts = useFocusedDrafts();
  const items = useOutboxItems();
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  return useMemo(
    () => buildJobVisits({ drafts, items, jobs, buildings }),
    [drafts, items, jobs, buildings],
  );
}
