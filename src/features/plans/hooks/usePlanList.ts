import { useMemo, useState } from 'react';

import { useSortedRecords, useUnsentItems } from '@/features/workspace';
import type { Schemas } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { filterBySearch } from '@/shared/utils';

/** Lists the plans of `buildingId`, or all of them, in the order of their buildings. */
export function usePlanList(buildingId: string | undefined) {
  const allPlans = useCollection('plans');
  const buildings = useCollection('buildings');
  const sortedBuildings = useSortedRecords('buildings');
  const users = useCollection('users');
  const [query, setQuery] = useState('');
  const unsentItems = useUnsentItems('createPlans').filter(
    ({ request }) =>
      !buildingId ||
      (request.body as Schemas['PlansCreate']).buildingIds.includes(buildingId),
  );

  const plans = useMemo(() => {
    const indexes = new Map(
      sortedBuildings.map(({ id }, index) => [id, index]),
    );
    return [...allPlans.values()]
      .filter(plan => !buildingId || plan.buildingId === buildingId)
      .sort(
        (first, second) =>
          (indexes.get(first.buildingId) ?? 0) -
            (indexes.get(second.buildingId) ?? 0) ||
          first.title.localeCompare(second.title),
      );
  }, [allPlans, sortedBuildings, buildingId]);

  const matchingPlans = useMemo(
    () =>
      filterBySearch(plans, query, plan => [
        plan.title,
        buildings.get(plan.buildingId)?.name,
        buildings.get(plan.buildingId)?.address,
        plan.assigneeId && users.get(plan.assigneeId)?.fullName,
      ]),
    [plans, query, buildings, users],
  );

  return {
    hasPlans: plans.length + unsentItems.length > 0,
    matchingPlans,
    unsentItems,
    query,
    setQuery,
  };
}
