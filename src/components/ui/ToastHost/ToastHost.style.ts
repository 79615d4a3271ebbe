import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  // The bottom offset clears a screen's footer buttons.
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: sizes.button + spacing.xl,
    alignItems: 'center',
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.panel,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
