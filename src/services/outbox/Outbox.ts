import { Semaphore } from 'async-mutex';
import { differenceInDays } from 'date-fns/differenceInDays';
import { ApiError } from '../api/ApiError';
import { getRetryDelayMs } from '../runtime/backoff';
import {
  waitWithTimeout,
  type CancelTimer,
  type Clock,
} from '../runtime/clock';
import { createId } from '../runtime/createId';
import { logFailure } from '../runtime/logFailure';
import { Observable } from '../runtime/Observable';
import { sendItem, type SendDependencies } from './sendItem';
import type { OutboxItem, SubmitResult, Write } from './types';
import { rebaseQueuedEdits } from './versions';

/** How long a form waits for the server before it reports "queued". */
const SUBMIT_TIMEOUT_MS = 8_000;
// More parallel uploads would only make each other time out on a weak signal.
const MAX_PARALLEL_ITEMS = 3;
const RETENTION_DAYS = 7;

type Outcome = { data: unknown } | { refusal: ApiError };

interface OutboxOptions extends SendDependencies {
  clock: Clock;
  /** Updates the cache. It never rejects. */
  syncCache(): Promise<void>;
}

/** The one write path: store, send, and retry until accepted or refused. */
export class Outbox {
  readonly items: Observable<readonly OutboxItem[]>;
  readonly sendingIds = new Observable<readonly string[]>([]);
  private readonly activeRuns = new Map<string, Promise<void>>();
  private readonly retryTimers = new Map<string, CancelTimer>();
  private readonly outcomeListeners = new Map<
    string,
    (outcome: Outcome) => void
  >();
  private readonly semaphore = new Semaphore(MAX_PARALLEL_ITEMS);
  private isStopped = false;

  constructor(private readonly options: OutboxOptions) {
    this.items = options.store.items;
  }

  /** Stores `write` durably and returns. A refusal stays in the outbox. */
  async enqueue(write: Write, id: string = createId()): Promise<void> {
    this.sendRecordItems(await this.storeWrite(write, id));
  }

  /** Like `enqueue`, but throws a prompt refusal for the form to show. */
  async submit<Result>(write: Write<Result>): Promise<SubmitResult<Result>> {
    const { clock, syncCache } = this.options;
    const id = createId();
    const recordId = await this.storeWrite(write, id);
    const pendingOutcome = new Promise<Outcome | void>(resolve => {
      this.outcomeListeners.set(id, resolve);
      this.sendRecordItems(recordId).then(resolve);
    });
    const outcome = await waitWithTimeout(
      pendingOutcome,
      SUBMIT_TIMEOUT_MS,
      clock,
    );
    this.outcomeListeners.delete(id);
    if (!outcome) {
      return { status: 'queued' };
    }
    if ('refusal' in outcome) {
      throw outcome.refusal;
    }
    await waitWithTimeout(syncCache(), SUBMIT_TIMEOUT_MS, clock);
    return { status: 'sent', data: outcome.data as Result };
  }

  /** Attempts every queued item now. It never rejects. */
  async sendAll(): Promise<void> {
    const queuedItems = this.items.getValue().filter(isQueued);
    await Promise.all(
      queuedItems.map(item => this.sendRecordItems(item.recordId)),
    );
  }

  async retryFailedItem(id: string): Promise<void> {
    const item = this.options.store.getItem(id);
    if (item?.state === 'failed') {
      await this.options.store.update(id, { state: 'queued', attemptCount: 0 });
      await this.sendRecordItems(item.recordId);
    }
  }

  /** A queued item cannot be discarded, because the server may already have it. */
  async discardFailedItem(id: string): Promise<void> {
    if (this.options.store.getItem(id)?.state === 'failed') {
      await this.options.store.remove(id);
    }
  }

  /** Requeues retained items that a server restore may have lost, and expires the rest. */
  async reconcileSentItems(epoch: string): Promise<void> {
    const { store, clock } = this.options;
    await store.setEpoch(epoch);
    for (const { id, recordId, delivery } of this.items.getValue()) {
      if (delivery && delivery.epoch !== epoch) {
        await store.update(id, {
          state: 'queued',
          delivery: null,
          uploadedMediaKeys: [],
        });
        this.sendRecordItems(recordId);
      } else if (
        delivery &&
        differenceInDays(clock.getNow(), delivery.sentAt) >= RETENTION_DAYS
      ) {
        await store.remove(id);
      }
    }
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimers.forEach(cancelTimer => cancelTimer());
  }

  /** Returns the item's `recordId`. */
  private async storeWrite(write: Write, id: string): Promise<string> {
    const recordId = write.recordId ?? id;
    await this.options.store.append({
      id,
      recordId,
      request: write.request,
      label: write.label,
      mediaKeys: write.mediaKeys ?? [],
      uploadedMediaKeys: write.uploadedMediaKeys ?? [],
      isDiscardable: write.isDiscardable ?? false,
      isRetained: write.isRetained ?? false,
      createdAt: this.options.clock.getNow().toISOString(),
      state: 'queued',
      attemptCount: 0,
      errorCode: null,
      delivery: null,
    });
    return recordId;
  }

  private getNextItem(recordId: string): OutboxItem | undefined {
    return this.isStopped
      ? undefined
      : this.items
          .getValue()
          .find(item => isQueued(item) && item.recordId === recordId);
  }

  /** Sends one record's items in order, until one needs a retry. It never rejects. */
  private sendRecordItems(recordId: string): Promise<void> {
    const firstItem = this.getNextItem(recordId);
    if (firstItem && !this.activeRuns.has(recordId)) {
      this.activeRuns.set(recordId, this.sendItemsFrom(firstItem));
    }
    return this.activeRuns.get(recordId) ?? Promise.resolve();
  }

  private async sendItemsFrom(firstItem: OutboxItem): Promise<void> {
    const { recordId } = firstItem;
    this.retryTimers.get(recordId)?.();
    let item: OutboxItem | undefined = firstItem;
    while (item) {
      try {
        await this.attemptItem(item);
      } catch (error) {
        await this.scheduleRetry(item, error);
        break;
      }
      item = this.getNextItem(recordId);
    }
    this.activeRuns.delete(recordId);
  }

  /** Throws when the item needs another attempt. */
  private async attemptItem(item: OutboxItem): Promise<void> {
    // Read before sending: a restore during the request must cause a resend.
    const { epoch } = this.options.store;
    this.sendingIds.setValue([...this.sendingIds.getValue(), item.id]);
    try {
      const data = await this.semaphore.runExclusive(() =>
        sendItem(item, this.options),
      );
      await this.recordSuccess(item, data, epoch);
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) {
        throw error;
      }
      await this.recordRefusal(item, error);
    } finally {
      this.sendingIds.setValue(
        this.sendingIds.getValue().filter(id => id !== item.id),
      );
    }
  }

  private async recordSuccess(
    item: OutboxItem,
    data: unknown,
    epoch: string | null,
  ): Promise<void> {
    const { store, clock, syncCache } = this.options;
    for (const edit of rebaseQueuedEdits(this.items.getValue(), item, data)) {
      await store.update(edit.id, { request: edit.request });
    }
    if (item.isRetained) {
      const delivery = { sentAt: clock.getNow().toISOString(), epoch };
      await store.update(item.id, {
        state: 'sent',
        delivery,
        attemptCount: 0,
        errorCode: null,
      });
    } else {
      await store.remove(item.id);
    }
    const listener = this.outcomeListeners.get(item.id);
    if (listener) {
      listener({ data });
    } else {
      syncCache();
    }
  }

  private async recordRefusal(
    item: OutboxItem,
    refusal: ApiError,
  ): Promise<void> {
    const { store, syncCache } = this.options;
    if (!item.isDiscardable) {
      // Stored first, so that the refusal survives if the form stops waiting.
      await store.update(item.id, { state: 'failed', errorCode: refusal.code });
    }
    const listener = this.outcomeListeners.get(item.id);
    listener?.({ refusal });
    if (listener || item.isDiscardable) {
      await store.remove(item.id);
    }
    // A refusal usually means that the cache is behind the server.
    syncCache();
  }

  private async scheduleRetry(item: OutboxItem, error: unknown): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const { store, clock } = this.options;
    const attemptCount = item.attemptCount + 1;
    const errorCode = error instanceof ApiError ? error.code : null;
    this.retryTimers.set(
      item.recordId,
      clock.startTimer(
        () => this.sendRecordItems(item.recordId),
        getRetryDelayMs(attemptCount),
      ),
    );
    await store
      .update(item.id, { attemptCount, errorCode })
      .catch(logFailure('outbox update'));
  }
}

function isQueued(item: OutboxItem): boolean {
  return item.state === 'queued';
}
