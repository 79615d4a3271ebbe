import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  highlightedBorder: { borderWidth: 2, borderColor: colors.accent },
});
