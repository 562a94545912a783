import type { CachedRecord, CollectionName } from '@/services/sync/RecordCache';
import { useRecord } from '@/services/workspace/hooks';

import { useQueuedChanges } from './useQueuedChanges';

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
  const changes = useQueuedChanges(id);
  return record && changes ? { ...record, ...changes } : record;
}
