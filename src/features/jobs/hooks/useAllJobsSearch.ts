import { useMemo, useState } from 'react';

import { fetchJobSearchPage } from '@/services/api/endpoints/jobs.api';
import { limits } from '@/services/api/generated/limits';
import {
  useCollection,
  usePagedList,
  useSyncStatus,
} from '@/services/workspace/hooks';
import { useDebouncedValue } from '@/shared/hooks';

import { searchCachedJobs } from '../utils/jobSearch';
import { useJobSelection } from './useJobSelection';
import { useVisibleJobs } from './useVisibleJobs';

const SEARCH_DELAY_MS = 300;

/** Shows matches from the cache until, or unless, the server answers. */
export function useAllJobsSearch() {
  const jobs = useVisibleJobs();
  const buildings = useCollection('buildings');
  const { isOffline } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [assigneeId, setAssigneeId] = useState<string>();
  const text = query.trim().slice(0, limits.maxSearchLength);
  const debouncedText = useDebouncedValue(text, SEARCH_DELAY_MS);

  const cachedJobs = useMemo(
    () => searchCachedJobs(jobs, buildings, { text, assigneeId }),
    [jobs, buildings, text, assigneeId],
  );
  // `isOffline` is part of the key, so that a reconnection repeats the search.
  const remoteQuery = usePagedList(
    ['jobSearch', debouncedText, assigneeId, isOffline],
    (api, cursor) =>
      fetchJobSearchPage(api, { text: debouncedText, assigneeId, cursor }),
  );
  const hasFailed = remoteQuery.isError && !remoteQuery.isFetchNextPageError;
  // Every open job is in the cache, so "Select all" needs no further pages.
  const selection = useJobSelection(cachedJobs);

  return {
    query,
    setQuery,
    assigneeId,
    setAssigneeId,
    cachedJobs,
    remoteQuery,
    hasFailed,
    hasRemoteResults:
      text === debouncedText && remoteQuery.data !== undefined && !hasFailed,
    selection,
  };
}
