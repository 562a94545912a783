import { useMemo } from 'react';

import { useCollection, useOutboxItems } from '@/services/workspace/hooks';

import { type ActListing, listWaitingActs } from '../utils/actListings';
import { findQueuedDecision } from '../utils/decisions';

export function useWaitingActs(): ActListing[] {
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  return useMemo(() => listWaitingActs(jobs, buildings), [jobs, buildings]);
}

/** Counts the waiting acts that have no decision in the outbox. */
export function useUndecidedActCount(): number {
  const outboxItems = useOutboxItems();
  return useWaitingActs().filter(
    act => !findQueuedDecision(outboxItems, act.id),
  ).length;
}
