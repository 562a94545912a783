import type { Job, Quote } from '@/services/api/types';

export interface JobQuote {
  job: Job;
  quote: Quote;
}

export interface QuoteLists {
  /** Oldest first. */
  waiting: JobQuote[];
  /** Latest decision first. */
  decided: JobQuote[];
}

function getTimeMs({ quote }: JobQuote): number {
  return Date.parse(quote.decidedAt ?? quote.createdAt);
}

export function groupQuotes(jobs: readonly Job[]): QuoteLists {
  const items = jobs
    .flatMap(job => job.quotes.map(quote => ({ job, quote })))
    .sort((first, second) => getTimeMs(first) - getTimeMs(second));
  return {
    waiting: items.filter(({ quote }) => quote.status === 'pending'),
    decided: items.filter(({ quote }) => quote.status !== 'pending').reverse(),
  };
}
