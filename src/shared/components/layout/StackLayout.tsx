import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/shared/navigation/useGoBack';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { type IconAction, IconButton, InlineMessage, Text } from '../ui';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

export interface StackLayoutProps extends ScreenBodyProps {
  title: string;
  action?: IconAction;
  /** Part of the white header, under the title. */
  subHeader?: ReactNode;
  banner?: ReactNode;
  /** The bottom action bar. */
  footer?: ReactNode;
  /** Appears in the bottom action bar, where scrolling cannot hide it. */
  error?: string | null;
}

export function StackLayout({
  title,
  action,
  subHeader,
  banner,
  footer,
  error,
  ...bodyProps
}: StackLayoutProps) {
  const { t } = useTranslation();
  const { tw, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const hasActionBar = Boolean(footer || error);
  return (
    <ScreenFrame hasDarkHeader={scheme === 'dark'} bottomInset={insets.bottom}>
      <View
        style={[
          tw`border-b border-border bg-surface`,
          { paddingTop: insets.top },
        ]}
      >
        <View style={tw`min-h-13 flex-row items-center px-1.5`}>
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={goBack}
          />
          <Text
            role="heading"
            variant="rowTitle"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={tw`flex-1 py-1 text-center`}
          >
            {title}
          </Text>
          <View style={tw`w-12`}>{action && <IconButton {...action} />}</View>
        </View>
        {subHeader ? <View style={tw`px-4 pb-3`}>{subHeader}</View> : null}
      </View>
      {banner}
      <ScreenBody {...bodyProps} />
      <View
        style={[
          hasActionBar && tw`border-t border-border bg-surface`,
          { paddingBottom: insets.bottom },
        ]}
      >
        {hasActionBar && (
          <View style={tw`gap-2 px-4 py-3`}>
            <InlineMessage message={error} />
            {footer}
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}
