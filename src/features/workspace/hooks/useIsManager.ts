import { useClaims } from '@/services/workspace/hooks';

import { MANAGER_ROLES } from '../constants/roles';

/** True for a manager, and for an admin, who has a manager's rights. */
export function useIsManager(): boolean {
  return MANAGER_ROLES.includes(useClaims().role);
}
