import { useMemo } from 'react';

import { useVisibleJobs } from '@/features/jobs';

import { groupQuotes, type QuoteLists } from '../utils/quoteLists';

export function useQuoteLists(): QuoteLists {
  const jobs = useVisibleJobs();
  return useMemo(() => groupQuotes(jobs), [jobs]);
}

/** A job has at most one pending quote. */
export function useWaitingQuoteCount(): number {
  const jobs = useVisibleJobs();
  return useMemo(
    () =>
      jobs.filter(job => job.quotes.some(quote => quote.status === 'pending'))
        .length,
    [jobs],
  );
}
