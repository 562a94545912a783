import { ApiError } from '@/services/api/ApiError';
import { ErrorState, SkeletonList } from '@/shared/components';

import { getErrorMessage } from '../utils/errorMessages';

interface LoadingPlaceholderProps {
  /** Null while the request is pending. */
  error: unknown;
  onRetry(): unknown;
}

/** Replaces content that has not loaded with a skeleton, or with its error. */
export function LoadingPlaceholder({
  error,
  onRetry,
}: LoadingPlaceholderProps) {
  return error ? (
    <ErrorState
      message={getErrorMessage(error)}
      isOffline={error instanceof ApiError && error.code === 'network'}
      onRetry={onRetry}
    />
  ) : (
    <SkeletonList />
  );
}
