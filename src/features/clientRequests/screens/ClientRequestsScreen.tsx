import { useTranslation } from 'react-i18next';

import { JobCard } from '@/features/jobs';
import { CachedList, StackScreen } from '@/features/workspace';
import { EmptyState } from '@/shared/components';

import { ReportProblemButton } from '../components/ReportProblemButton';
import { useClientRequests } from '../hooks/useClientRequests';

export function ClientRequestsScreen() {
  const { t } = useTranslation();
  const { requests, unsentItems } = useClientRequests();
  return (
    <StackScreen
      title={t('clientRequests.title')}
      isScrollable={false}
      footer={<ReportProblemButton />}
    >
      <CachedList
        unsentItems={unsentItems}
        data={requests}
        keyExtractor={job => job.id}
        renderItem={({ item }) => <JobCard job={item} />}
        empty={
          unsentItems.length === 0 && (
            <EmptyState
              icon="message-alert-outline"
              title={t('clientRequests.empty.title')}
              message={t('clientRequests.empty.message')}
            />
          )
        }
      />
    </StackScreen>
  );
}
