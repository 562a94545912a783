import type { SyncPage } from '../api/types';
import { updateChunks, type Chunks, type SyncedRecord } from './chunks';

/** The chunks of each collection, by collection name. */
export type Snapshot = Readonly<Record<string, Chunks>>;

/** Returns a new snapshot, in which unchanged collections keep their identity. */
export function applySyncPage(snapshot: Snapshot, page: SyncPage): Snapshot {
  const changes: Record<string, SyncedRecord[]> = page.changes;
  const removedIdsByName: Partial<Record<string, string[]>> = page.removedIds;
  const windowStartMs = Date.parse(page.windowStart);
  const isExpired = ({ windowTime }: SyncedRecord): boolean =>
    windowTime != null && Date.parse(windowTime) < windowStartMs;

  const updatedSnapshot = { ...snapshot };
  for (const [name, changedRecords] of Object.entries(changes)) {
    const chunks = snapshot[name] ?? [];
    const changedIds = new Set(changedRecords.map(({ id }) => id));
    const removedIds = new Set(
      [
        ...(removedIdsByName[name] ?? []),
        ...chunks.flatMap(chunk => chunk.filter(isExpired)).map(({ id }) => id),
      ].filter(id => !changedIds.has(id)),
    );
    changedRecords.filter(isExpired).forEach(({ id }) => removedIds.add(id));
    if (changedRecords.length > 0 || removedIds.size > 0) {
      updatedSnapshot[name] = updateChunks(chunks, changedRecords, removedIds);
    }
  }
  return updatedSnapshot;
}
