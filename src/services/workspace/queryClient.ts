import { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../device/types';
import type { CollectionName, RecordCache } from '../sync/RecordCache';

/** Prefix of the queries that mirror a collection of the record cache. */
export const COLLECTION_QUERY = 'collection';
/** Prefix of the queries that read the API. They refetch when a record changes. */
export const REMOTE_QUERY = 'remote';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
}

export function mirrorRecordCache(
  cache: RecordCache,
  queryClient: QueryClient,
): Unsubscribe {
  const updateCollections = (): void => {
    const queries = queryClient.getQueriesData({
      queryKey: [COLLECTION_QUERY],
    });
    for (const [queryKey, mirroredRecords] of queries) {
      const records = cache.getRecords(queryKey[1] as CollectionName);
      if (records !== mirroredRecords) {
        queryClient.setQueryData(queryKey, records);
      }
    }
  };
  // A sync may have finished between the first render and this subscription.
  updateCollections();
  return cache.snapshot.subscribe(() => {
    updateCollections();
    queryClient.invalidateQueries({ queryKey: [REMOTE_QUERY] });
  });
}
