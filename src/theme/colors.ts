export const lightColors = {
  primary: '#0b5d66',
  primaryTint: '#e3f2f3',
  onPrimary: '#ffffff',
  header: '#0b5d66',
  headerTile: '#286f77',
  onHeader: '#ffffff',
  onHeaderMuted: '#dcedee',
  background: '#f5f7f8',
  surface: '#ffffff',
  border: '#e3e7ea',
  foreground: '#17232b',
  muted: '#55636d',
  success: '#166534',
  successTint: '#dcfce7',
  warning: '#92400e',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  info: '#075985',
  infoTint: '#e0f2fe',
  review: '#5b21b6',
  reviewTint: '#ede9fe',
  neutral: '#4b5563',
  neutralTint: '#eceff2',
  badge: '#fbbf24',
  onBadge: '#17232b',
  paper: '#ffffff',
  scrim: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#5cc8d1',
  primaryTint: '#12353a',
  onPrimary: '#06282c',
  header: '#0c3a40',
  headerTile: '#295257',
  onHeaderMuted: '#cfe6e8',
  background: '#0e1519',
  surface: '#182227',
  border: '#2a373e',
  foreground: '#edf2f4',
  muted: '#a3b1ba',
  success: '#86efac',
  successTint: '#12351f',
  warning: '#fcd34d',
  warningTint: '#3b2c0c',
  danger: '#fca5a5',
  dangerTint: '#421a1a',
  info: '#7dd3fc',
  infoTint: '#0f3044',
  review: '#c4b5fd',
  reviewTint: '#2b2050',
  neutral: '#c3ccd3',
  neutralTint: '#26323a',
};

/** A text colour that has a matching `<tone>Tint` background. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'info' | 'review' | 'neutral';
