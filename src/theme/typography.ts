import type { TextStyle } from 'react-native';

/** PostScript names, which select the same bundled file on both platforms. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
} as const;

const tabularNumerals: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 64,
    lineHeight: 72,
    letterSpacing: -2.5,
    ...tabularNumerals,
  },
  figureLarge: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -1,
    ...tabularNumerals,
  },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    ...tabularNumerals,
  },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  section: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  guide: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  monoLarge: { fontFamily: fonts.mono, fontSize: 20, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const DEFAULT_MAX_FONT_SCALE = 2;

/** Text that is already large scales less, so that its words still fit on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  figureLarge: 1.2,
  figure: 1.4,
  heading: 1.5,
  subheading: 1.6,
  monoLarge: 1.4,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}

/** The limit for text in a bar, a tile or a badge, whose width cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The limit for text in a row, a button or an input, which shares its line with controls. */
export const CONTROL_MAX_FONT_SCALE = 1.6;
