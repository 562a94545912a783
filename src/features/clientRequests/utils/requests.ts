import { getRequestStage, isJobOpen, type RequestStage } from '@/features/jobs';
import type { Job } from '@/services/api/types';

const STAGES: RequestStage[] = [
  'received',
  'quoted',
  'planned',
  'inProgress',
  'done',
];

export interface RequestStep {
  stage: RequestStage;
  state: 'complete' | 'current' | 'upcoming';
}

/** Lists the quote step only for a request that has a pending or approved quote. */
export function getRequestSteps(job: Job): RequestStep[] {
  const currentStage = getRequestStage(job.status);
  const hasQuote = job.quotes.some(quote => quote.status !== 'rejected');
  const stages: RequestStage[] =
    currentStage === 'cancelled'
      ? ['received', 'cancelled']
      : STAGES.filter(stage => hasQuote || stage !== 'quoted');
  const currentIndex = stages.indexOf(currentStage);
  return stages.map((stage, index) => {
    if (index === currentIndex) {
      return { stage, state: 'current' };
    }
    return { stage, state: index < currentIndex ? 'complete' : 'upcoming' };
  });
}

/** Open requests come first, and the newest first within each group. */
export function selectRequests(jobs: readonly Job[]): Job[] {
  return jobs
    .filter(job => job.type === 'request')
    .sort(
      (first, second) =>
        Number(isJobOpen(second)) - Number(isJobOpen(first)) ||
        second.number - first.number,
    );
}
