import type { Building, Role } from '@/services/api/types';

interface Viewer {
  userId: string;
  role: Role;
}

/** A property manager receives only linked buildings, and none of their ID lists. */
function isLinked(building: Building, { userId, role }: Viewer): boolean {
  return (
    role === 'propertyManager' ||
    [building.managerUserIds, building.technicianUserIds].some(userIds =>
      userIds?.includes(userId),
    )
  );
}

/** A property manager has no other list, so theirs ends with the archived ones. */
export function selectMyBuildings(
  buildings: readonly Building[],
  viewer: Viewer,
): Building[] {
  const linkedBuildings = buildings.filter(building =>
    isLinked(building, viewer),
  );
  return [
    ...linkedBuildings.filter(building => !building.archived),
    ...linkedBuildings.filter(
      building => building.archived && viewer.role === 'propertyManager',
    ),
  ];
}
