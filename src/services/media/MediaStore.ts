import { ApiError, hasStatus } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { uploadMedia } from '../api/endpoints/media.api';
import type { FileStore, TemporaryFile } from '../device/types';
import { createId } from '../runtime/createId';
import type { FileDownloader } from './downloadFile';

const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

type MediaExtension = keyof typeof MIME_TYPES;

interface MediaStoreOptions {
  userId: string;
  files: FileStore;
  api: ApiClient;
  downloadFile: FileDownloader;
}

/**
 * One user's photos and PDFs. The phone chooses a file's `remoteKey`, which is
 * also its local name, so a record can name a file before it is uploaded.
 */
export class MediaStore {
  private readonly directoryPath: string;
  private readonly pendingDownloads = new Map<string, Promise<void>>();
  /** A form or a visit may still be about to name these files. */
  private readonly addedKeys = new Set<string>();

  constructor(private readonly options: MediaStoreOptions) {
    this.directoryPath = `users/${options.userId}/media`;
  }

  /** Moves `file` into durable storage and returns its `remoteKey`. */
  async addFile(
    file: TemporaryFile,
    extension: MediaExtension,
  ): Promise<string> {
    const remoteKey = `${createId()}.${extension}`;
    this.addedKeys.add(remoteKey);
    await this.options.files.moveIn(file, this.getPath(remoteKey));
    return remoteKey;
  }

  hasFile(remoteKey: string): Promise<boolean> {
    return this.options.files.exists(this.getPath(remoteKey));
  }

  /** Returns the file's path in the file store, downloading it if needed. */
  async ensureLocal(remoteKey: string): Promise<string> {
    if (!this.pendingDownloads.has(remoteKey)) {
      this.pendingDownloads.set(
        remoteKey,
        this.downloadIfAbsent(remoteKey).finally(() =>
          this.pendingDownloads.delete(remoteKey),
        ),
      );
    }
    await this.pendingDownloads.get(remoteKey);
    return this.getPath(remoteKey);
  }

  async upload(remoteKey: string): Promise<void> {
    // React Native reports a missing upload file as a network error.
    if (!(await this.hasFile(remoteKey))) {
      throw new ApiError({
        code: 'file_missing',
        message: `file ${remoteKey} is not in the media store`,
      });
    }
    const formData = new FormData();
    formData.append('key', remoteKey);
    await this.options.files.appendToFormData(formData, 'file', {
      path: this.getPath(remoteKey),
      name: remoteKey,
      mimeType: getMimeType(remoteKey),
    });
    try {
      await uploadMedia(this.options.api, formData);
    } catch (error) {
      // 409: this is a download of a file whose metadata the server removed.
      if (!hasStatus(error, 409)) {
        throw error;
      }
    }
  }

  /** Never removes a file that was added through this instance. */
  async removeFiles(options: {
    exceptKeys: ReadonlySet<string>;
    modifiedBefore?: Date;
  }): Promise<void> {
    const { exceptKeys, modifiedBefore } = options;
    for (const file of await this.options.files.list(this.directoryPath)) {
      const isRecent = modifiedBefore && file.modifiedAt >= modifiedBefore;
      const isInUse =
        exceptKeys.has(file.name) || this.addedKeys.has(file.name);
      if (!isRecent && !isInUse) {
        await this.options.files.remove(this.getPath(file.name));
      }
    }
  }

  private getPath(remoteKey: string): string {
    return `${this.directoryPath}/${remoteKey}`;
  }

  private async downloadIfAbsent(remoteKey: string): Promise<void> {
    if (!(await this.hasFile(remoteKey))) {
      const file = await this.options.downloadFile({
        path: `/media/${remoteKey}`,
        mimeType: getMimeType(remoteKey),
      });
      await this.options.files.moveIn(file, this.getPath(remoteKey));
    }
  }
}

function getMimeType(remoteKey: string): string {
  return MIME_TYPES[remoteKey.split('.').pop() as MediaExtension];
}
