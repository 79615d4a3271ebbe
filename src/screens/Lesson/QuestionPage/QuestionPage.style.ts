import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  page: { gap: spacing.md },
  prompt: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm },
});
