import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  divider: { height: 1, marginTop: 2, backgroundColor: colors.divider },
  totalRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  totalLabel: { flex: 1 },
});
