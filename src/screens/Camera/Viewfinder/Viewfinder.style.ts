import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  viewfinder: { flex: 1 },
  landscape: { flexDirection: 'row' },
  preview: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenPadding,
  },
  scrim: { backgroundColor: colors.cameraScrim },
  counter: { flexShrink: 1 },
});
