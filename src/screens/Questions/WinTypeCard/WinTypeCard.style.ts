import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  winTileRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  label: { flex: 1, marginLeft: spacing.md },
  changeButton: { paddingHorizontal: spacing.sm },
});
