import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../styles/theme';

export const PANEL_PADDING = spacing.sm;

export default StyleSheet.create({
  panel: {
    alignSelf: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.panel,
  },
  compactPanel: { gap: 2, paddingTop: 2, paddingBottom: spacing.xs },
  tabs: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  tabIndicator: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.selectedBorder,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  nextButton: { flex: 1, paddingHorizontal: spacing.xs },
});
