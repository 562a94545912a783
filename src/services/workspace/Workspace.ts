import { Mutex } from 'async-mutex';
import { subDays } from 'date-fns/subDays';
import { ApiError } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import { fetchSyncPage } from '../api/endpoints/sync.api';
import type { Transport } from '../api/transport';
import { createWriteSender } from '../api/writeRequest';
import type { DeviceServices } from '../device/types';
import { DraftStore } from '../drafts/DraftStore';
import { getDraftMediaKeys } from '../drafts/types';
import { LiveUpdates } from '../live/LiveUpdates';
import type { OpenSocket } from '../live/socket';
import {
  createFileDownloader,
  type FileDownloader,
} from '../media/downloadFile';
import { MediaStore } from '../media/MediaStore';
import { listOfflineMediaKeys } from '../media/offlineMedia';
import { TransientFileStore } from '../media/TransientFileStore';
import { Outbox } from '../outbox/Outbox';
import { OutboxStore } from '../outbox/OutboxStore';
import type { Clock } from '../runtime/clock';
import { logFailure } from '../runtime/logFailure';
import type { DeviceSession } from '../session/DeviceSession';
import { UserStorage } from '../storage/UserStorage';
import { RecordCache } from '../sync/RecordCache';
import { SyncEngine } from '../sync/SyncEngine';

const UNUSED_MEDIA_RETENTION_DAYS = 7;

interface WorkspaceOptions {
  apiUrl: string;
  userId: string;
  session: DeviceSession;
  transport: Transport;
  openSocket: OpenSocket;
  device: Pick<DeviceServices, 'storage' | 'files'>;
  clock: Clock;
}

/** Everything that one signed-in user has on this phone. */
export class Workspace {
  readonly userId: string;
  readonly session: DeviceSession;
  readonly api: ApiClient;
  readonly downloadFile: FileDownloader;
  readonly cache: RecordCache;
  readonly sync: SyncEngine;
  readonly live: LiveUpdates;
  readonly outbox: Outbox;
  readonly drafts: DraftStore;
  readonly media: MediaStore;
  readonly transientFiles: TransientFileStore;
  private readonly storage: UserStorage;
  private readonly outboxStore: OutboxStore;
  private readonly clock: Clock;
  private readonly prefetchMutex = new Mutex();

  constructor({
    apiUrl,
    userId,
    session,
    transport,
    openSocket,
    device,
    clock,
  }: WorkspaceOptions) {
    this.userId = userId;
    this.session = session;
    this.clock = clock;
    this.api = createApiClient(apiUrl, transport);
    this.downloadFile = createFileDownloader(apiUrl, device.files, session);
    this.storage = new UserStorage(device.storage, userId);
    this.cache = new RecordCache(this.storage);
    this.drafts = new DraftStore(this.storage);
    this.outboxStore = new OutboxStore(this.storage);
    this.media = new MediaStore({
      userId,
      files: device.files,
      api: this.api,
      downloadFile: this.downloadFile,
    });
    this.transientFiles = new TransientFileStore(userId, device.files);
    this.sync = new SyncEngine({
      cache: this.cache,
      clock,
      fetchPage: since => fetchSyncPage(this.api, since),
      onSynced: epoch => this.reconcileAfterSync(epoch),
    });
    this.live = new LiveUpdates({
      apiUrl,
      session,
      openSocket,
      clock,
      syncCache: () => this.sync.run(),
    });
    this.outbox = new Outbox({
      store: this.outboxStore,
      media: this.media,
      sendWrite: createWriteSender(apiUrl, transport),
      clock,
      syncCache: () => this.sync.run(),
    });
  }

  async load(): Promise<void> {
    await this.storage.ensureFormatVersion();
    await Promise.all([
      this.cache.load(),
      this.drafts.load(),
      this.outboxStore.load(),
    ]);
    this.sync.updateStatus({});
  }

  start(): void {
    this.refresh();
    this.live.connect();
    this.media
      .removeFiles({
        exceptKeys: new Set([
          ...this.listUnsentMediaKeys(),
          ...listOfflineMediaKeys(this.cache, this.userId),
        ]),
        modifiedBefore: subDays(
          this.clock.getNow(),
          UNUSED_MEDIA_RETENTION_DAYS,
        ),
      })
      .catch(logFailure('media cleanup'));
    this.transientFiles
      .removeAllFiles()
      .catch(logFailure('transient file cleanup'));
  }

  /** Sends what is queued and downloads what changed. It never rejects. */
  async refresh(): Promise<void> {
    await Promise.all([this.outbox.sendAll(), this.sync.run()]);
  }

  stop(): void {
    this.session.close();
    this.live.stop();
    this.sync.stop();
    this.outbox.stop();
  }

  /** Keeps drafts, the outbox and their files for this user's next sign-in. */
  async removeDownloadedData(): Promise<void> {
    await this.cache.removeStoredData();
    // After the cache, whose removal makes room for an edit that did not fit.
    await this.drafts.flush();
    await this.transientFiles.removeAllFiles();
    await this.media.removeFiles({
      exceptKeys: new Set(this.listUnsentMediaKeys()),
    });
  }

  private listUnsentMediaKeys(): string[] {
    return [
      ...[...this.drafts.drafts.getValue().values()].flatMap(getDraftMediaKeys),
      ...this.outbox.items.getValue().flatMap(item => item.mediaKeys),
    ];
  }

  private async reconcileAfterSync(epoch: string): Promise<void> {
    // Before an item expires, or its draft would count as open again.
    for (const { id, delivery } of this.outbox.items.getValue()) {
      if (delivery?.epoch === epoch && this.drafts.getDraft(id)) {
        await this.drafts.remove(id);
      }
    }
    await this.outbox.reconcileSentItems(epoch);
    this.prefetchMutex
      .runExclusive(() => this.prefetchMedia())
      .catch(logFailure('media prefetch'));
  }

  private async prefetchMedia(): Promise<void> {
    for (const remoteKey of listOfflineMediaKeys(this.cache, this.userId)) {
      await this.media.ensureLocal(remoteKey).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.isRefusal)) {
          throw error;
        }
      });
    }
  }
}
