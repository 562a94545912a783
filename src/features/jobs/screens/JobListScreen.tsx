import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { EmptyState, NoResultsState, SearchField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { JobList } from '../components/JobList';
import { SelectionFooter } from '../components/SelectionFooter';
import { useJobList } from '../hooks/useJobList';

export function JobListScreen({ route }: ScreenProps<'JobList'>) {
  const { t } = useTranslation();
  const { title, emptyMessage, hasJobs, items, query, setQuery, selection } =
    useJobList(route.params);
  return (
    <StackScreen
      title={title}
      action={selection.headerAction}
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
      error={selection.error}
      footer={
        selection.selectedIds && <SelectionFooter selection={selection} />
      }
    >
      <JobList
        items={items}
        selection={selection}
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
