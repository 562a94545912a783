import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { EmptyState, NoResultsState, SearchField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { JobList } from '../components/JobList';
import { useJobList } from '../hooks/useJobList';

export function JobListScreen({ route }: ScreenProps<'JobList'>) {
  const { t } = useTranslation();
  const { title, emptyMessage, hasJobs, items, query, setQuery } = useJobList(
    route.params,
  );
  return (
    <StackScreen
      title={title}
      toolbar={
        hasJobs && (
          <SearchField
            label={t('jobs.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      isScrollable={false}
    >
      <JobList
        items={items}
        empty={
          hasJobs ? (
            <NoResultsState query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('jobs.list.emptyTitle')}
              message={emptyMessage}
            />
          )
        }
      />
    </StackScreen>
  );
}
