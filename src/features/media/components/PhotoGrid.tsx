import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '@/services/api/generated/limits';
import { useConfirm } from '@/shared/components';
import { useTheme } from '@/theme';

import type { AddPhotosOptions } from '../hooks/useAddPhotos';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps extends Pick<
  AddPhotosOptions,
  'onPickerOpen' | 'onPickerClose'
> {
  remoteKeys: string[];
  /** Defaults to a visit's limit. */
  maxCount?: number;
  /** Shows the add tile. */
  onAdd?: AddPhotosOptions['onAdd'];
  /** Shows a remove button on each photo. It fires after the user confirms. */
  onRemove?(remoteKey: string): void;
}

export function PhotoGrid({
  remoteKeys,
  maxCount = limits.maxVisitPhotos,
  onAdd,
  onRemove,
  ...pickerCallbacks
}: PhotoGridProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmRemoval(remoteKey: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('media.removeConfirmation.title'),
      message: t('media.removeConfirmation.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove?.(remoteKey);
    }
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {remoteKeys.map((remoteKey, index) => (
        <PhotoTile
          key={remoteKey}
          remoteKey={remoteKey}
          position={index + 1}
          total={remoteKeys.length}
          onPress={() =>
            navigation.navigate('PhotoGallery', {
              remoteKeys,
              initialIndex: index,
            })
          }
          onRemove={onRemove && (() => confirmRemoval(remoteKey))}
        />
      ))}
      {onAdd && (
        <AddPhotoTile
          currentCount={remoteKeys.length}
          maxCount={maxCount}
          onAdd={onAdd}
          {...pickerCallbacks}
        />
      )}
    </View>
  );
}
