import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import Gallery, { type GalleryRef } from 'react-native-awesome-gallery';

import { IconButton, StackLayout } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

import { GalleryPhoto } from '../components/GalleryPhoto';

export function PhotoGalleryScreen({ route }: ScreenProps<'PhotoGallery'>) {
  const { remoteKeys, initialIndex } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const galleryRef = useRef<GalleryRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function getPhotoLabel(index: number): string {
    return t('media.photoPosition', {
      position: index + 1,
      total: remoteKeys.length,
    });
  }

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    galleryRef.current?.setIndex(index, true);
  }

  return (
    <StackLayout
      title={getPhotoLabel(currentIndex)}
      isScrollable={false}
      footer={
        remoteKeys.length > 1 && (
          <View style={tw`flex-row justify-between`}>
            <IconButton
              icon="arrow-left"
              label={t('media.previousPhoto')}
              isDisabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <IconButton
              icon="arrow-right"
              label={t('media.nextPhoto')}
              isDisabled={currentIndex === remoteKeys.length - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </View>
        )
      }
    >
      <View
        style={tw`flex-1 overflow-hidden bg-scrim`}
        onLayout={event => setLayout(event.nativeEvent.layout)}
      >
        {layout && (
          <Gallery
            ref={galleryRef}
            data={remoteKeys}
            keyExtractor={remoteKey => remoteKey}
            initialIndex={initialIndex}
            onIndexChange={setCurrentIndex}
            containerDimensions={layout}
            numToRender={3}
            disableVerticalSwipe
            renderItem={info => (
              <GalleryPhoto {...info} label={getPhotoLabel(info.index)} />
            )}
          />
        )}
      </View>
    </StackLayout>
  );
}
