import { useTranslation } from 'react-i18next';

import {
  DateTimeField,
  LoadingPlaceholder,
  StackScreen,
  useQueuedChanges,
} from '@/features/workspace';
import { Button, RecordGoneState, SelectField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { HoursFields } from '../components/HoursFields';
import { useCachedSchedules, useWeekSchedules } from '../hooks/useSchedules';
import { type ShiftFormOptions, useShiftForm } from '../hooks/useShiftForm';
import { getWeekStart } from '../utils/localTime';
import { findShiftById } from '../utils/userSchedule';

function ShiftForm({
  title,
  ...options
}: ShiftFormOptions & { title: string }) {
  const { t } = useTranslation();
  const { control, staffOptions, hours, save, deleteShift, isBusy, error } =
    useShiftForm(options);
  const { shift } = options;
  return (
    <StackScreen
      title={title}
      action={
        shift && {
          icon: 'trash-can-outline',
          label: t('schedule.shift.delete'),
          onPress: () => deleteShift(shift),
        }
      }
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <SelectField
        control={control}
        name="userId"
        label={t('schedule.shift.person')}
        options={staffOptions}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('schedule.shift.date')}
      />
      <HoursFields control={control} hours={hours} />
    </StackScreen>
  );
}

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation();
  const { shiftId, userId = '', date } = route.params;
  const week = useWeekSchedules(getWeekStart(date), useCachedSchedules());
  const { schedules } = week;
  const storedShift =
    schedules && shiftId ? findShiftById(schedules, shiftId) : undefined;
  const queuedChanges = useQueuedChanges(shiftId);
  const shift = storedShift && { ...storedShift, ...queuedChanges };
  const title = t(
    shiftId ? 'schedule.shift.editTitle' : 'schedule.shift.newTitle',
  );
  if (!schedules || (shiftId && !shift)) {
    return (
      <StackScreen title={title}>
        {schedules ? (
          <RecordGoneState />
        ) : (
          <LoadingPlaceholder
            error={week.error}
            onRetry={() => week.refetch()}
          />
        )}
      </StackScreen>
    );
  }
  return (
    <ShiftForm
      title={title}
      schedules={schedules}
      shift={shift}
      userId={userId}
      date={date}
    />
  );
}
