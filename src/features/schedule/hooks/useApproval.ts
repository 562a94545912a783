import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import { buildDecideScheduleRequest } from '@/services/api/endpoints/schedule.api';
import type { ScheduleRequest } from '@/services/api/types';

import type { ShiftHours, UserSchedule } from '../utils/userSchedule';

export interface ApprovalProps {
  request: ScheduleRequest;
  /** The schedule of the request's author. */
  schedule: UserSchedule;
  /** Names the request in Uploads. */
  subject: string;
  onApproved(): void;
}

export function useApproval({ request, subject, onApproved }: ApprovalProps) {
  const { t } = useTranslation();
  const { submit, error } = useSubmit();

  async function approveRequest(hours?: ShiftHours): Promise<void> {
    const result = await submit(
      {
        request: buildDecideScheduleRequest(request.id, {
          decision: 'approve',
          hours,
        }),
        recordId: request.id,
        label: { action: 'approveScheduleRequest', subject },
      },
      t('schedule.requests.approved'),
    );
    if (result) {
      onApproved();
    }
  }

  return { approveRequest, error };
}
