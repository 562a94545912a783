import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { PhotoPickResult, PhotoSource, TemporaryFile } from '../types';
import { requestCameraPermission } from './permissionService';

/** Without a size and a quality, iOS can label HEIC bytes as JPEG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.9,
};

function toTemporaryFile({ uri, width, fileSize }: Asset): TemporaryFile {
  // iOS returns an empty asset for a photo that it cannot load from iCloud.
  if (!uri || !width || !fileSize) {
    throw new Error(
      `Image picker returned an unreadable asset: width=${width}, fileSize=${fileSize}`,
    );
  }
  return { uri };
}

function toPickResult(
  { didCancel, errorCode, errorMessage, assets = [] }: ImagePickerResponse,
  maxCount: number,
): PhotoPickResult {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
  }
  if (didCancel || assets.length === 0) {
    return { status: 'cancelled' };
  }
  // Android's fallback document picker ignores selectionLimit.
  const files = assets.slice(0, maxCount).map(toTemporaryFile);
  return { status: 'picked', files };
}

export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoPickResult> {
  if (source === 'gallery') {
    const response = await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: maxCount,
    });
    return toPickResult(response, maxCount);
  }

  // Without the permission, iOS opens a black viewfinder and reports no error.
  const permission = await requestCameraPermission();
  if (permission !== 'granted') {
    return { status: permission };
  }
  const response = await launchCamera({
    ...PICKER_OPTIONS,
    presentationStyle: 'fullScreen',
  });
  return toPickResult(response, maxCount);
}
