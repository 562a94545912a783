import { useMemo, useState } from 'react';

import { useSortedRecords } from '@/features/workspace';
import type { Building } from '@/services/api/types';
import { useClaims } from '@/services/workspace/hooks';
import { filterBySearch } from '@/shared/utils';

import { selectMyBuildings } from '../utils/buildingLists';

function useBuildingSearch(buildings: Building[]) {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      filterBySearch(buildings, query, ({ name, address }) => [name, address]),
    [buildings, query],
  );
  return { query, setQuery, matches, totalCount: buildings.length };
}

export type BuildingSearch = ReturnType<typeof useBuildingSearch>;

export function useCompanyBuildings() {
  const allBuildings = useSortedRecords('buildings');
  const [isArchived, setIsArchived] = useState(false);
  const buildings = useMemo(
    () => allBuildings.filter(building => building.archived === isArchived),
    [allBuildings, isArchived],
  );
  return { search: useBuildingSearch(buildings), isArchived, setIsArchived };
}

export function useMyBuildings(): BuildingSearch {
  const allBuildings = useSortedRecords('buildings');
  const { userId, role } = useClaims();
  const buildings = useMemo(
    () => selectMyBuildings(allBuildings, { userId, role }),
    [allBuildings, userId, role],
  );
  return useBuildingSearch(buildings);
}
