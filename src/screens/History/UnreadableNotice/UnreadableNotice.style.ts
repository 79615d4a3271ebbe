import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  message: { flex: 1 },
});
