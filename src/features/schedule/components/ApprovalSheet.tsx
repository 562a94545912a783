import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import type { RequestActions } from '../hooks/useRequestActions';
import { useUserName } from '../hooks/useSchedules';
import { formatDateRange } from '../utils/scheduleFormat';
import { getUserSchedule } from '../utils/userSchedule';
import { HolidayApproval } from './HolidayApproval';
import { ShiftApproval } from './ShiftApproval';

export function ApprovalSheet({ actions }: { actions: RequestActions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getUserName = useUserName();
  const { approvalRequest: request, approvalSheet, schedules } = actions;
  if (!request) {
    return null;
  }
  const Approval = request.kind === 'holiday' ? HolidayApproval : ShiftApproval;
  const subject = joinDetails(
    getUserName(request.userId),
    formatDateRange(format, request.from, request.to),
  );
  return (
    <Sheet
      isOpen={approvalSheet.isOpen}
      onClose={approvalSheet.close}
      title={t(`schedule.approval.${request.kind}Title`)}
      subtitle={subject}
    >
      <Approval
        request={request}
        schedule={getUserSchedule(schedules, request.userId)}
        subject={subject}
        onApproved={approvalSheet.close}
      />
    </Sheet>
  );
}
