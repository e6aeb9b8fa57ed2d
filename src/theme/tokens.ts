const darkColors = {
  background: '#1a1a1a',
  surface: '#2a2a2a',
  surfaceElevated: '#333333',
  surfaceSelected: '#474747',
  border: '#3a3a3a',
  text: '#ffffff',
  textSecondary: '#cccccc',
  textMuted: '#a3a3a3',
  accent: '#81b0ff',
  onAccent: '#1a1a1a',
  success: '#66bb6a',
  warning: '#ff9800',
  error: '#ff7b7b',
  gold: '#e9c46a',
  onHero: '#ffffff',
  onHeroMuted: '#d5dcea',
  scrim: '#000000',
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  ...darkColors,
  background: '#f4f5f7',
  surface: '#ffffff',
  surfaceElevated: '#e6e9ee',
  surfaceSelected: '#ffffff',
  border: '#dfe2e8',
  text: '#1a1a1a',
  textSecondary: '#444444',
  textMuted: '#626262',
  accent: '#1c58b8',
  onAccent: '#ffffff',
  success: '#206b25',
  warning: '#944a00',
  error: '#b71f1f',
  gold: '#7a5c08',
};

export const palettes = { dark: darkColors, light: lightColors };

export type ColorName = keyof Colors;

/** Colours that carry a meaning, for icons, pills and notices. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'gold' | 'textMuted';

export const heroGradients = {
  banking: ['#2b4a80', '#1b2a47'],
  gold: ['#5c4717', '#2e2612'],
  worship: ['#1f4a47', '#16282e'],
} as const;

export type HeroKind = keyof typeof heroGradients;

/** Returns a six-digit hex colour at `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** The border and fill of a chip or tile that can be selected. */
export function getChoiceStyle(colors: Colors, isSelected: boolean) {
  return isSelected
    ? { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.12) }
    : { borderColor: colors.border, backgroundColor: colors.surface };
}

// Each weight is its own family, named as its file and its PostScript name, for both platforms.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  arabic: 'WafiraNaskh-Regular',
};

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  header: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, hero: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
