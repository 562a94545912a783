import { ApiError } from '../api/ApiError';
import type { WriteSender } from '../api/writeRequest';
import type { MediaStore } from '../media/MediaStore';
import { logFailure } from '../runtime/logFailure';
import type { OutboxStore } from './OutboxStore';
import type { OutboxItem } from './types';

export interface SendDependencies {
  store: OutboxStore;
  media: Pick<MediaStore, 'hasFile' | 'upload'>;
  sendWrite: WriteSender;
}

/** Uploads the item's files, then sends its request and returns the response. */
export async function sendItem(
  item: OutboxItem,
  dependencies: SendDependencies,
): Promise<unknown> {
  const { media, sendWrite } = dependencies;
  for (const key of item.mediaKeys) {
    // The server may hold a file that the phone lacks, so the request decides.
    if (!item.uploadedMediaKeys.includes(key) && (await media.hasFile(key))) {
      await uploadFile(item.id, key, dependencies);
    }
  }
  try {
    return await sendWrite(item.request, item.id);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'media_missing')) {
      throw error;
    }
    for (const key of item.mediaKeys.filter(name => name in error.fields)) {
      await uploadFile(item.id, key, dependencies);
    }
    return sendWrite(item.request, item.id);
  }
}

async function uploadFile(
  itemId: string,
  key: string,
  { store, media }: SendDependencies,
): Promise<void> {
  await media.upload(key);
  const uploadedKeys = store.getItem(itemId)?.uploadedMediaKeys ?? [];
  // Progress only avoids a second upload, so full storage must not stop the item.
  await store
    .update(itemId, {
      uploadedMediaKeys: [...new Set([...uploadedKeys, key])],
    })
    .catch(logFailure('upload progress write'));
}
