const INITIAL_RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** `attemptCount` is the number of failed attempts so far, at least 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}
