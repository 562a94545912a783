import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/features/workspace';
import { EmptyState, NoResultsState, SearchField } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { JobList } from '../components/JobList';
import { useMyJobs } from '../hooks/useMyJobs';

export function MyJobsScreen() {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormat();
  const {
    today,
    items,
    hasJobs,
    counts,
    query,
    setQuery,
    isSearching,
    toggleSearch,
  } = useMyJobs();
  const headerCounts = [
    { label: t('common.time.today'), count: counts.today },
    { label: t('jobs.counts.overdue'), count: counts.overdue },
    { label: t('jobs.periods.thisWeek'), count: counts.thisWeek },
  ];
  return (
    <TabScreen
      title={t('workspace.tabs.MyJobsTab')}
      subtitle={formatDateHeading(today)}
      action={{
        icon: isSearching ? 'close' : 'magnify',
        label: t(isSearching ? 'jobs.closeSearch' : 'jobs.search'),
        onPress: toggleSearch,
      }}
      counts={hasJobs ? headerCounts : undefined}
      toolbar={
        isSearching && (
          <SearchField
            label={t('jobs.search')}
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        )
      }
      isScrollable={false}
    >
      <JobList
        items={items}
        hasAssignees={false}
        empty={
          query.trim() ? (
            <NoResultsState query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('jobs.emptyMyJobs.title')}
              message={t('jobs.emptyMyJobs.message')}
            />
          )
        }
      />
    </TabScreen>
  );
}
