import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from './typography';

/** True at text sizes where side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
