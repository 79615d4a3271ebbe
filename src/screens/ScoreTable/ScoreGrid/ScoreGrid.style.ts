import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

const CELL_GAP = 5;

export default StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  rowHeading: { minWidth: 40, justifyContent: 'center' },
  columnHeading: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  mostCommonCell: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
});
