import { useMemo } from 'react';

import { useVisibleJobs } from '@/features/jobs';

import { groupQuotes, type QuoteLists } from '../utils/quoteLists';

export function useQuoteLists(): QuoteLists {
  const jobs = useVisibleJobs();
  return useMemo(() => groupQuotes(jobs), [jobs]);
}

export function useWaitingQuoteCount(): number {
  return useQuoteLists().waiting.length;
}
