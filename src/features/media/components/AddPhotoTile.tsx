import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, RevealedView, Text, Touchable } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { type AddPhotosOptions, useAddPhotos } from '../hooks/useAddPhotos';
import { PhotoProblemMessage } from './PhotoProblemMessage';
import { PhotoSourceMenu } from './PhotoSourceMenu';
import { PHOTO_TILE_CLASSES } from './PhotoTile';

/** The last tile of a `PhotoGrid`, with any problem on a row under it. */
export function AddPhotoTile(options: AddPhotosOptions) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const menu = useDisclosure();
  const { addPhotos, isBusy, problem } = useAddPhotos(options);
  const isFull = options.currentCount >= options.maxCount;
  return (
    <>
      {isFull ? (
        <Text variant="secondary" style={tw`w-full`}>
          {t('media.limitReached', { max: options.maxCount })}
        </Text>
      ) : (
        <Touchable
          aria-label={t('media.addPhoto')}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={menu.open}
          style={tw.style(
            PHOTO_TILE_CLASSES,
            'border border-dashed border-primary',
          )}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="camera-plus-outline" size={26} color="primary" />
          )}
        </Touchable>
      )}
      {problem && (
        <RevealedView style={tw`w-full`}>
          <PhotoProblemMessage problem={problem} />
        </RevealedView>
      )}
      <PhotoSourceMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        onSelect={addPhotos}
      />
    </>
  );
}
