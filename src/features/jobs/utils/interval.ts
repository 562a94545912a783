import { i18n } from '@/i18n';
import type { Plan } from '@/services/api/types';

/** "Monthly", or "Every 3 months". */
export function formatInterval(
  count: number,
  unit: Plan['intervalUnit'],
): string {
  // Not a plural form, because some languages use the singular for 21 too.
  return count === 1
    ? i18n.t(`jobs.singleIntervals.${unit}`)
    : i18n.t(`jobs.intervals.${unit}`, { count });
}
