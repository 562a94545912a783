import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen, StackScreen } from '@/features/workspace';
import { useOutboxItems } from '@/services/workspace/hooks';
import { EmptyState } from '@/shared/components';

/** A reassigned job leaves the phone once its visit is sent, which must not look like a lost visit. */
export function MissingJobScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('jobs.types.job');
  const sentVisit = useOutboxItems()
    .filter(
      ({ recordId, label, state }) =>
        recordId === jobId && label.action === 'closeVisit' && state === 'sent',
    )
    .pop();
  if (!sentVisit) {
    return <MissingRecordScreen title={title} />;
  }
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="cloud-check-outline"
        tone="success"
        title={t('visits.sentForMissingJob.title')}
        message={t('visits.sentForMissingJob.message')}
        action={{
          label: t('faults.viewAct'),
          onPress: () =>
            navigation.navigate('ActReview', { visitId: sentVisit.id }),
        }}
      />
    </StackScreen>
  );
}
