import { createContext, useContext } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

const light = {
  ground: '#F2F4F7',
  surface: '#FFFFFF',
  /** Home's header, which takes the dark palette's inks in both modes. */
  panel: '#161B22',
  panelEdge: '#161B22',
  /** Tags, tracks and pressed rows. */
  fill: '#E8EBF0',
  line: '#DDE1E7',
  controlLine: '#7D8694',
  scrim: 'rgba(12, 15, 20, 0.5)',
  text: '#12161C',
  textSoft: '#525B68',
  accent: '#0B5FCC',
  accentTint: '#E1ECFB',
  onAccent: '#FFFFFF',
  good: '#0F7343',
  goodTint: '#E1F4E9',
  fair: '#8F5700',
  fairTint: '#FCF0D6',
  poor: '#B42318',
  poorTint: '#FCE8E6',
  /** Brighter than text may be, for gauges and shapes. */
  goodMark: '#149A5B',
  fairMark: '#D47E00',
  poorMark: '#DC3A2C',
};

type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0C0F14',
  surface: '#161B22',
  panel: '#1A212B',
  panelEdge: '#5A6473',
  fill: '#252C37',
  line: '#2B323D',
  controlLine: '#8791A0',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF1F5',
  textSoft: '#A6AFBC',
  accent: '#74AEFF',
  accentTint: '#172A45',
  onAccent: '#06182F',
  good: '#56D69A',
  goodTint: '#123125',
  fair: '#F5BE4F',
  fairTint: '#362A10',
  poor: '#FF9C92',
  poorTint: '#3E1D1B',
  goodMark: '#3FCF8E',
  fairMark: '#F5B531',
  poorMark: '#FF7568',
};

export const palettes = { light, dark };
type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { small: 8, control: 12, card: 14, sheet: 24, round: 999 };
export const TOUCH_TARGET = 48;
export const PRESSED_STYLE: ViewStyle = { opacity: 0.6 };

export const typography = {
  figure: { fontSize: 40, lineHeight: 44, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

/** The phone's own, except in a part such as Home's header, which is always dark. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds styles once for each palette, and returns the hook that picks between the two. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const styles = { light: build(light), dark: build(dark) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
