import type { TextStyle } from 'react-native';

/** One family per weight, since Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;
export type FontWeightName = keyof typeof fontFamilies;

export const textVariants = {
  hero: { fontFamily: fontFamilies.extrabold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.9 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

/** How far text follows the system text size. `compact` is for display sizes and fixed bars. */
export const maxFontScales = { regular: 2, compact: 1.3 } as const;
