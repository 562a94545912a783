import { useTranslation } from 'react-i18next';

import type { ActSummary } from '@/services/api/types';
import { Pill } from '@/shared/components';

export function ActCountPills({ act }: { act: ActSummary }) {
  const { t } = useTranslation();
  return (
    <>
      {act.faultCount > 0 ? (
        <Pill
          label={t('acts.faults', { count: act.faultCount })}
          tone="danger"
          icon="alert-outline"
        />
      ) : (
        <Pill label={t('acts.noFaults')} />
      )}
      {act.warningCount ? (
        <Pill
          label={t('meters.warningCount', { count: act.warningCount })}
          tone="warning"
          icon="gauge"
        />
      ) : null}
      {act.materialCount > 0 && (
        <Pill
          label={t('visits.materials.count', { count: act.materialCount })}
        />
      )}
      {act.photoCount > 0 && (
        <Pill label={t('visits.photos.count', { count: act.photoCount })} />
      )}
    </>
  );
}
