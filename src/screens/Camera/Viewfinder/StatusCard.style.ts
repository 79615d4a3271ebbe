import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
    boxShadow: shadows.card,
  },
  text: { flex: 1 },
});
