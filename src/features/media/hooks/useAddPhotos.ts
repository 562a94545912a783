import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import type { PhotoSource, TemporaryFile } from '@/services/device/types';
import { useWorkspace } from '@/services/workspace/hooks';

const MAX_PHOTO_EDGE_PX = 1600;

export interface AddPhotosOptions {
  currentCount: number;
  maxCount: number;
  /** Receives files that are already in the media store. A rejection is shown. */
  onAdd(remoteKeys: string[]): unknown;
  /** The picker opens once this resolves. A rejection is shown instead. */
  onPickerOpen?(): Promise<void>;
  onPickerClose?(): void;
}

export interface PhotoProblem {
  title?: string;
  message: string;
  isPermissionDenied?: boolean;
}

export function useAddPhotos({
  currentCount,
  maxCount,
  onAdd,
  onPickerOpen,
  onPickerClose,
}: AddPhotosOptions) {
  const { t } = useTranslation();
  const { images } = useDevice();
  const { media } = useWorkspace();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const remainingCount = maxCount - currentCount;

  function reportFailure(error: unknown): void {
    console.warn('adding a photo failed', error);
    setProblem({ message: t('media.photoFailed') });
  }

  async function storePhotos(files: TemporaryFile[]): Promise<void> {
    if (files.length > remainingCount) {
      setProblem({ message: t('media.overLimit', { max: maxCount }) });
    }
    const remoteKeys: string[] = [];
    // One at a time: a decoded photo takes tens of megabytes.
    for (const file of files.slice(0, remainingCount)) {
      try {
        const jpeg = await images.resizeToJpeg(file.uri, MAX_PHOTO_EDGE_PX);
        remoteKeys.push(await media.addFile(jpeg, 'jpg'));
      } catch (error) {
        reportFailure(error);
      }
    }
    if (remoteKeys.length > 0) {
      await onAdd(remoteKeys);
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (remainingCount <= 0) {
      setProblem({ message: t('media.limitReached', { max: maxCount }) });
      return;
    }
    setProblem(null);
    setIsBusy(true);
    try {
      await onPickerOpen?.();
      const result = await images.pickPhotos(source, remainingCount);
      if (result.status === 'picked') {
        await storePhotos(result.files);
      } else if (result.status === 'denied') {
        setProblem({
          title: t(`media.denied.${source}.title`),
          message: t(`media.denied.${source}.message`),
          isPermissionDenied: true,
        });
      } else if (result.status === 'unavailable') {
        setProblem({ message: t(`media.unavailable.${source}`) });
      }
    } catch (error) {
      reportFailure(error);
    } finally {
      onPickerClose?.();
      setIsBusy(false);
    }
  }

  return { addPhotos, isBusy, problem };
}
