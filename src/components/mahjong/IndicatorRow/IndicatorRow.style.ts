import { StyleSheet } from 'react-native';

import { shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineHeading: { flex: 1 },
  stackedHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  slots: { flexDirection: 'row' },
  slot: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { flexDirection: 'row', alignItems: 'center' },
  dora: { borderRadius: spacing.xs, boxShadow: shadows.highlight },
});
