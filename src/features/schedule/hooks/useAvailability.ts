import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/services/workspace/hooks';
import { useFormat } from '@/shared/hooks';
import { parseDate, toZonedTime } from '@/shared/utils';
import type { Tone } from '@/theme';

import { formatHours } from '../utils/scheduleFormat';
import { findHoliday, findShiftAt } from '../utils/userSchedule';
import { useCachedSchedules } from './useSchedules';

export interface Availability {
  label: string;
  tone: Tone;
}

/** Returns the users who are on shift or on holiday at `instant`, by ID. */
export function useAvailability(
  instant: string | null | undefined,
): ReadonlyMap<string, Availability> {
  const { t } = useTranslation();
  const format = useFormat();
  const schedules = useCachedSchedules();
  const timeZone = useCompany()?.timeZone;
  return useMemo(() => {
    const availability = new Map<string, Availability>();
    if (!instant) {
      return availability;
    }
    const time = parseDate(instant);
    const { date } = toZonedTime(time, timeZone);
    for (const [userId, schedule] of schedules) {
      const shift = findShiftAt(schedule, time);
      if (findHoliday(schedule, date, date)) {
        availability.set(userId, {
          tone: 'warning',
          label: t('schedule.availability.onHoliday'),
        });
      } else if (shift) {
        availability.set(userId, {
          tone: 'success',
          label: t('schedule.availability.onShift', {
            hours: formatHours(format, shift),
          }),
        });
      }
    }
    return availability;
  }, [instant, schedules, timeZone, format, t]);
}
