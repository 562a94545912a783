import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

/** In points at the default text size. Below it, a name goes above its cells. */
const MIN_INLINE_NAME_WIDTH = 360;

interface GridLineProps {
  name?: ReactNode;
  /** A long name goes above its cells at any width. */
  isNameLong?: boolean;
  /** Seven cells. */
  children: ReactNode;
}

/** Aligns the cells of the header and of every row. */
export function GridLine({ name, isNameLong, children }: GridLineProps) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasNameColumn = width / fontScale >= MIN_INLINE_NAME_WIDTH;
  const isNameAbove = isNameLong || !hasNameColumn;
  return (
    <View style={tw`px-2`}>
      {isNameAbove && (
        <View style={tw`flex-row flex-wrap items-center gap-x-2 pl-1`}>
          {name}
        </View>
      )}
      <View style={tw`flex-row`}>
        {hasNameColumn && (
          <View style={tw`w-[22%] justify-center pl-1`}>
            {!isNameAbove && name}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
