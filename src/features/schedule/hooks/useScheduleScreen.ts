import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useIsManager } from '@/features/workspace';
import type { ScheduleRequest } from '@/services/api/types';
import { useCollection, useCurrentUser } from '@/services/workspace/hooks';
import { useDisclosure } from '@/shared/hooks';
import { filterBySearch } from '@/shared/utils';

import { buildGridRows, type GridRow, isActiveStaff } from '../utils/gridRows';
import { filterShiftsByDates, getUserSchedule } from '../utils/userSchedule';
import { useCopyWeek } from './useCopyWeek';
import { useOnDutyUsers } from './useOnDutyUsers';
import { useRequestActions } from './useRequestActions';
import { isPending, useScheduleRequests } from './useScheduleRequests';
import { useWeekSchedules } from './useSchedules';
import { useWeek } from './useWeek';

/** A longer grid gets a search field, and a link to the requests that lie below it. */
const MAX_SHORT_GRID_USER_COUNT = 10;

export type ScheduleItem =
  | GridRow
  | { type: 'emptyWeek' | 'gridEnd'; id: string }
  | { type: 'request'; id: string; request: ScheduleRequest };

export interface CellSelection {
  userId: string;
  date: string;
}

export function useScheduleScreen() {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const viewer = useCurrentUser();
  const users = useCollection('users');
  const departments = useCollection('departments');
  const requests = useScheduleRequests();
  const requestActions = useRequestActions();
  const week = useWeek();
  const weekSchedules = useWeekSchedules(week.start, requestActions.schedules);
  const { schedules } = weekSchedules;
  const [query, setQuery] = useState('');
  const [selectedCell, setSelectedCell] = useState<CellSelection>();
  const daySheet = useDisclosure();
  const openDaySheet = daySheet.open;

  const { staff, hasShifts } = useMemo(() => {
    const usersWithShifts = new Set(
      [...users.values()].filter(
        user =>
          schedules &&
          filterShiftsByDates(
            getUserSchedule(schedules, user.id),
            week.start,
            week.end,
          ).length > 0,
      ),
    );
    return {
      staff: [...users.values()].filter(
        user => isActiveStaff(user) || usersWithShifts.has(user),
      ),
      hasShifts: usersWithShifts.size > 0,
    };
  }, [users, schedules, week.start, week.end]);

  const items = useMemo((): ScheduleItem[] => {
    const matches = filterBySearch(staff, query, user => [
      user.fullName,
      departments.get(user.departmentId ?? '')?.name,
    ]);
    if (!schedules || matches.length === 0) {
      return [];
    }
    return [
      ...(hasShifts ? [] : [{ type: 'emptyWeek', id: 'emptyWeek' } as const]),
      ...buildGridRows(matches, departments, isManager ? undefined : viewer),
      { type: 'gridEnd', id: 'gridEnd' },
      ...requests
        .filter(
          request =>
            isPending(request) || (!isManager && request.to >= week.today),
        )
        .map((request): ScheduleItem => ({
          type: 'request',
          id: request.id,
          request,
        })),
    ];
  }, [
    staff,
    hasShifts,
    query,
    departments,
    schedules,
    viewer,
    requests,
    isManager,
    week.today,
  ]);

  const selectCell = useCallback(
    (cell: CellSelection, isEmpty: boolean) => {
      if (!isEmpty) {
        setSelectedCell(cell);
        openDaySheet();
      } else if (isManager) {
        navigation.navigate('ShiftForm', cell);
      } else {
        navigation.navigate('ScheduleRequestForm', { date: cell.date });
      }
    },
    [isManager, navigation, openDaySheet],
  );

  return {
    isManager,
    week,
    weekSchedules,
    items,
    query,
    setQuery,
    isLongGrid: staff.length > MAX_SHORT_GRID_USER_COUNT || query !== '',
    hasRequests: requests.length > 0,
    pendingCount: requests.filter(isPending).length,
    onDuty: useOnDutyUsers(requestActions.schedules),
    weekCopy: useCopyWeek(week.start, week.label),
    requestActions,
    selectedCell,
    selectCell,
    daySheet,
  };
}

export type ScheduleScreenState = ReturnType<typeof useScheduleScreen>;
