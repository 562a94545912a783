import type { FileStore, TemporaryFile } from '../device/types';
import { createId } from '../runtime/createId';
import { logFailure } from '../runtime/logFailure';

/** Files that one screen uploads or shares, and that no record refers to. */
export class TransientFileStore {
  private readonly directoryPath: string;

  constructor(
    userId: string,
    private readonly files: FileStore,
  ) {
    this.directoryPath = `users/${userId}/transient`;
  }

  /** Moves `file` into the file store and returns its path. */
  async addFile(file: TemporaryFile): Promise<string> {
    const path = `${this.directoryPath}/${createId()}`;
    await this.files.moveIn(file, path);
    return path;
  }

  /** Never rejects, since `removeAllFiles` takes what remains at next start. */
  removeFile(path: string): Promise<void> {
    return this.files.remove(path).catch(logFailure('transient file removal'));
  }

  async removeAllFiles(): Promise<void> {
    for (const { name } of await this.files.list(this.directoryPath)) {
      await this.files.remove(`${this.directoryPath}/${name}`);
    }
  }
}
