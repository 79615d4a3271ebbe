import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

export default StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: 0 },
  compactContent: { gap: spacing.xs },
  indicators: { paddingVertical: 6 },
  compactIndicators: { paddingVertical: 3 },
});
