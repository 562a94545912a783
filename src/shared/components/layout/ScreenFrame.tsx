import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';

import { useTheme } from '@/theme';

interface ScreenFrameProps {
  hasDarkHeader: boolean;
  /** The height at the bottom that the keyboard may cover. */
  bottomInset?: number;
  children: ReactNode;
}

/** The root of a screen: its background, keyboard avoidance and status bar. */
export function ScreenFrame({
  hasDarkHeader,
  bottomInset = 0,
  children,
}: ScreenFrameProps) {
  const { tw } = useTheme();
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize the window, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={tw`flex-1 bg-background`}
    >
      {isFocused && (
        <StatusBar
          barStyle={hasDarkHeader ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}
