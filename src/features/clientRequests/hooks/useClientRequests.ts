import { useMemo } from 'react';

import { useVisibleJobs } from '@/features/jobs';
import { useUnsentItems } from '@/features/workspace';

import { selectRequests } from '../utils/requests';

/** The requests about the client's buildings, and those still in the outbox. */
export function useClientRequests() {
  const jobs = useVisibleJobs();
  const requests = useMemo(() => selectRequests(jobs), [jobs]);
  const unsentItems = useUnsentItems('reportProblem');
  return { requests, unsentItems };
}
