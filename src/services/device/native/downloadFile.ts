import RNFS from 'react-native-fs';

import { createId } from '../../runtime/createId';
import type { DownloadRequest, DownloadResult } from '../types';
import { removeIfExists, toFileUri } from './fileSystem';

const STALL_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

type ResponseMetadata = Omit<DownloadResult, 'file'>;

function streamToFile(
  { url, headers, onProgress }: DownloadRequest,
  toFile: string,
): Promise<ResponseMetadata> {
  return new Promise((resolve, reject) => {
    let contentType: string | null = null;

    RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: response => {
        contentType = new Headers(response.headers).get('Content-Type');
      },
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // iOS never settles the promise of an interrupted, resumable transfer.
      resumable: () => reject(new Error(`Download was interrupted: ${url}`)),
    }).promise.then(
      ({ statusCode }) => resolve({ status: statusCode, contentType }),
      reject,
    );
  });
}

/** react-native-fs discards an error response's body, so this repeats the GET. */
async function fetchErrorResponseToFile(
  { url, headers }: DownloadRequest,
  toFile: string,
): Promise<ResponseMetadata> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (response.ok) {
      throw new Error(`Download failed with a transient status: ${url}`);
    }
    await RNFS.writeFile(toFile, await response.text(), 'utf8');
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type'),
    };
  } finally {
    clearTimeout(timer);
  }
}

export async function downloadFile(
  request: DownloadRequest,
): Promise<DownloadResult> {
  const toFile = `${RNFS.CachesDirectoryPath}/download-${createId()}`;
  try {
    let metadata = await streamToFile(request, toFile);
    if (metadata.status >= 300) {
      metadata = await fetchErrorResponseToFile(request, toFile);
    }
    return { ...metadata, file: { uri: toFileUri(toFile) } };
  } catch (error) {
    await removeIfExists(toFile);
    throw error;
  }
}
