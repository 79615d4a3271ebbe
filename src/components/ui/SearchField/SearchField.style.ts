import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../styles/theme';
import { fontFamilies, textVariants } from '../../../styles/typography';

export default StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: textVariants.heading.fontSize,
  },
  latinInput: { fontFamily: fontFamilies[600] },
  focusedInput: {
    borderColor: colors.selectedBorder,
    outlineColor: colors.selectedBorder,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  searchIcon: { position: 'absolute', left: sizes.cardPadding, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
