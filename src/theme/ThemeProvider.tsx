import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { SchemeContext } from './useTheme';

/** Subscribes to the appearance once, instead of in every component that has a style. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
