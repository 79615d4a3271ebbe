import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../styles/theme';

const BORDER_WIDTH = 1;

export default StyleSheet.create({
  // The negative margins keep the text aligned with the card's content and the rows 44 dp apart.
  row: {
    marginHorizontal: -spacing.sm - BORDER_WIDTH,
    marginVertical: -BORDER_WIDTH,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  subtitle: { flexShrink: 1 },
  totalDivider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
});
