import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompanyToday } from '@/features/workspace';
import { fetchScheduleWeek } from '@/services/api/endpoints/schedule.api';
import { limits } from '@/services/api/generated/limits';
import type { ScheduleRequest, Shift } from '@/services/api/types';
import {
  useCollection,
  useCompany,
  useRemoteData,
} from '@/services/workspace/hooks';
import { memoizeSelector } from '@/shared/utils';

import { addDaysToDate } from '../utils/localTime';
import {
  groupSchedulesByUser,
  type SchedulesByUser,
} from '../utils/userSchedule';

export function useUserName(): (userId: string) => string {
  const { t } = useTranslation();
  const users = useCollection('users');
  return useCallback(
    userId => users.get(userId)?.fullName ?? t('schedule.unknownPerson'),
    [users, t],
  );
}

const selectSchedules = memoizeSelector(
  (
    shifts: ReadonlyMap<string, Shift>,
    requests: ReadonlyMap<string, ScheduleRequest>,
    timeZone: string | undefined,
  ) => groupSchedulesByUser(shifts.values(), requests.values(), timeZone),
);

export function useCachedSchedules(): SchedulesByUser {
  const shifts = useCollection('shifts');
  const requests = useCollection('scheduleRequests');
  const timeZone = useCompany()?.timeZone;
  return selectSchedules(shifts, requests, timeZone);
}

/**
 * Returns schedules that cover the week. A week that starts before the sync
 * window is fetched, and `schedules` is undefined until it arrives.
 */
export function useWeekSchedules(
  weekStart: string,
  cachedSchedules: SchedulesByUser,
) {
  const timeZone = useCompany()?.timeZone;
  const isCached =
    weekStart > addDaysToDate(useCompanyToday(), -limits.syncWindowDays);
  const { data, error, refetch } = useRemoteData(
    ['scheduleWeek', weekStart],
    api => fetchScheduleWeek(api, weekStart),
    { enabled: !isCached },
  );
  const fetchedSchedules = useMemo(
    () => data && groupSchedulesByUser(data.shifts, data.holidays, timeZone),
    [data, timeZone],
  );
  return {
    schedules: isCached ? cachedSchedules : fetchedSchedules,
    error,
    refetch,
  };
}
