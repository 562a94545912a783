import { Mutex } from 'async-mutex';
import type { Building, Job, SyncPage, User } from '../api/types';
import { createId } from '../runtime/createId';
import { Observable } from '../runtime/Observable';
import type { UserStorage } from '../storage/UserStorage';
import type { Chunks, SyncedRecord } from './chunks';
import type { Snapshot } from './snapshot';

const CACHE_PREFIX = 'cache/';
const CHECKPOINT_KEY = `${CACHE_PREFIX}checkpoint`;

export type CollectionName = keyof SyncPage['changes'];

interface RoleDependentRecords {
  users: User;
  buildings: Building;
  jobs: Job;
}

export type CachedRecord<Name extends CollectionName> =
  Name extends keyof RoleDependentRecords
    ? RoleDependentRecords[Name]
    : SyncPage['changes'][Name][number];

export interface SyncPosition {
  cursor: string;
  syncedAt: string;
}

interface Checkpoint extends SyncPosition {
  /** Names the stored chunks that belong to this checkpoint. */
  generation: string;
}

const NO_CHUNKS: Chunks = [];

/** The user's working set, in memory and in storage. */
export class RecordCache {
  /** Changes only when a record does. */
  readonly snapshot = new Observable<Snapshot>({});
  private checkpoint: Checkpoint | undefined;
  private readonly indexes = new WeakMap<
    Chunks,
    ReadonlyMap<string, unknown>
  >();
  private readonly mutex = new Mutex();

  constructor(private readonly storage: UserStorage) {}

  get position(): SyncPosition | undefined {
    return this.checkpoint;
  }

  getRecords<Name extends CollectionName>(
    name: Name,
  ): ReadonlyMap<string, CachedRecord<Name>> {
    const chunks = this.snapshot.getValue()[name] ?? NO_CHUNKS;
    const index = this.indexes.get(chunks) ?? indexRecords(chunks);
    this.indexes.set(chunks, index);
    return index as ReadonlyMap<string, CachedRecord<Name>>;
  }

  async load(): Promise<void> {
    this.checkpoint = await this.storage.read<Checkpoint>(CHECKPOINT_KEY);
    if (!this.checkpoint) {
      return;
    }
    const prefix = getGenerationPrefix(this.checkpoint.generation);
    const storedChunks =
      await this.storage.readByPrefix<SyncedRecord[]>(prefix);
    const snapshot: Record<string, SyncedRecord[][]> = {};
    for (const [key, chunk] of storedChunks) {
      const [name = '', chunkIndex] = key.slice(prefix.length).split('/');
      (snapshot[name] ??= [])[Number(chunkIndex)] = chunk;
    }
    this.snapshot.setValue(snapshot);
  }

  /** Stores the chunks that differ, atomically with the cursor. */
  update(snapshot: Snapshot, position: SyncPosition): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const generation = this.checkpoint?.generation ?? createId();
      const entries = listChunkEntries(
        generation,
        snapshot,
        this.snapshot.getValue(),
      );
      const checkpoint = { ...position, generation };
      await this.storage.write({
        ...Object.fromEntries(entries),
        [CHECKPOINT_KEY]: checkpoint,
      });
      this.checkpoint = checkpoint;
      if (entries.length > 0) {
        this.snapshot.setValue(snapshot);
      }
    });
  }

  /** Stores a full download beside the old data, then switches to it. */
  replace(snapshot: Snapshot, position: SyncPosition): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const obsoleteKeys = await this.storage.listKeys(CACHE_PREFIX);
      const checkpoint = { ...position, generation: createId() };
      const entries = listChunkEntries(checkpoint.generation, snapshot, {});
      await this.storage.write({
        ...Object.fromEntries(entries),
        [CHECKPOINT_KEY]: checkpoint,
      });
      this.checkpoint = checkpoint;
      this.snapshot.setValue(snapshot);
      await this.storage.remove(
        obsoleteKeys.filter(key => key !== CHECKPOINT_KEY),
      );
    });
  }

  removeStoredData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A checkpoint must never outlive any of its chunks.
      await this.storage.remove([CHECKPOINT_KEY]);
      await this.storage.remove(await this.storage.listKeys(CACHE_PREFIX));
    });
  }
}

function indexRecords(chunks: Chunks): Map<string, unknown> {
  const index = new Map<string, unknown>();
  for (const chunk of chunks) {
    chunk.forEach(record => index.set(record.id, record));
  }
  return index;
}

function getGenerationPrefix(generation: string): string {
  return `${CACHE_PREFIX}${generation}/`;
}

function listChunkEntries(
  generation: string,
  snapshot: Snapshot,
  storedSnapshot: Snapshot,
): [string, Chunks[number]][] {
  const prefix = getGenerationPrefix(generation);
  const entries: [string, Chunks[number]][] = [];
  for (const [name, chunks] of Object.entries(snapshot)) {
    chunks.forEach((chunk, chunkIndex) => {
      if (chunk !== storedSnapshot[name]?.[chunkIndex]) {
        entries.push([`${prefix}${name}/${chunkIndex}`, chunk]);
      }
    });
  }
  return entries;
}
