import type { WorkTotals } from '@/services/api/endpoints/reports.api';

const SECONDS_PER_HOUR = 3600;
const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

/** Rounds down, so that 100 means that no job was late. Null without done jobs. */
export function getOnTimePercent(totals: WorkTotals): number | null {
  return totals.doneJobCount > 0
    ? Math.floor((100 * totals.onTimeJobCount) / totals.doneJobCount)
    : null;
}

/** Returns a decimal string. */
export function toHours(seconds: number): string {
  return (seconds / SECONDS_PER_HOUR).toFixed(1);
}

/** Returns a decimal string, which is never zero. */
export function toMegabytes(byteCount: number): string {
  return Math.max(MIN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE).toFixed(1);
}
