import { useMemo } from 'react';

import { useJobVisits } from '@/features/visits';
import { useCollection, useWorkspace } from '@/services/workspace/hooks';
import { useDisclosure } from '@/shared/hooks';

import { filterJobs, filterJobsByPeriod } from '../utils/jobFilters';
import { buildSectionedItems } from '../utils/jobSections';
import { getMyJobSection, isVisitClosed, selectMyJobs } from '../utils/myJobs';
import { useJobSearch } from './useJobSearch';
import { useToday } from './useToday';
import { useVisibleJobs } from './useVisibleJobs';

export function useMyJobs() {
  const { userId } = useWorkspace();
  const visibleJobs = useVisibleJobs();
  const visits = useJobVisits();
  const buildings = useCollection('buildings');
  const today = useToday();
  const searchField = useDisclosure();
  const jobs = useMemo(
    () => selectMyJobs(visibleJobs, visits, buildings, userId),
    [visibleJobs, visits, buildings, userId],
  );
  const { query, setQuery, matchingJobs } = useJobSearch(jobs);

  const items = useMemo(
    () =>
      buildSectionedItems(matchingJobs, job =>
        getMyJobSection(job, visits.get(job.id), today),
      ),
    [matchingJobs, visits, today],
  );

  const counts = useMemo(
    () => ({
      today: filterJobsByPeriod(jobs, { kind: 'today' }, today).length,
      overdue: filterJobs(jobs, { filter: 'overdue' }, today).filter(
        job => !isVisitClosed(visits.get(job.id)),
      ).length,
      thisWeek: filterJobsByPeriod(jobs, { kind: 'thisWeek' }, today).length,
    }),
    [jobs, visits, today],
  );

  function toggleSearch(): void {
    setQuery('');
    if (searchField.isOpen) {
      searchField.close();
    } else {
      searchField.open();
    }
  }

  const isSearching = searchField.isOpen;
  return {
    today,
    items,
    hasJobs: jobs.length > 0,
    counts,
    query,
    setQuery,
    isSearching,
    toggleSearch,
  };
}
