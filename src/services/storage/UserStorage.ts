import type { KeyValueStorage } from '../device/types';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
// Android cannot read a row above 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_VALUE_BYTES = 1_900_000;
const MAX_BYTES_PER_UNIT = 3;
// Older Android SQLite binds at most 999 parameters.
const MAX_KEYS_PER_CALL = 500;

/** JSON values under one user's ID. */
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
      .filter(key => key.startsWith(this.userPrefix + prefix))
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
    const serializedEntries = Object.entries(entries).map(([key, value]) => [
      this.userPrefix + key,
      serializeValue(key, value),
    ]);
    await this.storage.setMany(Object.fromEntries(serializedEntries));
  }

  async remove(keys: string[]): Promise<void> {
    for (const batch of this.createKeyBatches(keys)) {
      await this.storage.removeMany(batch);
    }
  }

  private async readMany<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const batch of this.createKeyBatches(keys)) {
      const entries = await this.storage.getMany(batch);
      for (const [key, json] of Object.entries(entries)) {
        if (json !== null) {
          values.set(key.slice(this.userPrefix.length), JSON.parse(json));
        }
      }
    }
    return values;
  }

  private createKeyBatches(keys: string[]): string[][] {
    const batches: string[][] = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
      const batch = keys.slice(index, index + MAX_KEYS_PER_CALL);
      batches.push(batch.map(key => this.userPrefix + key));
    }
    return batches;
  }
}

function serializeValue(key: string, value: unknown): string {
  const json = JSON.stringify(value);
  const mayExceedLimit = json.length * MAX_BYTES_PER_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && new Blob([json]).size > MAX_VALUE_BYTES) {
    throw new Error(`value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return json;
}
