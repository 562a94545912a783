import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'section'];

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant)
    ? 'muted'
    : 'foreground';
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        style,
      ]}
      {...props}
    />
  );
}
