import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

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
  const style = tw`min-h-12 flex-row items-center gap-3 py-3`;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={tw`flex-1`}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children ? <View style={tw`mt-1.5`}>{children}</View> : null}
      </View>
      {trailing ? <View style={tw`max-w-[45%]`}>{trailing}</View> : null}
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
