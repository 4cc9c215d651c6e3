import type { TextStyle } from 'react-native';

export const fontFamily = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

/** The advance of every IBM Plex Mono glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH_EM = 0.6;

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fontFamily.semibold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamily.semibold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12.5, lineHeight: 18 },
  badge: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  numberDisplay: { fontFamily: fontFamily.mono, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  numberTitle: { fontFamily: fontFamily.mono, fontSize: 21, lineHeight: 28 },
  numberHeading: { fontFamily: fontFamily.mono, fontSize: 16, lineHeight: 22 },
  number: { fontFamily: fontFamily.mono, fontSize: 14, lineHeight: 20 },
  numberCaption: { fontFamily: fontFamily.mono, fontSize: 12, lineHeight: 16 },
  numberMicro: { fontFamily: fontFamily.mono, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
