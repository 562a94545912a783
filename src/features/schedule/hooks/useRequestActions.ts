import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import {
  buildCancelHolidayRequest,
  buildDecideScheduleRequest,
  buildWithdrawScheduleRequest,
} from '@/services/api/endpoints/schedule.api';
import type { ScheduleRequest } from '@/services/api/types';
import type { WriteRequest } from '@/services/api/writeRequest';
import type { WriteLabel } from '@/services/outbox/types';
import { useConfirm } from '@/shared/components';
import { useDisclosure, useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import { formatDateRange } from '../utils/scheduleFormat';
import { useCachedSchedules, useUserName } from './useSchedules';

type ActionName = 'decline' | 'withdraw' | 'cancel';

const WRITES: Record<
  ActionName,
  { action: WriteLabel['action']; buildRequest(id: string): WriteRequest }
> = {
  decline: {
    action: 'declineScheduleRequest',
    buildRequest: id => buildDecideScheduleRequest(id, { decision: 'decline' }),
  },
  withdraw: {
    action: 'withdrawScheduleRequest',
    buildRequest: buildWithdrawScheduleRequest,
  },
  cancel: { action: 'cancelHoliday', buildRequest: buildCancelHolidayRequest },
};

/** The state that a screen's request cards and its `ApprovalSheet` share. */
export function useRequestActions() {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const getUserName = useUserName();
  const schedules = useCachedSchedules();
  const { submit, error, clearError } = useSubmit();
  const approvalSheet = useDisclosure();
  const [approvalRequest, setApprovalRequest] = useState<ScheduleRequest>();

  function startApproval(request: ScheduleRequest): void {
    clearError();
    setApprovalRequest(request);
    approvalSheet.open();
  }

  async function runAction(
    actionName: ActionName,
    request: ScheduleRequest,
  ): Promise<void> {
    const name = getUserName(request.userId);
    const dates = formatDateRange(format, request.from, request.to);
    const isConfirmed = await confirm({
      title: t(`schedule.actions.${actionName}.title`),
      message: t(`schedule.actions.${actionName}.message`, { name, dates }),
      confirmLabel: t(`schedule.actions.${actionName}.confirm`),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { action, buildRequest } = WRITES[actionName];
      await submit(
        {
          request: buildRequest(request.id),
          recordId: request.id,
          label: { action, subject: joinDetails(name, dates) },
        },
        t(`schedule.actions.${actionName}.done`),
      );
    }
  }

  return {
    schedules,
    error,
    approvalSheet,
    approvalRequest,
    startApproval,
    runAction,
  };
}

export type RequestActions = ReturnType<typeof useRequestActions>;
