/** Lets every pending promise and response stream settle. */
export async function flushTasks() {
  for (let index = 0; index < 30; index += 1) {
    await new Promise(resolve => setImmediate(resolve));
  }
}

export function createManualClock() {
  const timers = new Set<{ dueMs: number; callback(): void }>();
  let elapsedMs = 0;
  const clock = {
    /** The wall clock at zero elapsed time. Changing it fires no timer. */
    startMs: Date.parse('2027-03-10T08:00:00Z'),
    getNow: () => new Date(clock.startMs + elapsedMs),
    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs: number) {
      await flushTasks();
      elapsedMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueMs <= elapsedMs && timers.delete(timer)) {
          timer.callback();
        }
      }
      await flushTasks();
    },
  };
  return clock;
}
