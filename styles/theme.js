import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';

/** Returns `hexColor` (#RRGGBB) with an alpha channel for `opacity` (0 to 1). */
function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

export const colors = {
  background: '#000000',
  surface: '#141414',
  border: '#242424',
  borderStrong: '#333333',
  surfaceAccent: '#04223A',
  borderAccent: '#0A3A5A',
  tabBar: '#181818',
  primary: '#FFC107',
  onPrimary: '#000000',
  text: '#FFFFFF',
  textSecondary: '#A9B4BF',
  success: '#5BD68A',
  error: '#FF7A70',
  info: '#6CB8FF',
  // Translucent, so that they suit both the grey and the navy cards.
  divider: '#FFFFFF17',
  track: '#FFFFFF1F',
  backdrop: '#000000CC',
};

function createTone(color) {
  return {
    color,
    background: applyOpacity(color, 0.14),
    faintBackground: applyOpacity(color, 0.09),
    border: applyOpacity(color, 0.4),
  };
}

/** The colour sets that the `tone` prop of a chip, icon disc or banner selects. */
export const tones = {
  primary: createTone(colors.primary),
  success: createTone(colors.success),
  error: createTone(colors.error),
  info: createTone(colors.info),
  neutral: createTone(colors.textSecondary),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { control: 10, card: 12, accentCard: 16, sheet: 40, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  headline: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  figure: { fontSize: 20, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  labelStrong: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    error: colors.error,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.tabBar,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
