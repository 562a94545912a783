import { getRetryDelayMs } from '@/services/runtime/backoff';

it.each([
  [1, 30],
  [2, 120],
  [3, 600],
  [4, 1800],
  [50, 1800],
])('after %i failed attempts waits %i seconds', (attemptCount, seconds) => {
  expect(getRetryDelayMs(attemptCount)).toBe(seconds * 1000);
});
