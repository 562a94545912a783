import { useTranslation } from 'react-i18next';

import { ACT_STATUS_TONES } from '@/features/workspace';
import type { ActSummary } from '@/services/api/types';
import { Pill } from '@/shared/components';

export function ActStatusPill({ status }: { status: ActSummary['status'] }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`acts.statuses.${status}`)}
      tone={ACT_STATUS_TONES[status]}
    />
  );
}
