import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/features/workspace';
import type { Visit } from '@/services/api/types';
import { ErrorState, SkeletonList } from '@/shared/components';

/** Stands in for a visit that is loading or failed to load. */
export function VisitPlaceholder({ query }: { query: UseQueryResult<Visit> }) {
  return query.isError ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  ) : (
    <SkeletonList />
  );
}
