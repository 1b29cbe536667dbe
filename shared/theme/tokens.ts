export const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFDF8',
  surfaceVariant: '#F5EFE6',
  outline: '#E8DFD3',
  onSurface: '#2C241C',
  onSurfaceVariant: '#6B5E52',
  primary: '#7A1F2B',
  primaryContainer: '#F5E8EA',
  onPrimary: '#FFFFFF',
  onPrimaryVariant: '#F3CF8B',
  selection: '#3B3F8F',
  selectionContainer: '#E9EBF9',
  onSelection: '#FFFFFF',
  scrim: 'rgba(44, 36, 28, 0.45)',
  /** For graphics only: its contrast is too low for text. */
  tertiary: '#D8901F',
  success: '#1B6B3A',
  successContainer: '#EAF5EE',
  warning: '#8D4903',
  warningContainer: '#FBEEDB',
  error: '#B42318',
  errorContainer: '#FBEAE8',
  /** The backdrop of the bundled images, which is the same in both themes. */
  imageBackground: '#F4F8FB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0D10',
  surface: '#13161B',
  surfaceVariant: '#1A1E25',
  outline: 'rgba(255, 255, 255, 0.12)',
  onSurface: '#E0E0E1',
  onSurfaceVariant: '#A1A2A4',
  primary: '#D28994',
  primaryContainer: '#30222A',
  onPrimary: '#13161B',
  onPrimaryVariant: '#3A1A20',
  selection: '#A9ADF2',
  selectionContainer: '#22253D',
  onSelection: '#13161B',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tertiary: '#E2BA70',
  success: '#7FD8A4',
  successContainer: '#12241A',
  warning: '#E2BA70',
  warningContainer: '#2B2011',
  error: '#FF9D8F',
  errorContainer: '#2C1417',
  imageBackground: '#F4F8FB',
};

/** A foreground color that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'selection' | 'success' | 'warning' | 'error';

export const shadows = {
  card: '0 2px 10px rgba(44, 36, 28, 0.05)',
  floating: '0 8px 24px rgba(20, 14, 8, 0.16)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radii = { small: 10, control: 14, card: 20, capsule: 999 };

export const sizes = { touchTarget: 48, tabBarHeight: 68, maxContentWidth: 640 };

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};
export type FontWeight = keyof typeof fontFamilies;

/** The cap on the system and in-app text sizes combined. */
export const MAX_FONT_SCALE = 2;

/** Large headings scale less, so that one long word still fits a 320-point screen. */
export const typography = {
  display: { fontSize: 34, lineHeight: 42, weight: 'semibold', maxScale: 1.2 },
  headline: { fontSize: 26, lineHeight: 34, weight: 'semibold', maxScale: 1.3 },
  title: { fontSize: 20, lineHeight: 28, weight: 'semibold', maxScale: 1.6 },
  stem: { fontSize: 17, lineHeight: 26, weight: 'medium', maxScale: 1.85 },
  subtitle: { fontSize: 16, lineHeight: 24, weight: 'medium', maxScale: 1.9 },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', maxScale: MAX_FONT_SCALE },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_FONT_SCALE },
  tabLabel: { fontSize: 11, lineHeight: 16, weight: 'medium', maxScale: 1 },
} as const;
export type TextVariant = keyof typeof typography;
