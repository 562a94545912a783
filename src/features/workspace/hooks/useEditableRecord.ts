import type { CachedRecord, CollectionName } from '@/services/sync/RecordCache';
import { useOutboxItems, useRecord } from '@/services/workspace/hooks';

/**
 * Returns a cached record with its queued edits applied, so that a second
 * offline edit does not undo the first. Fields have their request shape, which
 * makes the result fit for a form only.
 */
export function useEditableRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): CachedRecord<Name> | undefined {
  const record = useRecord(name, id);
  const queuedBodies = useOutboxItems()
    .filter(
      ({ state, recordId, request }) =>
        state === 'queued' && recordId === id && request.method === 'patch',
    )
    .map(item => item.request.body);
  return record && queuedBodies.length > 0
    ? Object.assign({}, record, ...queuedBodies)
    : record;
}
