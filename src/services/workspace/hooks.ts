import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { ApiClient } from '../api/client';
import type { Company, Page, User } from '../api/types';
import { useDevice } from '../device/DeviceContext';
import type { VisitDraft } from '../drafts/types';
import type { OutboxItem } from '../outbox/types';
import { useObservable } from '../runtime/useObservable';
import { useRequiredContext } from '../runtime/useRequiredContext';
import type { Claims } from '../session/SessionManager';
import { useSession } from '../session/SessionProvider';
import type { CachedRecord, CollectionName } from '../sync/RecordCache';
import type { SyncStatus } from '../sync/SyncEngine';
import { COLLECTION_QUERY, REMOTE_QUERY } from './queryClient';
import type { Workspace } from './Workspace';
import { WorkspaceContext } from './WorkspaceProvider';

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}

export function useClaims(): Claims {
  const { state } = useSession();
  if (state.status !== 'signedIn') {
    throw new Error(`useClaims needs status signedIn, got ${state.status}`);
  }
  return state.claims;
}

/** Returns a cached collection by ID. The map changes only when a record does. */
export function useCollection<Name extends CollectionName>(
  name: Name,
): ReadonlyMap<string, CachedRecord<Name>> {
  const { cache } = useWorkspace();
  const getRecords = (): ReadonlyMap<string, CachedRecord<Name>> =>
    cache.getRecords(name);
  return useQuery({
    queryKey: [COLLECTION_QUERY, name],
    queryFn: getRecords,
    initialData: getRecords,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): CachedRecord<Name> | undefined {
  const records = useCollection(name);
  return id ? records.get(id) : undefined;
}

export function useCompany(): Company | undefined {
  return useRecord('companies', useClaims().companyId);
}

export function useCurrentUser(): User | undefined {
  return useRecord('users', useWorkspace().userId);
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useWorkspace().sync.status);
}

/** Includes delivered visits, in state `sent`, for as long as they are retained. */
export function useOutboxItems(): readonly OutboxItem[] {
  return useObservable(useWorkspace().outbox.items);
}

export function useIsQueued(recordId: string): boolean {
  const { items } = useWorkspace().outbox;
  return useSyncExternalStore(items.subscribe, () =>
    items
      .getValue()
      .some(item => item.state === 'queued' && item.recordId === recordId),
  );
}

export function useVisitDrafts(): ReadonlyMap<string, VisitDraft> {
  return useObservable(useWorkspace().drafts.drafts);
}

/** Returns a local URI for a photo, downloading the file if needed. */
export function useMediaUri(remoteKey: string): UseQueryResult<string> {
  const { media } = useWorkspace();
  const { files } = useDevice();
  return useQuery({
    queryKey: ['mediaUri', remoteKey],
    queryFn: async () => files.getUri(await media.ensureLocal(remoteKey)),
    staleTime: Infinity,
  });
}

/** Reads data that is outside the cache. */
export function useRemoteData<Data>(
  queryKey: QueryKey,
  fetchData: (api: ApiClient) => Promise<Data>,
  options: { enabled?: boolean } = {},
): UseQueryResult<Data> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: [REMOTE_QUERY, ...queryKey],
    queryFn: () => fetchData(api),
    ...options,
  });
}

/** Reads a paged list that is outside the cache. `data` holds all loaded items. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (
    api: ApiClient,
    cursor: string | undefined,
  ) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const { api } = useWorkspace();
  return useInfiniteQuery({
    queryKey: [REMOTE_QUERY, ...queryKey],
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}
