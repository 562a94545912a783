import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState } from 'react';

import { useCompanyToday } from '@/features/workspace';
import { useFormat } from '@/shared/hooks';

import { addDaysToDate, getWeekStart, listDates } from '../utils/localTime';
import { formatDateRange } from '../utils/scheduleFormat';

/** The displayed week. Until another is chosen, it follows the current date. */
export function useWeek() {
  const format = useFormat();
  const today = useCompanyToday();
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const start = chosenStart ?? getWeekStart(today);
  const end = addDaysToDate(start, daysInWeek - 1);
  const dates = useMemo(() => listDates(start, end), [start, end]);
  return {
    today,
    start,
    end,
    dates,
    label: formatDateRange(format, start, end),
    isCurrent: dates.includes(today),
    moveByWeeks: (weekCount: number) =>
      setChosenStart(addDaysToDate(start, weekCount * daysInWeek)),
    showCurrentWeek: () => setChosenStart(null),
  };
}

export type Week = ReturnType<typeof useWeek>;
