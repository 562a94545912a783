import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText, useTheme } from '@/theme';

/** Gives its children equal widths, and stacks them at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <View style={tw`gap-2`}>{children}</View>;
  }
  return (
    <View style={tw`flex-row items-center gap-2`}>
      {Children.map(
        children,
        child => child && <View style={tw`flex-1`}>{child}</View>,
      )}
    </View>
  );
}
