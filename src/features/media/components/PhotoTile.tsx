import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/services/workspace/hooks';
import { Icon, Touchable } from '@/shared/components';
import { useTheme } from '@/theme';

export const PHOTO_TILE_CLASSES =
  'h-20 w-20 items-center justify-center rounded-control';

interface PhotoTileProps {
  remoteKey: string;
  /** Starts at 1. */
  position: number;
  total: number;
  onPress(): void;
  onRemove?(): void;
}

export function PhotoTile({
  remoteKey,
  position,
  total,
  onPress,
  onRemove,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { data: uri, isError } = useMediaUri(remoteKey);
  return (
    <View>
      <Touchable
        aria-label={t('media.photoPosition', { position, total })}
        onPress={onPress}
        style={tw.style(PHOTO_TILE_CLASSES, 'overflow-hidden bg-neutralTint')}
      >
        {uri ? (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon
            name={isError ? 'image-off-outline' : 'image-outline'}
            size={24}
          />
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('media.removePhoto', { position })}
          onPress={onRemove}
          style={tw`absolute -right-2.5 -top-2.5 items-center justify-center`}
        >
          <View style={tw`rounded-full bg-scrim/70 p-1`}>
            <Icon name="close" size={14} color="paper" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
