import type { TextStyle } from 'react-native';

/** One family per weight: Android does not combine an asset font with `fontWeight`. */
export const fontFamilies = {
  600: 'Nunito-SemiBold',
  800: 'Nunito-ExtraBold',
  900: 'Nunito-Black',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** The system font weights that look like the Nunito weights. Japanese text uses them. */
export const systemFontWeights = { 600: '500', 800: '700', 900: '800' } as const;

export const MAX_FONT_SCALE = 1.3;

export const textVariants = {
  score: { weight: 900, fontSize: 64, lineHeight: 76 },
  display: { weight: 900, fontSize: 34, lineHeight: 44 },
  title: { weight: 900, fontSize: 22, lineHeight: 29 },
  figure: { weight: 900, fontSize: 22, lineHeight: 29 },
  heading: { weight: 800, fontSize: 17, lineHeight: 23 },
  bodyStrong: { weight: 800, fontSize: 15, lineHeight: 21 },
  body: { weight: 600, fontSize: 15, lineHeight: 22 },
  captionStrong: { weight: 800, fontSize: 13, lineHeight: 18 },
  caption: { weight: 600, fontSize: 13, lineHeight: 18 },
  label: {
    weight: 800,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
