import { useOutboxItems } from '@/services/workspace/hooks';

/** Returns the fields that a record's queued edits set, or null without any. */
export function useQueuedChanges(id: string | undefined): object | null {
  const entries = useOutboxItems()
    .filter(
      ({ state, recordId, request }) =>
        state === 'queued' && recordId === id && request.method === 'patch',
    )
    .flatMap(({ request }) => Object.entries(request.body ?? {}))
    // A body may list its unchanged fields as undefined.
    .filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
