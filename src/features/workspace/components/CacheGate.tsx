import type { ReactNode } from 'react';

import { useSyncStatus, useWorkspace } from '@/services/workspace/hooks';
import { ErrorState, SkeletonList } from '@/shared/components';

import { getErrorMessage } from '../utils/errorMessages';

/** Replaces `children` with a skeleton or an error until the first download ends. */
export function CacheGate({ children }: { children: ReactNode }) {
  const workspace = useWorkspace();
  const { hasData, error } = useSyncStatus();
  if (hasData) {
    return children;
  }
  return error ? (
    <ErrorState
      message={getErrorMessage(error)}
      onRetry={() => workspace.refresh()}
    />
  ) : (
    <SkeletonList />
  );
}
