import type { TextStyle } from 'react-native';

/**
 * PostScript names. Each weight is its own family, so no style sets `fontWeight`.
 *
 * Each file has an emptied `calt` feature, which would draw `!=` and `->` in users' text as one symbol.
 * A style cannot turn it off: the native renderer rejects `fontVariant: ['no-contextual']`.
 */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  monospace: 'JetBrainsMono-Regular',
} as const;

export const MAX_FONT_SCALE = 2;

/** For headers and tab labels, which share a row of fixed width with other controls. */
export const MAX_BAR_FONT_SCALE = 1.3;

const { regular, medium, semiBold, bold, monospace } = FONT_FAMILIES;

export const typography = {
  largeTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: monospace, fontSize: 13, lineHeight: 20 },
  codeLarge: { fontFamily: monospace, fontSize: 15, lineHeight: 22 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
