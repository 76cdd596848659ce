import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F2F4F7',
  surface: '#FFFFFF',
  border: '#DDE2EA',
  fieldBorder: '#858FA0',
  text: '#101828',
  secondaryText: '#566073',
  accent: '#0B6E75',
  textOnAccent: '#FFFFFF',
  critical: '#B42318',
  criticalBackground: '#FEECEB',
  warning: '#93500B',
  warningBackground: '#FFF3DC',
  backdrop: '#00000099',
  switchThumb: '#FFFFFF',
  comparison: '#A3ABB8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0D1117',
  surface: '#171D26',
  border: '#2A3340',
  fieldBorder: '#667286',
  text: '#EDF1F7',
  secondaryText: '#A3AEBF',
  accent: '#4FC7CE',
  textOnAccent: '#06282B',
  critical: '#FF8A80',
  criticalBackground: '#3A1715',
  warning: '#F5BE62',
  warningBackground: '#38290C',
  backdrop: '#000000B3',
  switchThumb: '#EDF1F7',
  comparison: '#667286',
};

const LIGHT_SERIES_COLORS = ['#1F6FEB', '#8250DF', '#0B8A8F', '#BF3989', '#4C8A1E', '#7A6248'];
const DARK_SERIES_COLORS = ['#6CAEFF', '#C09BFF', '#3FD0D4', '#FF8CCB', '#9AD65C', '#CDB79E'];

export const SPACING = { hairline: 2, tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const RADII = { bar: 2, tag: 8, control: 12, card: 14, sheet: 24 };
/** Large enough for a gloved finger. */
export const MIN_TOUCH_SIZE = 48;
export const MAX_READABLE_WIDTH = 600;
/** Values are large already; at a higher scale one would no longer fit on its line. */
export const MAX_VALUE_FONT_SCALE = 1.6;
/** A header does not scroll, so at a higher scale it would displace the content or lose its title. */
export const MAX_HEADER_FONT_SCALE = 1.2;
export const PRESSED_STYLE = { opacity: 0.6 };

export const TEXT_STYLES = {
  largeValue: { fontSize: 44, lineHeight: 52, fontWeight: '600' },
  value: { fontSize: 30, lineHeight: 36, fontWeight: '600' },
  smallValue: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  axis: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

/** No line height, which would misplace the text of an iOS input. */
export const INPUT_TEXT_STYLE = { fontSize: 19 };

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

export function useSeriesColor(colorIndex: number): string {
  const color = (useIsDarkMode() ? DARK_SERIES_COLORS : LIGHT_SERIES_COLORS)[colorIndex];
  if (color === undefined) {
    throw new RangeError(
      `colorIndex must be 0 to ${LIGHT_SERIES_COLORS.length - 1}, got ${colorIndex}`,
    );
  }
  return color;
}

/** Builds the light and the dark style sheet once, and returns a hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
