import type { TextStyle } from 'react-native';

/** PostScript names, which select the same file on iOS and Android. `Text` takes no `fontWeight`. */
export const fontFamilies = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 44, lineHeight: 48, fontFamily: fontFamilies.extraBold, letterSpacing: -1 },
  hero: { fontSize: 36, lineHeight: 40, fontFamily: fontFamilies.extraBold, letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 32, fontFamily: fontFamilies.extraBold, letterSpacing: -0.5 },
  subtitle: {
    fontSize: 23,
    lineHeight: 28,
    fontFamily: fontFamilies.extraBold,
    letterSpacing: -0.3,
  },
  heading: { fontSize: 19, lineHeight: 24, fontFamily: fontFamilies.bold },
  button: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  stem: { fontSize: 17, lineHeight: 25, fontFamily: fontFamilies.medium },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large text follows the system font size less than body text, so that its words fit a line. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1,
  hero: 1.1,
  title: 1.3,
  subtitle: 1.5,
  heading: 1.75,
  button: 2,
  stem: 2,
  body: 2,
  label: 2,
  caption: 2,
};

/** The limit for text in a control of fixed size, or beside text that needs the width more. */
export const COMPACT_FONT_SCALE = 1.2;

/** The limit for text in a narrow column or cell. */
export const DETAIL_FONT_SCALE = 1.5;
