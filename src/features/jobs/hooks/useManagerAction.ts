import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import type { ButtonProps } from '@/shared/components';

/** The step that `job` awaits from a manager: an act's review, or a time. */
export function useManagerAction(job: Job): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const act = job.acts.find(({ status }) => status === 'submitted');
  if (isManager && act) {
    return {
      label: t('acts.reviewTitle'),
      icon: 'file-sign',
      onPress: () => navigation.navigate('ActReview', { visitId: act.visitId }),
    };
  }
  if (isManager && job.status === 'draft') {
    return {
      label: t('jobs.detail.setTime'),
      icon: 'calendar-clock-outline',
      onPress: () => navigation.navigate('JobForm', { jobId: job.id }),
    };
  }
  return null;
}
