import type { ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';

import { useTheme } from '@/theme';

import { Fab, type FabProps } from '../ui';
import { FormScrollView } from './FormScrollView';

export interface ScreenBodyProps {
  /** Stays above the scrolling content: segments, a search field. */
  toolbar?: ReactNode;
  /** Set it to false for a list or a viewer, which then fills the body unpadded. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  fab?: FabProps;
  children: ReactNode;
}

export function ScreenBody({
  toolbar,
  isScrollable = true,
  scrollRef,
  fab,
  children,
}: ScreenBodyProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1`}>
      {toolbar ? <View style={tw`gap-2 px-4 pt-3`}>{toolbar}</View> : null}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={tw.style(
            'grow gap-2.5 px-4 pt-3',
            fab ? 'pb-20' : 'pb-6',
          )}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      {fab && <Fab {...fab} />}
    </View>
  );
}
