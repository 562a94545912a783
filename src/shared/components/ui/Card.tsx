import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?(): void;
  hasError?: boolean;
}

export function Card({
  onPress,
  hasError = false,
  style,
  ...props
}: CardProps) {
  const { tw } = useTheme();
  const cardStyle = [
    tw.style(
      'rounded-card border bg-surface p-3.5',
      hasError ? 'border-danger' : 'border-border',
    ),
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}
