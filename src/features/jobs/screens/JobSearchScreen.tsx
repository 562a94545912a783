import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CachedList, PagedList, StackScreen } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import {
  EmptyState,
  InlineMessage,
  NoResultsState,
  SearchField,
  SkeletonList,
} from '@/shared/components';
import { useTheme } from '@/theme';

import { AssigneeFilter } from '../components/AssigneeFilter';
import { JobCard } from '../components/JobCard';
import { SelectionFooter } from '../components/SelectionFooter';
import { useAllJobsSearch } from '../hooks/useAllJobsSearch';

export function JobSearchScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const search = useAllJobsSearch();
  const { query, setQuery, remoteQuery, hasFailed, selection } = search;
  const { selectedIds, toggleJob } = selection;
  const listProps = {
    extraData: selectedIds,
    keyExtractor: (job: Job) => job.id,
    renderItem: ({ item }: { item: Job }) => (
      <JobCard
        job={item}
        hasNumber
        isSelected={selectedIds?.has(item.id)}
        onToggle={toggleJob}
      />
    ),
  };
  const empty = query.trim() ? (
    <NoResultsState query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('jobs.list.emptyTitle')}
      message={t(
        search.assigneeId ? 'jobs.allJobs.emptyAssignee' : 'jobs.allJobs.empty',
      )}
    />
  );
  return (
    <StackScreen
      title={t('jobs.allJobs.title')}
      action={selection.headerAction}
      toolbar={
        <View style={tw`gap-2`}>
          <SearchField
            label={t('jobs.allJobs.search')}
            value={query}
            onChangeText={setQuery}
          />
          <AssigneeFilter
            assigneeId={search.assigneeId}
            onChange={search.setAssigneeId}
          />
        </View>
      }
      isScrollable={false}
      error={selection.error}
      footer={selectedIds && <SelectionFooter selection={selection} />}
    >
      {search.hasRemoteResults ? (
        <PagedList {...listProps} query={remoteQuery} empty={empty} />
      ) : (
        <CachedList
          {...listProps}
          data={search.cachedJobs}
          header={
            hasFailed ? (
              <InlineMessage
                tone="info"
                message={t('jobs.allJobs.cachedOnly')}
                action={{
                  label: t('common.retry'),
                  onPress: () => remoteQuery.refetch(),
                }}
              />
            ) : null
          }
          empty={hasFailed ? empty : <SkeletonList />}
        />
      )}
    </StackScreen>
  );
}
