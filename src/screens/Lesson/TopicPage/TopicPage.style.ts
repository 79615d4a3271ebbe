import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { textVariants } from '../../../styles/typography';

export default StyleSheet.create({
  page: { gap: spacing.lg },
  text: { gap: 6, paddingHorizontal: spacing.xs },
  largeBody: { fontSize: textVariants.heading.fontSize, lineHeight: 26 },
});
