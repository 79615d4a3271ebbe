import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { textVariants } from '../../../styles/typography';

export default StyleSheet.create({
  page: { gap: spacing.lg },
  sideBySidePage: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { gap: 6, paddingHorizontal: spacing.xs },
  sideText: { flex: 1 },
  largeBody: { fontSize: textVariants.heading.fontSize, lineHeight: 26 },
});
