import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  ad: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.md,
  },
  reward: { flexShrink: 1 },
  closeButton: { backgroundColor: colors.control },
});
