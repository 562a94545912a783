const TARGET_CHUNK_LENGTH = 64_000;

export interface SyncedRecord {
  id: string;
  windowTime?: string | null;
}

/**
 * A collection as it is stored. Chunks of bounded size keep a start to a few
 * reads, and keep the write for one changed record independent of cache size.
 */
export type Chunks = readonly (readonly SyncedRecord[])[];

/** Returns new chunks, in which each untouched chunk keeps its identity. */
export function updateChunks(
  chunks: Chunks,
  changedRecords: SyncedRecord[],
  removedIds: ReadonlySet<string>,
): Chunks {
  const staleIds = new Set([
    ...removedIds,
    ...changedRecords.map(({ id }) => id),
  ]);
  const affectedChunks = new Set(
    chunks.filter(chunk => chunk.some(({ id }) => staleIds.has(id))),
  );
  const storedIds = new Set([...affectedChunks].flat().map(({ id }) => id));
  if (changedRecords.some(({ id }) => !storedIds.has(id))) {
    // The smallest chunk absorbs new records, which keeps the chunks few.
    const minLength = Math.min(...chunks.map(chunk => chunk.length));
    affectedChunks.add(chunks.find(chunk => chunk.length === minLength) ?? []);
  }

  const repackedChunks = packRecords([
    ...[...affectedChunks].flat().filter(({ id }) => !staleIds.has(id)),
    ...changedRecords.filter(({ id }) => !removedIds.has(id)),
  ]);
  const updatedChunks = chunks.map(chunk =>
    affectedChunks.has(chunk) ? (repackedChunks.shift() ?? []) : chunk,
  );
  return [...updatedChunks, ...repackedChunks];
}

function packRecords(records: SyncedRecord[]): SyncedRecord[][] {
  const chunks: SyncedRecord[][] = [];
  let currentChunk: SyncedRecord[] = [];
  let currentLength = Infinity;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    if (currentLength + recordLength > TARGET_CHUNK_LENGTH) {
      currentChunk = [];
      currentLength = 0;
      chunks.push(currentChunk);
    }
    currentChunk.push(record);
    currentLength += recordLength;
  }
  return chunks;
}
