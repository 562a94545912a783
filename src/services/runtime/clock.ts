export type CancelTimer = () => void;

export interface Clock {
  getNow(): Date;
  /** Timers measure elapsed time, so a wrong wall clock does not affect them. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** Resolves to `undefined` after `timeoutMs`, without cancelling `promise`. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(undefined), timeoutMs);
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
