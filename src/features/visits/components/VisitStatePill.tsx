import { useTranslation } from 'react-i18next';

import { Pill, Text } from '@/shared/components';

import type { JobVisit } from '../utils/jobVisits';

export const CLOSED_STATE_APPEARANCE = {
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  sent: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

/** A signed visit is not sent until the technician closes it. */
export function SignedVisitPill() {
  const { t } = useTranslation();
  return (
    <Pill label={t('visits.signedNotClosed')} tone="warning" icon="draw" />
  );
}

/** An open visit shows its progress, and a closed one its sync state. */
export function VisitStatePill({ visit }: { visit: JobVisit }) {
  const { t } = useTranslation();
  const { state, isSigned, checkedCount, totalCount } = visit;
  if (state !== 'open') {
    return (
      <Pill
        label={t(`visits.states.${state}`)}
        {...CLOSED_STATE_APPEARANCE[state]}
      />
    );
  }
  if (isSigned) {
    return <SignedVisitPill />;
  }
  return (
    <Text variant="secondary">
      {totalCount > 0
        ? t('visits.checked', { checked: checkedCount, total: totalCount })
        : t('visits.started')}
    </Text>
  );
}
