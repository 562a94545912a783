import cyrillicUrl from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import latinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconsUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

// The app uses the platform's font. Inter takes the first name after Apple's in
// react-native-web's system font stack.
const SYSTEM_FONT_FAMILY = 'Segoe UI';

/** Loads every font up front, because the network may be off later. */
export async function loadFonts(): Promise<void> {
  const fonts = [
    new FontFace('MaterialDesignIcons', `url(${iconsUrl})`),
    ...[cyrillicUrl, latinExtendedUrl, latinUrl].map(
      url =>
        new FontFace(SYSTEM_FONT_FAMILY, `url(${url})`, { weight: '100 900' }),
    ),
  ];
  for (const font of await Promise.all(fonts.map(face => face.load()))) {
    document.fonts.add(font);
  }
}
