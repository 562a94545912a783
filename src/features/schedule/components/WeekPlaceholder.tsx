import { getErrorMessage } from '@/features/workspace';
import { ErrorState, SkeletonList } from '@/shared/components';

import type { WeekSchedules } from '../hooks/useSchedules';

/** Replaces a week that has not been fetched yet. */
export function WeekPlaceholder({ error, refetch }: WeekSchedules) {
  return error ? (
    <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
  ) : (
    <SkeletonList />
  );
}
