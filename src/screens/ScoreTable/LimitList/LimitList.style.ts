import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  list: { gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  figures: { alignItems: 'flex-end' },
});
