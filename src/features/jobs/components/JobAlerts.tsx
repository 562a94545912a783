import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { InlineMessage } from '@/shared/components';

import { getConflictingAct, getRejectionReason } from '../utils/jobState';

/** Explains a rejection that awaits rework, and a conflict. */
export function JobAlerts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const visitId = getConflictingAct(job)?.visitId;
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
          action={
            isManager && visitId
              ? {
                  label: t('acts.reviewTitle'),
                  onPress: () => navigation.navigate('ActReview', { visitId }),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
