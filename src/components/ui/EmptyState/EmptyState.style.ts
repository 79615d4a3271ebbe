import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { marginBottom: spacing.lg },
  illustrationCard: {
    minWidth: 112,
    minHeight: 112,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 200, gap: spacing.sm, marginTop: spacing.lg },
});
