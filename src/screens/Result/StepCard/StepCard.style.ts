import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: spacing.xs },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
  note: { marginTop: 6 },
});
