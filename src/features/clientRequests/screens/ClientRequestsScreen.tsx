import { useTranslation } from 'react-i18next';

import { JobCard } from '@/features/jobs';
import { CachedList, StackScreen, UnsentRecordRow } from '@/features/workspace';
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
        data={[...unsentItems, ...requests]}
        keyExtractor={item => item.id}
        getItemType={item => ('request' in item ? 'unsent' : 'job')}
        renderItem={({ item }) =>
          'request' in item ? (
            <UnsentRecordRow item={item} />
          ) : (
            <JobCard job={item} />
          )
        }
        empty={
          <EmptyState
            icon="message-alert-outline"
            title={t('clientRequests.empty.title')}
            message={t('clientRequests.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
