import { ApiError } from '../api/ApiError';
import type { SyncPage } from '../api/types';
import { getRetryDelayMs } from '../runtime/backoff';
import type { CancelTimer, Clock } from '../runtime/clock';
import { Observable } from '../runtime/Observable';
import type { RecordCache } from './RecordCache';
import { applySyncPage, type Snapshot } from './snapshot';

export interface SyncStatus {
  /** False until the first download has finished. */
  hasData: boolean;
  isSyncing: boolean;
  /** True without a network, and while the server cannot be reached. */
  isOffline: boolean;
  lastSyncAt: Date | null;
  /** Why the last sync failed, or null if it succeeded. */
  error: unknown;
}

interface SyncEngineOptions {
  cache: RecordCache;
  clock: Clock;
  fetchPage(since: string | undefined): Promise<SyncPage>;
  onSynced(epoch: string): Promise<void>;
}

/** Brings the cache up to date, one sync at a time. */
export class SyncEngine {
  readonly status = new Observable<SyncStatus>({
    hasData: false,
    isSyncing: false,
    isOffline: false,
    lastSyncAt: null,
    error: null,
  });
  /** A full download in progress. The old cache serves until its last page. */
  private fullDownload: { snapshot: Snapshot; cursor: string } | null = null;
  private lastRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private failureCount = 0;
  private cancelRetry: CancelTimer | null = null;
  private isStopped = false;
  /** True if the network was lost after the latest sync began. */
  private hasLostNetwork = false;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves after a sync that began after this call. It never rejects. */
  run(): Promise<void> {
    if (!this.nextRun) {
      this.nextRun = this.lastRun.then(() => {
        this.nextRun = null;
        return this.runOnce();
      });
      this.lastRun = this.nextRun;
    }
    return this.nextRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  /** Sets `isOffline`. Only a sync that begins after this call can clear it. */
  reportNetworkLoss(): void {
    this.hasLostNetwork = true;
    this.updateStatus({ isOffline: true });
  }

  /** Publishes `changes` together with the cache's current position. */
  updateStatus(changes: Partial<SyncStatus>): void {
    const { position } = this.options.cache;
    this.status.setValue({
      ...this.status.getValue(),
      hasData: position !== undefined,
      lastSyncAt: position ? new Date(position.syncedAt) : null,
      ...changes,
    });
  }

  private async runOnce(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.cancelRetry?.();
    this.hasLostNetwork = false;
    this.updateStatus({ isSyncing: true });
    try {
      await this.options.onSynced(await this.downloadChanges());
      this.failureCount = 0;
      this.updateStatus({
        isSyncing: false,
        isOffline: this.hasLostNetwork,
        error: null,
      });
    } catch (error) {
      const isOffline =
        this.hasLostNetwork ||
        (error instanceof ApiError && error.isConnectionFailure);
      this.updateStatus({ isSyncing: false, isOffline, error });
      this.scheduleRetry();
    }
  }

  /** Returns the database epoch of the last page. */
  private async downloadChanges(): Promise<string> {
    let page: SyncPage;
    do {
      const position = this.fullDownload ?? this.options.cache.position;
      page = await this.options.fetchPage(position?.cursor);
      // A write after sign-out would store a checkpoint without its other chunks.
      if (this.isStopped) {
        throw new ApiError({ code: 'signed_out', message: 'sync was stopped' });
      }
      await this.storePage(page);
    } while (page.hasMore);
    return page.epoch;
  }

  private async storePage(page: SyncPage): Promise<void> {
    const { cache, clock } = this.options;
    const { cursor } = page;
    const position = { cursor, syncedAt: clock.getNow().toISOString() };
    const partialSnapshot = page.reset ? {} : this.fullDownload?.snapshot;
    if (!partialSnapshot) {
      await cache.update(
        applySyncPage(cache.snapshot.getValue(), page),
        position,
      );
      return;
    }
    const snapshot = applySyncPage(partialSnapshot, page);
    this.fullDownload = page.hasMore ? { snapshot, cursor } : null;
    if (!page.hasMore) {
      await cache.replace(snapshot, position);
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      this.failureCount += 1;
      this.cancelRetry = this.options.clock.startTimer(
        () => this.run(),
        getRetryDelayMs(this.failureCount),
      );
    }
  }
}
