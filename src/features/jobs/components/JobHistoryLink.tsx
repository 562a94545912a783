import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsClient } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { ListRow, RowGroup } from '@/shared/components';

export function JobHistoryLink({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useIsClient() ? null : (
    <RowGroup>
      <ListRow
        title={t('jobs.history.title')}
        subtitle={t('jobs.history.linkHint')}
        icon="comment-text-outline"
        tone="review"
        onPress={() => navigation.navigate('JobHistory', { jobId: job.id })}
      />
    </RowGroup>
  );
}
