import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  diagram: { width: '100%', maxWidth: 320, alignSelf: 'center', alignItems: 'center', gap: 6 },
  middleRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
  table: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  seatSlot: { width: '33%' },
  dealerSlot: { minWidth: '33%' },
  seat: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: 6,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  stackedSeat: { flexDirection: 'column', flexWrap: 'nowrap', rowGap: 2, paddingTop: spacing.sm },
  selectedSeat: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
