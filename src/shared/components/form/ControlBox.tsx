import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

interface ControlBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The bordered surface of an input, a select or a picker. */
export function ControlBox({
  hasError = false,
  isFocused = false,
  isDisabled = false,
  children,
}: ControlBoxProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'flex-row items-center overflow-hidden rounded-control border border-border bg-surface',
        isFocused && 'border-primary',
        hasError && 'border-danger',
        isDisabled && 'bg-neutralTint',
      )}
    >
      {children}
    </View>
  );
}
