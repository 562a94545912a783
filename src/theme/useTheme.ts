import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { type Colors, darkColors, lightColors } from './colors';
import { radii } from './radii';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Colour classes use the token names, as in `bg-primaryTint`. */
  tw: TailwindFn;
}

const themes: Partial<Record<Theme['scheme'], Theme>> = {};

/** Creates each theme on first use, because resolving a Tailwind config delays the start. */
function getTheme(scheme: Theme['scheme']): Theme {
  const colors = scheme === 'dark' ? darkColors : lightColors;
  return (themes[scheme] ??= {
    scheme,
    colors,
    tw: create({ theme: { extend: { colors, borderRadius: radii } } }),
  });
}

export const SchemeContext = createContext<Theme['scheme']>('light');

export function useTheme(): Theme {
  return getTheme(useContext(SchemeContext));
}
