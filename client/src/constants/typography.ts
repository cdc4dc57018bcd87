import type { TextStyle } from 'react-native';

export const fonts = {
  heading: 'HankenGrotesk_700Bold',
  headingHeavy: 'HankenGrotesk_800ExtraBold',
  body: 'DMSans_400Regular',
  bodyMedium: 'DMSans_500Medium',
  bodyStrong: 'DMSans_700Bold',
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_400Regular_Italic',
  serifStrong: 'Fraunces_600SemiBold',
  serifStrongItalic: 'Fraunces_600SemiBold_Italic',
} as const;

export const textStyles = {
  scoreboard: { fontFamily: fonts.headingHeavy, fontSize: 216, lineHeight: 224, letterSpacing: -6 },
  headcount: { fontFamily: fonts.headingHeavy, fontSize: 80, lineHeight: 84, letterSpacing: -2 },
  wordmark: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 38, letterSpacing: -0.48 },
  title: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.36 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.27 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fonts.bodyMedium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.bodyMedium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: fonts.bodyMedium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bodyStrong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.88,
    textTransform: 'uppercase',
  },
  invitationDisplay: { fontFamily: fonts.serifStrongItalic, fontSize: 32, lineHeight: 40 },
  invitationTitle: { fontFamily: fonts.serifStrongItalic, fontSize: 20, lineHeight: 26 },
  invitationBody: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 26 },
  note: { fontFamily: fonts.serifItalic, fontSize: 15, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Caps for `maxFontSizeMultiplier`. `fixed` is for text inside a shape that cannot grow. */
export const fontScaleCaps = { fixed: 1, compact: 1.3, heading: 1.5, body: 2 } as const;

const FONT_SCALE_CAP_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  scoreboard: fontScaleCaps.fixed,
  headcount: fontScaleCaps.fixed,
  wordmark: fontScaleCaps.fixed,
  display: fontScaleCaps.compact,
  invitationDisplay: fontScaleCaps.compact,
  title: fontScaleCaps.heading,
  heading: fontScaleCaps.heading,
  invitationTitle: fontScaleCaps.heading,
};

export function getFontScaleCap(variant: TextVariant): number {
  return FONT_SCALE_CAP_BY_VARIANT[variant] ?? fontScaleCaps.body;
}
