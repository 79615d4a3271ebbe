import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  action: { boxShadow: shadows.action },
  primary: { boxShadow: shadows.card },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.controlBorder },
  text: {},
  destructive: { backgroundColor: colors.destructive },
  disabled: { backgroundColor: colors.control },
});
