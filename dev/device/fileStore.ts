import * as indexedDb from 'idb-keyval';
import type {
  DownloadRequest,
  DownloadResult,
  FileStore,
} from '@/services/device/types';
import { createTemporaryFile, readBlob, readDataUri } from './blobs';

const DOWNLOAD_TIMEOUT_MS = 60_000;

async function downloadFile({
  url,
  headers,
  onProgress,
}: DownloadRequest): Promise<DownloadResult> {
  const response = await fetch(url, {
    headers,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const blob = await response.blob();
  onProgress?.(blob.size);
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type'),
    file: createTemporaryFile(blob),
  };
}

/** Keeps each file in IndexedDB under its path. */
export function createFileStore(store: indexedDb.UseStore): FileStore {
  async function readFile(path: string): Promise<File> {
    const file = await indexedDb.get<File>(path, store);
    if (!file) {
      throw new Error(`file ${path} does not exist`);
    }
    return file;
  }

  return {
    async moveIn(source, path) {
      const blob = await readBlob(source.uri);
      const name = path.slice(path.lastIndexOf('/') + 1);
      await indexedDb.set(
        path,
        new File([blob], name, { type: blob.type }),
        store,
      );
      URL.revokeObjectURL(source.uri);
    },
    exists: async path => (await indexedDb.get(path, store)) !== undefined,
    remove: path => indexedDb.del(path, store),
    async list(directoryPath) {
      const entries = await indexedDb.entries<string, File>(store);
      return entries
        .filter(([path, file]) => path === `${directoryPath}/${file.name}`)
        .map(([, file]) => ({
          name: file.name,
          modifiedAt: new Date(file.lastModified),
        }));
    },
    getByteCount: async path => (await readFile(path)).size,
    async readBase64(path) {
      const dataUri = await readDataUri(await readFile(path));
      return dataUri.slice(dataUri.indexOf(',') + 1);
    },
    getUri: async path => URL.createObjectURL(await readFile(path)),
    async appendToFormData(formData, fieldName, { path, name, mimeType }) {
      formData.append(
        fieldName,
        new File([await readFile(path)], name, { type: mimeType }),
      );
    },
    download: downloadFile,
  };
}
