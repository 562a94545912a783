import { useColorScheme } from 'react-native';
import { create, type TailwindFn } from 'twrnc';

import { type Colors, darkColors, lightColors } from './colors';
import { radii } from './radii';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Colour classes use the token names, as in `bg-primaryTint`. */
  tw: TailwindFn;
}

function createTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  const tw = create({ theme: { extend: { colors, borderRadius: radii } } });
  return { scheme, colors, tw };
}

const lightTheme = createTheme('light', lightColors);
const darkTheme = createTheme('dark', darkColors);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
