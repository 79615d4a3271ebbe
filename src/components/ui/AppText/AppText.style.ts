import { StyleSheet, type TextStyle } from 'react-native';

import {
  fontFamilies,
  systemFontWeights,
  textVariants,
  type FontWeight,
} from '../../../styles/typography';

function createVariantStyles(
  getFontStyle: (weight: FontWeight) => TextStyle,
): Record<string, TextStyle> {
  const entries = Object.entries(textVariants).map(([variant, { weight, ...style }]) => [
    variant,
    { ...style, ...getFontStyle(weight), includeFontPadding: false },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const nunitoStyles = createVariantStyles(weight => ({ fontFamily: fontFamilies[weight] }));

export const systemFontStyles = createVariantStyles(weight => ({
  fontWeight: systemFontWeights[weight],
}));

export default StyleSheet.create({
  centered: { textAlign: 'center' },
});
