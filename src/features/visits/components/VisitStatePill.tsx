import { useTranslation } from 'react-i18next';

import { Pill, Text } from '@/shared/components';

import type { JobVisit } from '../utils/jobVisits';

export const CLOSED_STATE_APPEARANCE = {
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  sent: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

/** An open visit shows its progress, and a closed one its sync state. */
export function VisitStatePill({ visit }: { visit: JobVisit }) {
  const { t } = useTranslation();
  const { state, checkedCount, totalCount } = visit;
  if (state !== 'open') {
    return (
      <Pill
        label={t(`visits.states.${state}`)}
        {...CLOSED_STATE_APPEARANCE[state]}
      />
    );
  }
  return (
    <Text variant="secondary">
      {totalCount > 0
        ? t('visits.checked', { checked: checkedCount, total: totalCount })
        : t('visits.started')}
    </Text>
  );
}
