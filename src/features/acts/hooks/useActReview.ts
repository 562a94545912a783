import { useMemo } from 'react';

import { hasStatus } from '@/services/api/ApiError';
import { fetchVisit } from '@/services/api/endpoints/visits.api';
import { useCollection, useRemoteData } from '@/services/workspace/hooks';

import { type ActListing, findActByVisitId } from '../utils/actListings';

/** The cache supplies a recent act, and the API an older one and every visit. */
export function useActReview(visitId: string) {
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  const visitQuery = useRemoteData(['visit', visitId], api =>
    fetchVisit(api, visitId),
  );
  const cachedAct = useMemo(
    () => findActByVisitId(jobs, buildings, visitId),
    [jobs, buildings, visitId],
  );
  // React Query renders again only for the properties that were read.
  const { data: visit, error } = visitQuery;
  const isGone = hasStatus(error, 403, 404, 422);
  const act: ActListing | undefined = isGone
    ? undefined
    : (cachedAct ?? visit?.act);

  return { act, isGone, visitQuery };
}
