import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  warningText: { flex: 1 },
  columns: { gap: spacing.md },
  landscapeColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  landscapeColumn: { flex: 1 },
  text: { gap: spacing.xs },
  title: { marginTop: spacing.xs },
  actions: { gap: spacing.md },
  status: { alignSelf: 'center' },
});
