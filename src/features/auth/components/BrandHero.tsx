import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { useTheme } from '@/theme';

/** Under this window height, the full hero pushes the form's links out of view. */
const MIN_FULL_HERO_HEIGHT = 700;

export function BrandHero() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_HEIGHT;
  return (
    <View
      style={tw.style(
        'items-center bg-header px-6',
        isCompact ? 'py-4' : 'pb-11 pt-16',
      )}
    >
      <View
        style={tw`h-20 w-20 items-center justify-center rounded-sheet bg-headerTile`}
      >
        <Icon name="pipe-valve" size={48} color="onHeader" />
      </View>
      <Text role="heading" variant="display" color="onHeader" style={tw`mt-4`}>
        {t('common.appName')}
      </Text>
      {!isCompact && (
        <Text color="onHeaderMuted" style={tw`mt-0.5 text-center`}>
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}
