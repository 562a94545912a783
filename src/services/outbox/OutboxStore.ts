import { Mutex } from 'async-mutex';
import { Observable } from '../runtime/Observable';
import type { UserStorage } from '../storage/UserStorage';
import type { OutboxItem } from './types';

const OUTBOX_PREFIX = 'outbox/';
const EPOCH_KEY = 'outboxEpoch';

/** The outbox's items in order. Memory changes only after storage has. */
export class OutboxStore {
  readonly items = new Observable<readonly OutboxItem[]>([]);
  /** The last database epoch seen. Unlike the cache, it outlives a sign-out. */
  epoch: string | null = null;
  private readonly mutex = new Mutex();

  constructor(private readonly storage: UserStorage) {}

  async load(): Promise<void> {
    this.epoch = (await this.storage.read<string>(EPOCH_KEY)) ?? null;
    const items = await this.storage.readByPrefix<OutboxItem>(OUTBOX_PREFIX);
    this.items.setValue(
      [...items.values()].sort(
        (first, second) => first.sequence - second.sequence,
      ),
    );
  }

  async setEpoch(epoch: string): Promise<void> {
    if (epoch !== this.epoch) {
      await this.storage.write({ [EPOCH_KEY]: epoch });
      this.epoch = epoch;
    }
  }

  getItem(id: string): OutboxItem | undefined {
    return this.items.getValue().find(item => item.id === id);
  }

  /** Does nothing if an item has the same ID. */
  append(newItem: Omit<OutboxItem, 'sequence'>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getItem(newItem.id)) {
        return;
      }
      const items = this.items.getValue();
      const sequence = (items[items.length - 1]?.sequence ?? 0) + 1;
      const item = { ...newItem, sequence };
      await this.storage.write({ [OUTBOX_PREFIX + item.id]: item });
      this.items.setValue([...items, item]);
    });
  }

  update(id: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedItem = this.getItem(id);
      if (!storedItem) {
        return;
      }
      const updatedItem = { ...storedItem, ...changes };
      await this.storage.write({ [OUTBOX_PREFIX + id]: updatedItem });
      this.items.setValue(
        this.items
          .getValue()
          .map(item => (item.id === id ? updatedItem : item)),
      );
    });
  }

  remove(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.remove([OUTBOX_PREFIX + id]);
      this.items.setValue(this.items.getValue().filter(item => item.id !== id));
    });
  }
}
