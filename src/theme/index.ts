export { type ColorName, type Colors, lightColors, type Tone } from './colors';
export { ThemeProvider } from './ThemeProvider';
export {
  MAX_CHROME_FONT_SCALE,
  type TextVariant,
  typography,
} from './typography';
export { useHasLargeText } from './useHasLargeText';
export { type Theme, useTheme } from './useTheme';
