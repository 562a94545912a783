import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

import type { Plan } from '@/services/api/types';
import { parseDate, toDateString } from '@/shared/utils';

const ADD_UNITS = { week: addWeeks, month: addMonths, year: addYears };

type Recurrence = Pick<Plan, 'startDate' | 'intervalCount' | 'intervalUnit'>;

/**
 * Returns the first `count` dates on or after `today`. Each is counted from
 * `startDate`, as on the server, so that the 31st returns after a shorter month.
 */
export function listUpcomingDates(
  { startDate, intervalCount, intervalUnit }: Recurrence,
  today: string,
  count: number,
): string[] {
  const start = parseDate(startDate);
  const dates: string[] = [];
  for (let index = 0; dates.length < count; index += 1) {
    const date = toDateString(
      ADD_UNITS[intervalUnit](start, index * intervalCount),
    );
    if (date >= today) {
      dates.push(date);
    }
  }
  return dates;
}
