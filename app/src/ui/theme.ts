import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import {
  type ImageStyle,
  Platform,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

const light = {
  paper: '#FAF6EF',
  surface: '#FFFDF9',
  sunken: '#F1EADF',
  hairline: '#E4DACB',
  outline: '#8D8079',
  ink: '#1F1719',
  muted: '#665A59',
  accent: '#6D1A3C',
  onAccent: '#FFFFFF',
  accentSoft: '#F3E3E6',
  success: '#1E6B43',
  successSoft: '#E2F0E4',
  warning: '#854D00',
  warningSoft: '#FAEBCB',
  danger: '#B3261E',
  dangerSoft: '#FBE5E1',
};

const dark: Colors = {
  paper: '#171114',
  surface: '#221A1E',
  sunken: '#2D2328',
  hairline: '#3A2E34',
  outline: '#87777E',
  ink: '#F6EFE8',
  muted: '#B9ABAC',
  accent: '#EE9DB8',
  onAccent: '#2B0917',
  accentSoft: '#3B1D2A',
  success: '#7FD3A0',
  successSoft: '#17301F',
  warning: '#F2C069',
  warningSoft: '#372A10',
  danger: '#FF9F94',
  dangerSoft: '#3F1A17',
};

export type Colors = typeof light;
export type Color = keyof Colors;
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

/** The same in both themes: a doorman reads them at a glance. */
export const doorColors = {
  valid: { ground: '#137A43', ink: '#FFFFFF' },
  used: { ground: '#F5B83D', ink: '#1F1719' },
  invalid: { ground: '#B3261E', ink: '#FFFFFF' },
  unchecked: { ground: '#2D2328', ink: '#FFFFFF' },
};

export const scrim = 'rgba(23, 17, 20, 0.55)';
/** The one shadow, for what floats over a map. */
export const floating = { boxShadow: '0 2px 10px rgba(23, 17, 20, 0.25)' };
export const radius = { control: 12, surface: 16, round: 999 };
export const GUTTER = 20;
export const CONTROL_HEIGHT = 52;
export const widths = { form: 560, page: 1080 };

export const fonts = { Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold };

/** A browser shows text in the fallback while the face downloads. */
const face = (name: keyof typeof fonts, fallback: string): string =>
  Platform.OS === 'web' ? `${name}, ${fallback}` : name;
const serif = face('Fraunces_600SemiBold', 'Georgia, serif');
const regular = face('Inter_400Regular', 'system-ui, sans-serif');
const semibold = face('Inter_600SemiBold', 'system-ui, sans-serif');

export const typography = {
  display: { fontFamily: serif, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: serif, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

export function useWide(): boolean {
  return useWindowDimensions().width >= 900;
}

/** Returns a hook for a style sheet, made once for each theme. */
export function themed<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  create: (colors: Colors) => Styles,
): () => Styles {
  const [inLight, inDark] = [StyleSheet.create(create(light)), StyleSheet.create(create(dark))];
  return function useStyles() {
    return (useColors() === dark ? inDark : inLight) as Styles;
  };
}
