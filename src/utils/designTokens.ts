const lightPalette = {
  background: '#F5F8F3',
  surface: '#FFFFFF',
  divider: '#E2E9E0',
  outline: '#7D8A81',
  text: '#16261C',
  textMuted: '#5B6B60',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F6DC',
  info: '#29476F',
  infoContainer: '#E6F0FB',
  infoFill: '#B9D2F0',
  accent: '#8A5F00',
  accentContainer: '#FCF2D9',
  accentFill: '#EDB94A',
  onAccentFill: '#3D2B00',
  error: '#B93A32',
  errorContainer: '#FCE9E6',
  sheetHeader: '#14492A',
  /** The selected day of a calendar. */
  selection: '#14492A',
  snackbar: '#16261C',
  scrim: 'rgba(8, 16, 12, 0.56)',
  /** The deep green of gradients, and the content drawn on it in both themes. */
  brandStart: '#0F3F26',
  brandEnd: '#256B2C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E1EFE0',
  onBrandAccent: '#F6D782',
  onBrandPositive: '#A5D98C',
  brandHighlight: 'rgba(255, 255, 255, 0.14)',
  brandShade: 'rgba(0, 0, 0, 0.2)',
  /** The mosque illustration. */
  skyStart: '#0F3F26',
  skyEnd: '#2E7D32',
  farHill: '#3B8C3F',
  nearHill: '#2A7232',
  minaret: '#73BB69',
  dome: '#A5D98C',
  archway: '#1C5A2B',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...lightPalette,
  background: '#0D1512',
  surface: '#17221D',
  divider: '#27352E',
  text: '#EAF2EB',
  textMuted: '#9DB0A3',
  primary: '#74CE7C',
  onPrimary: '#0B2412',
  primaryContainer: '#1B3324',
  info: '#A9C7F0',
  infoContainer: '#18283A',
  infoFill: '#3A587D',
  accent: '#EDC464',
  accentContainer: '#332A14',
  error: '#F29188',
  errorContainer: '#3A1F1D',
  sheetHeader: '#12301F',
  selection: '#256138',
  snackbar: '#31433A',
  scrim: 'rgba(0, 0, 0, 0.68)',
  brandStart: '#0E2B1D',
  brandEnd: '#1D5530',
  skyStart: '#0A1B26',
  skyEnd: '#12392F',
  farHill: '#17463A',
  nearHill: '#0F3027',
  minaret: '#22604D',
  dome: '#2F7A62',
  archway: '#F6D782',
};

export const palettes: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: darkPalette,
};

/** A foreground colour with the pastel container that it is legible on. */
export const tones = {
  primary: {foreground: 'primary', container: 'primaryContainer'},
  info: {foreground: 'info', container: 'infoContainer'},
  accent: {foreground: 'accent', container: 'accentContainer'},
  error: {foreground: 'error', container: 'errorContainer'},
  neutral: {foreground: 'textMuted', container: 'background'},
  brand: {foreground: 'onBrand', container: 'brandHighlight'},
  gold: {foreground: 'onAccentFill', container: 'onBrandAccent'},
} as const satisfies Record<
  string,
  {foreground: ColorRole; container: ColorRole}
>;

export type Tone = keyof typeof tones;

export const spacingScale = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radiusScale = {
  input: 12,
  button: 14,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const elevationStyles = {
  card: {boxShadow: '0 2px 10px rgba(22, 38, 28, 0.05)'},
  raised: {boxShadow: '0 6px 16px rgba(8, 24, 14, 0.18)'},
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const textStyles = {
  display: {fontSize: 44, weight: 'bold'},
  title: {fontSize: 26, weight: 'bold'},
  banner: {fontSize: 22, weight: 'bold'},
  heading: {fontSize: 20, weight: 'semibold'},
  subheading: {fontSize: 16, weight: 'semibold'},
  paragraph: {fontSize: 16, weight: 'regular'},
  label: {fontSize: 14, weight: 'semibold'},
  body: {fontSize: 14, weight: 'regular'},
  captionStrong: {fontSize: 12, weight: 'semibold'},
  caption: {fontSize: 12, weight: 'regular'},
  footnoteStrong: {fontSize: 11, weight: 'semibold'},
  footnote: {fontSize: 11, weight: 'regular'},
} as const satisfies Record<string, {fontSize: number; weight: FontWeight}>;

export type TextVariant = keyof typeof textStyles;
