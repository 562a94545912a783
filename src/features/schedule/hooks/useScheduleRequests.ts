import { useMemo } from 'react';

import { useIsManager } from '@/features/workspace';
import type { ScheduleRequest } from '@/services/api/types';
import { useCollection, useWorkspace } from '@/services/workspace/hooks';

export function isPending(request: ScheduleRequest): boolean {
  return request.status === 'pending';
}

/** Pending requests come first, soonest first. Decided ones follow, latest first. */
function compareRequests(
  first: ScheduleRequest,
  second: ScheduleRequest,
): number {
  const dateOrder = Date.parse(first.from) - Date.parse(second.from);
  return (
    Number(isPending(second)) - Number(isPending(first)) ||
    (isPending(first) ? dateOrder : -dateOrder)
  );
}

/** Returns everyone's requests for a manager, and otherwise the user's own. */
export function useScheduleRequests(): ScheduleRequest[] {
  const requests = useCollection('scheduleRequests');
  const { userId } = useWorkspace();
  const isManager = useIsManager();
  return useMemo(
    () =>
      [...requests.values()]
        .filter(request => isManager || request.userId === userId)
        .sort(compareRequests),
    [requests, isManager, userId],
  );
}

/** Counts the requests that wait for this user's decision. */
export function usePendingRequestCount(): number {
  const requests = useScheduleRequests();
  return useIsManager() ? requests.filter(isPending).length : 0;
}
