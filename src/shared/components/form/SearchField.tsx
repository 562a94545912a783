import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { Icon, IconButton } from '../ui';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** The placeholder and the accessibility label. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Input
      {...props}
      role="searchbox"
      label={label ?? t('common.search')}
      placeholder={label ?? t('common.search')}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={tw`-mr-1 pl-3`}>
          <Icon name="magnify" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
