import { ApiError } from '../api/ApiError';

/** Returns a rejection handler for best-effort work that no caller awaits. */
export function logFailure(operationName: string): (error: unknown) => void {
  return error => {
    // Working without a connection is normal, and the banner already shows it.
    if (!(error instanceof ApiError && error.isConnectionFailure)) {
      console.warn(`${operationName} failed`, error);
    }
  };
}
