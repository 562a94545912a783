import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { InlineMessage } from '@/shared/components';

import { getRejectionReason } from '../utils/jobState';

/** Explains a rejection that awaits rework, and a conflict. */
export function JobAlerts({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <>
      <InlineMessage
        title={t('visits.rejected')}
        message={getRejectionReason(job)}
      />
      {job.conflictReason && (
        <InlineMessage
          title={t('jobs.detail.conflictTitle')}
          message={t(`jobs.detail.conflictReasons.${job.conflictReason}`)}
          icon="alert-outline"
        />
      )}
    </>
  );
}
