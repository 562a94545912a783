import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { RenderItemInfo } from 'react-native-awesome-gallery';

import { getErrorMessage } from '@/features/workspace';
import { logFailure } from '@/services/runtime/logFailure';
import { useMediaUri } from '@/services/workspace/hooks';
import { ErrorState } from '@/shared/components';
import { useTheme } from '@/theme';

interface GalleryPhotoProps extends RenderItemInfo<string> {
  label: string;
}

export function GalleryPhoto({
  item: remoteKey,
  label,
  setImageDimensions,
}: GalleryPhotoProps) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { data: uri, error, refetch } = useMediaUri(remoteKey);
  const reportDimensions = useEffectEvent(setImageDimensions);

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => reportDimensions({ width, height }),
        logFailure('reading the photo size'),
      );
    }
  }, [uri]);

  if (uri) {
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={tw`absolute inset-0 justify-center bg-background`}>
      {error ? (
        <ErrorState
          title={t('media.photoUnavailable')}
          message={getErrorMessage(error)}
          onRetry={() => refetch()}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primary}
        />
      )}
    </View>
  );
}
