import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

/** In points at the default text size. Below it, a name goes above its cells. */
const MIN_INLINE_NAME_WIDTH = 360;

interface GridLineProps {
  name?: ReactNode;
  /** Seven cells. */
  children: ReactNode;
}

/** Aligns the cells of the header and of every row. */
export function GridLine({ name, children }: GridLineProps) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_NAME_WIDTH;
  return (
    <View style={tw.style('px-2', isInline && 'flex-row items-center')}>
      <View style={tw.style('pl-1', isInline && 'w-[22%]')}>{name}</View>
      <View style={tw.style('flex-row', isInline && 'flex-1')}>{children}</View>
    </View>
  );
}
