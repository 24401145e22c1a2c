import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { usePreferences } from '@/stores/preferences';

export type Tone = 'neutral' | 'info' | 'good' | 'caution' | 'bad';

/** `fill` is for icons and bars. `text` is the shade that reaches 4.5:1 on `soft` and on cards. */
type Shades = Record<'fill' | 'soft' | 'text', string>;

const light = {
  primary: '#0069B4',
  primaryText: '#0069B4',
  button: '#0069B4',
  onPrimary: '#FFFFFF',
  danger: '#C81E1E',
  screen: '#FFFFFF',
  result: '#FFFFFF',
  grouped: '#F2F2F7',
  sheet: '#FFFFFF',
  card: '#F7F9FC',
  cardAlt: '#EEF2F7',
  groupedCard: '#FFFFFF',
  text: '#111827',
  secondaryText: '#5F6775',
  border: '#E5E7EB',
  fieldBorder: '#8A94A3',
  tones: {
    neutral: { fill: '#6B7280', soft: '#E8EBF0', text: '#4B5563' },
    info: { fill: '#0069B4', soft: '#E0EFFA', text: '#005A9C' },
    good: { fill: '#10B981', soft: '#DCF7EC', text: '#046C4E' },
    caution: { fill: '#F59E0B', soft: '#FEF3D7', text: '#8F4A08' },
    bad: { fill: '#EF4444', soft: '#FEE5E5', text: '#B91C1C' },
  } satisfies Record<Tone, Shades>,
};

export type Colors = typeof light;

const dark: Colors = {
  primary: '#3B82F6',
  primaryText: '#7DB1FB',
  button: '#2563EB',
  onPrimary: '#FFFFFF',
  danger: '#C81E1E',
  screen: '#000000',
  result: '#111111',
  grouped: '#000000',
  sheet: '#111111',
  card: '#1C1C1E',
  cardAlt: '#2C2C2E',
  groupedCard: '#1C1C1E',
  text: '#F9FAFB',
  secondaryText: '#9CA3AF',
  border: '#2D3748',
  fieldBorder: '#6B7280',
  tones: {
    neutral: { fill: '#9CA3AF', soft: '#38383B', text: '#D1D5DB' },
    info: { fill: '#3B82F6', soft: '#152B4D', text: '#93C5FD' },
    good: { fill: '#10B981', soft: '#0C3327', text: '#6EE7B7' },
    caution: { fill: '#F59E0B', soft: '#3B2A0A', text: '#FCD34D' },
    bad: { fill: '#EF4444', soft: '#421717', text: '#FCA5A5' },
  },
};

export const palettes = { light, dark };

/** What is drawn over a camera picture or a dimmed screen, in either appearance. */
export const overlay = {
  ground: '#000000',
  ink: '#FFFFFF',
  strip: 'rgba(0, 0, 0, 0.62)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shade: 'rgba(0, 0, 0, 0.32)',
  control: 'rgba(40, 40, 44, 0.78)',
  toast: '#1F2937',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { row: 12, card: 20, sheet: 32, round: 999 };
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = { normal: 640, wide: 1120 };
export const TABLET_WIDTH = 768;
/** Bars, tabs and sheet titles never scroll away, so their text grows less than the content's. */
export const BAR_TEXT_SCALE = 1.4;
export const SHADOW = '0 2px 10px rgba(17, 24, 39, 0.12)';

export const typography = {
  title: { fontSize: 22, lineHeight: 29, fontWeight: '700', letterSpacing: -0.3 },
  hero: { fontSize: 20, lineHeight: 27, fontWeight: '600', letterSpacing: -0.2 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  value: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** The root watches the appearance once, so that each text and icon need not. */
export const IsDark = createContext(false);

export function useChosenDark(): boolean {
  const system = useColorScheme();
  const chosen = usePreferences(({ appearance }) => appearance);
  return (chosen === 'system' ? system : chosen) === 'dark';
}

/** With large text, what stood side by side is stacked, and decoration gives up its room. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > BAR_TEXT_SCALE;
}

export function useTheme(): { colors: Colors; dark: boolean } {
  const isDark = use(IsDark);
  return { colors: isDark ? dark : light, dark: isDark };
}
