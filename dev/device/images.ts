import type { ImageService } from '@/services/device/types';
import { isSettingOn } from '../phoneSettings';
import { createTemporaryFile, readBlob, readDataUri } from './blobs';
import { chooseFiles } from './chooseFiles';

const JPEG_QUALITY = 0.8;

async function encodeJpeg(uri: string, maxEdgePx: number): Promise<Blob> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`no 2D context for resizing ${uri}`);
  }
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const images: ImageService = {
  async pickPhotos(source, maxCount) {
    if (isSettingOn(`${source}Denied`)) {
      return { status: 'denied' };
    }
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'gallery' && maxCount > 1,
    });
    return files.length === 0
      ? { status: 'cancelled' }
      : {
          status: 'picked',
          files: files.slice(0, maxCount).map(createTemporaryFile),
        };
  },
  resizeToJpeg: async (uri, maxEdgePx) =>
    createTemporaryFile(await encodeJpeg(uri, maxEdgePx)),
  createThumbnailDataUri: async (uri, maxEdgePx) =>
    readDataUri(await encodeJpeg(uri, maxEdgePx)),
};
