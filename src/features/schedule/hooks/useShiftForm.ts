import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type RecordEdit,
  useRecordForm,
  useSortedRecords,
  useSubmit,
} from '@/features/workspace';
import {
  buildCreateShiftRequest,
  buildDeleteShiftRequest,
  buildUpdateShiftRequest,
} from '@/services/api/endpoints/schedule.api';
import type { Write } from '@/services/outbox/types';
import { useCollection } from '@/services/workspace/hooks';
import { type SelectOption, useConfirm } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';
import { fromTimeValue, joinDetails } from '@/shared/utils';

import {
  createShiftSchema,
  fromHourValues,
  type ShiftFormValues,
  toHourValues,
} from '../utils/forms';
import { isActiveStaff } from '../utils/gridRows';
import { formatHours } from '../utils/scheduleFormat';
import {
  getUserSchedule,
  type LocalShift,
  type SchedulesByUser,
  suggestHours,
} from '../utils/userSchedule';
import { useUserName } from './useSchedules';

export interface ShiftFormOptions {
  schedules: SchedulesByUser;
  /** Undefined for a new shift, which starts with `userId` and `date`. */
  shift: LocalShift | undefined;
  userId: string;
  date: string;
}

function useStaffOptions(currentUserId: string): SelectOption[] {
  const users = useSortedRecords('users');
  const departments = useCollection('departments');
  return useMemo(
    () =>
      users
        .filter(user => isActiveStaff(user) || user.id === currentUserId)
        .map(user => ({
          value: user.id,
          label: user.fullName,
          description: departments.get(user.departmentId ?? '')?.name,
          hasAvatar: true,
        })),
    [users, departments, currentUserId],
  );
}

export function useShiftForm({
  schedules,
  shift,
  userId,
  date,
}: ShiftFormOptions) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const getUserName = useUserName();
  const deletion = useSubmit();

  function describeShift(
    values: Pick<ShiftFormValues, 'userId' | 'date'>,
  ): string {
    return joinDetails(
      getUserName(values.userId),
      format.formatShortDate(values.date),
    );
  }

  function buildWrite({
    values,
    changes,
    version,
  }: RecordEdit<ShiftFormValues>): Write {
    const subject = describeShift(values);
    if (!shift) {
      return {
        request: buildCreateShiftRequest({
          ...values,
          ...fromHourValues(values),
        }),
        label: { action: 'createShift', subject },
      };
    }
    return {
      request: buildUpdateShiftRequest(shift.id, {
        ...changes,
        startTime: changes.startTime && fromTimeValue(changes.startTime),
        endTime: changes.endTime && fromTimeValue(changes.endTime),
        version,
      }),
      recordId: shift.id,
      label: { action: 'updateShift', subject },
    };
  }

  const { form, save, isBusy, error, allowLeaving } = useRecordForm({
    resolver: yupResolver(createShiftSchema(schedules, shift?.id)),
    values: {
      userId: shift?.userId ?? userId,
      date: shift?.date ?? date,
      ...toHourValues(
        shift ?? suggestHours(getUserSchedule(schedules, userId), date),
      ),
    },
    version: shift?.version,
    buildWrite,
    successMessage: t('schedule.shift.saved'),
  });

  // A collision is shown at the date, but also depends on the other fields.
  const [chosenUserId, startTime, endTime] = useWatch({
    control: form.control,
    name: ['userId', 'startTime', 'endTime'],
  });
  useEffect(() => {
    if (form.getFieldState('date').invalid) {
      form.trigger('date');
    }
  }, [form, chosenUserId, startTime, endTime]);

  async function deleteShift(target: LocalShift): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedule.shift.deleteTitle'),
      message: t('schedule.shift.deleteMessage', {
        name: getUserName(target.userId),
        date: format.formatLongDate(target.date),
        hours: formatHours(format, target),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const write: Write = {
      request: buildDeleteShiftRequest(target.id),
      recordId: target.id,
      label: { action: 'deleteShift', subject: describeShift(target) },
    };
    if (
      isConfirmed &&
      (await deletion.submit(write, t('schedule.shift.deleted')))
    ) {
      allowLeaving();
      goBack();
    }
  }

  return {
    control: form.control,
    staffOptions: useStaffOptions(userId),
    hours: fromHourValues({ startTime, endTime }),
    save,
    deleteShift,
    isBusy,
    error: error ?? deletion.error,
  };
}
