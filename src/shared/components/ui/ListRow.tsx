import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ColorName, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** In points at the default text size. Below it, `trailing` moves under the text. */
const MIN_TEXT_WIDTH = 100;

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Appears under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
}

/** Has no horizontal padding: its `RowGroup` or sheet supplies it. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps) {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const style = tw`min-h-12 flex-row items-center gap-3 py-3`;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View
        style={tw`flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5`}
      >
        <View
          style={[tw`shrink grow`, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children ? <View style={tw`mt-1.5`}>{children}</View> : null}
        </View>
        {trailing ? <View style={tw`max-w-full`}>{trailing}</View> : null}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
