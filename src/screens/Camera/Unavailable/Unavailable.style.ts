import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  badge: {
    zIndex: 2,
    marginTop: -50,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
    boxShadow: shadows.card,
  },
  closeButton: {
    position: 'absolute',
    top: spacing.md,
    left: sizes.screenPadding,
    backgroundColor: colors.control,
  },
});
