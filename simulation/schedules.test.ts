import fc from 'fast-check';
import { API_URLS } from './support/api';
import { formatCounters, getCount } from './support/counters';
import { scheduleArbitrary } from './support/schedule';
import { Simulation } from './support/Simulation';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 20);
const SHRINK_TIME_LIMIT_MS = 60_000;
const TIMEOUT_PER_SCHEDULE_MS = 120_000;

/** Takes seeds from the shared `seeds`. A failure empties it, to stop the other runners. */
async function runSeeds(apiUrl: string, seeds: number[]) {
  const property = fc.asyncProperty(scheduleArbitrary, schedule =>
    Simulation.runSchedule(apiUrl, schedule),
  );
  try {
    while (seeds.length > 0) {
      await fc.assert(property, {
        seed: seeds.shift(),
        numRuns: 1,
        unbiased: true,
        includeErrorInReport: true,
        skipAllAfterTimeLimit: SHRINK_TIME_LIMIT_MS,
      });
    }
  } finally {
    seeds.length = 0;
  }
}

it(
  `keeps every visit and cache intact in ${SCHEDULE_COUNT} fault schedules`,
  async () => {
    const seeds = Array.from(
      { length: SCHEDULE_COUNT },
      (_, index) => FIRST_SEED + index,
    );

    // With two runners for each API process, one works while the other waits.
    const results = await Promise.allSettled(
      [...API_URLS, ...API_URLS].map(apiUrl => runSeeds(apiUrl, seeds)),
    );

    process.stdout.write(formatCounters());
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    expect(getCount('schedules')).toBe(SCHEDULE_COUNT);
    expect(getCount('server errors')).toBe(0);
  },
  (SCHEDULE_COUNT + 1) * TIMEOUT_PER_SCHEDULE_MS,
);
