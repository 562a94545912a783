import { useMemo } from 'react';

import { useSortedRecords } from '@/features/workspace';
import type { SelectOption } from '@/shared/components';

/** Active buildings. The current one stays listed when archived. */
export function useBuildingOptions(currentBuildingId?: string): SelectOption[] {
  const buildings = useSortedRecords('buildings');
  return useMemo(
    () =>
      buildings
        .filter(({ id, archived }) => !archived || id === currentBuildingId)
        .map(building => ({
          value: building.id,
          label: building.name,
          description: building.address,
          icon: 'office-building-outline',
        })),
    [buildings, currentBuildingId],
  );
}
