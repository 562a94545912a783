import { useTranslation } from 'react-i18next';

import { ACT_STATUS_TONES, useIsManager } from '@/features/workspace';
import type { ActSummary } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

/** States the decision, or what stands between the act and its decision. */
export function ActStatusMessage({ act }: { act: ActSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isManager = useIsManager();
  const approver = useRecord('users', act.approverId);
  const tone = ACT_STATUS_TONES[act.status];

  if (act.status !== 'submitted') {
    const decision = joinDetails(
      approver
        ? t(`acts.decidedBy.${act.status}`, { name: approver.fullName })
        : t(`acts.statuses.${act.status}`),
      act.decidedAt && format.formatDateTime(act.decidedAt),
    );
    return (
      <InlineMessage
        tone={tone}
        title={act.rejectReason ? decision : undefined}
        message={act.rejectReason || decision}
      />
    );
  }
  if (act.conflictReason) {
    const reason = t(`acts.conflictReasons.${act.conflictReason}`);
    return (
      <InlineMessage
        icon="alert-outline"
        title={t('jobs.conflict')}
        message={isManager ? `${reason} ${t('acts.conflictOptions')}` : reason}
      />
    );
  }
  return isManager ? null : (
    <InlineMessage
      tone={tone}
      icon="clock-outline"
      message={t('acts.statuses.submitted')}
    />
  );
}
