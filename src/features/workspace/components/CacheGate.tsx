import type { ReactNode } from 'react';

import { useSyncStatus, useWorkspace } from '@/services/workspace/hooks';

import { LoadingPlaceholder } from './LoadingPlaceholder';

/** Replaces `children` with a skeleton or an error until the first download ends. */
export function CacheGate({ children }: { children: ReactNode }) {
  const workspace = useWorkspace();
  const { hasData, error } = useSyncStatus();
  return hasData ? (
    children
  ) : (
    <LoadingPlaceholder error={error} onRetry={() => workspace.refresh()} />
  );
}
