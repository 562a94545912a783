import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueuedPill } from '@/features/workspace';
import { useCollection, useWorkspace } from '@/services/workspace/hooks';
import { Button, ListRow, Sheet } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { useUserName } from '../hooks/useSchedules';
import type { ScheduleScreenState } from '../hooks/useScheduleScreen';
import { ENTRY_APPEARANCE, getShiftAppearance } from '../utils/appearance';
import { formatDateRange, formatHours } from '../utils/scheduleFormat';
import {
  crossesMidnight,
  filterShiftsByDates,
  findHoliday,
  getUserSchedule,
} from '../utils/userSchedule';

/** Lists what one person has on one day. */
export function DaySheet({ screen }: { screen: ScheduleScreenState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const workspace = useWorkspace();
  const requests = useCollection('scheduleRequests');
  const pendingNavigationRef = useRef<(() => void) | null>(null);
  const { selectedCell, daySheet, isManager, weekSchedules } = screen;
  if (!selectedCell || !weekSchedules.schedules) {
    return null;
  }
  const { userId, date } = selectedCell;
  const schedule = getUserSchedule(weekSchedules.schedules, userId);
  const holiday = findHoliday(schedule, date, date);

  function closeAndNavigate(navigate: () => void): void {
    pendingNavigationRef.current = navigate;
    daySheet.close();
  }

  function handleClose(): void {
    daySheet.close();
    pendingNavigationRef.current?.();
    pendingNavigationRef.current = null;
  }

  function openShiftForm(shiftId?: string): void {
    closeAndNavigate(() =>
      navigation.navigate('ShiftForm', { userId, date, shiftId }),
    );
  }

  function openRequest(requestId: string): void {
    closeAndNavigate(() =>
      navigation.navigate('ScheduleRequest', { requestId }),
    );
  }

  return (
    <Sheet
      isOpen={daySheet.isOpen}
      onClose={handleClose}
      title={getUserName(userId)}
      subtitle={format.formatDateHeading(date)}
    >
      <View>
        {holiday && (
          <ListRow
            {...ENTRY_APPEARANCE.holiday}
            title={t('schedule.kinds.holiday')}
            subtitle={formatDateRange(format, holiday.from, holiday.to)}
            onPress={
              requests.has(holiday.id) &&
              (isManager || userId === workspace.userId)
                ? () => openRequest(holiday.id)
                : undefined
            }
          />
        )}
        {filterShiftsByDates(schedule, date, date).map(shift => (
          <ListRow
            key={shift.id}
            {...getShiftAppearance(shift)}
            title={formatHours(format, shift)}
            subtitle={
              crossesMidnight(shift)
                ? t(
                    shift.date === date
                      ? 'schedule.shift.endsNextDay'
                      : 'schedule.shift.startedDayBefore',
                  )
                : format.formatDuration(shift.start, shift.end)
            }
            trailing={<QueuedPill recordId={shift.id} />}
            onPress={isManager ? () => openShiftForm(shift.id) : undefined}
          />
        ))}
      </View>
      {isManager && !holiday && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('schedule.shift.add')}
          onPress={() => openShiftForm()}
        />
      )}
      {userId === workspace.userId && !holiday && (
        <Button
          variant="secondary"
          icon={ENTRY_APPEARANCE.holiday.icon}
          label={t('schedule.requests.askHoliday')}
          onPress={() =>
            closeAndNavigate(() =>
              navigation.navigate('ScheduleRequestForm', { date }),
            )
          }
        />
      )}
    </Sheet>
  );
}
