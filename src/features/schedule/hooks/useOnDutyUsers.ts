import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/services/workspace/hooks';
import { useNow } from '@/shared/hooks';

import { getFirstName, isActiveStaff } from '../utils/gridRows';
import {
  findShiftAt,
  getUserSchedule,
  type SchedulesByUser,
} from '../utils/userSchedule';

const MAX_NAME_COUNT = 3;

export function useOnDutyUsers(schedules: SchedulesByUser) {
  const { t } = useTranslation();
  const now = useNow();
  const users = useCollection('users');
  return useMemo(() => {
    const onDuty = [...users.values()].filter(
      user =>
        isActiveStaff(user) &&
        findShiftAt(getUserSchedule(schedules, user.id), now),
    );
    const names = onDuty
      .map(user => getFirstName(user.fullName))
      .sort()
      .slice(0, MAX_NAME_COUNT)
      .join(', ');
    const otherCount = onDuty.length - MAX_NAME_COUNT;
    const summary =
      otherCount > 0
        ? t('schedule.onDutyWithOthers', { names, count: otherCount })
        : t('schedule.onDuty', { names });
    return {
      ids: new Set(onDuty.map(user => user.id)),
      summary: names ? summary : t('schedule.nobodyOnDuty'),
    };
  }, [users, schedules, now, t]);
}
