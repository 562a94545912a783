import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';

import type { TemporaryFile } from '../types';
import { toAbsolutePath } from './fileSystem';

const JPEG_QUALITY = 80;
/** Both platforms apply the EXIF orientation before this rotation. */
const ROTATION_DEGREES = 0;
/** null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export async function resizeToJpeg(
  uri: string,
  maxEdgePx: number,
): Promise<TemporaryFile> {
  const image = await ImageResizer.createResizedImage(
    uri,
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri: image.uri };
}

export async function createThumbnailDataUri(
  uri: string,
  maxEdgePx: number,
): Promise<string> {
  const thumbnail = await resizeToJpeg(uri, maxEdgePx);
  const thumbnailPath = toAbsolutePath(thumbnail.uri);
  const base64 = await RNFS.readFile(thumbnailPath, 'base64');
  await RNFS.unlink(thumbnailPath);
  return `data:image/jpeg;base64,${base64}`;
}
