import type { KeyValueStorage } from '../device/types';
import { getOwnerKey, isPartKey, listPartKeys, splitIntoRows } from './rows';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** JSON values of any size under one user's ID. */
export class UserStorage {
  private readonly userPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.userPrefix = `users/${userId}/`;
  }

  /** Refuses data of a later release, which this one could damage. */
  async ensureFormatVersion(): Promise<void> {
    const storedVersion = await this.read<number>(FORMAT_VERSION_KEY);
    if (storedVersion === undefined) {
      await this.write({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
    } else if (storedVersion !== FORMAT_VERSION) {
      throw new Error(
        `stored format version is ${storedVersion}, expected ${FORMAT_VERSION}`,
      );
    }
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter(
        key => key.startsWith(this.userPrefix + prefix) && !isPartKey(key),
      )
      .map(key => key.slice(this.userPrefix.length));
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key])).get(key);
  }

  async readByPrefix<Value>(prefix: string): Promise<Map<string, Value>> {
    return this.readMany(await this.listKeys(prefix));
  }

  /** Writes all of `entries` or none. */
  async write(entries: Record<string, unknown>): Promise<void> {
    const rows = Object.entries(entries).flatMap(([key, value]) =>
      splitIntoRows(this.userPrefix + key, JSON.stringify(value)),
    );
    await this.storage.setMany(Object.fromEntries(rows));
  }

  async remove(keys: string[]): Promise<void> {
    const rowKeys = new Set(keys.map(key => this.userPrefix + key));
    const partKeys = (await this.storage.getAllKeys()).filter(
      key => isPartKey(key) && rowKeys.has(getOwnerKey(key)),
    );
    // Parts go last, so that an interruption leaves no value without its parts.
    await this.storage.removeMany([...rowKeys, ...partKeys]);
  }

  private async readMany<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    const rows = await this.storage.getMany(
      keys.map(key => this.userPrefix + key),
    );
    for (const [key, row] of Object.entries(rows)) {
      if (row !== null) {
        const partKeys = listPartKeys(key, row);
        const json = partKeys.length > 0 ? await this.readParts(partKeys) : row;
        values.set(key.slice(this.userPrefix.length), JSON.parse(json));
      }
    }
    return values;
  }

  private async readParts(partKeys: string[]): Promise<string> {
    const parts = await this.storage.getMany(partKeys);
    return partKeys.map(key => parts[key]).join('');
  }
}
