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

export function selectMyBuildings(
  buildings: Building[],
  viewer: Viewer,
): Building[] {
  return buildings.filter(
    building => !building.archived && isLinked(building, viewer),
  );
}
