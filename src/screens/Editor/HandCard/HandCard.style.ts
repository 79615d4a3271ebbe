import { StyleSheet } from 'react-native';

import { SET_GAP } from '../../../components/mahjong/HandView/handLayout';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  compactCard: { gap: 2, paddingVertical: 6 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The winning tile's column extends over the card's padding, which its label needs in large text.
  body: { flexDirection: 'row', marginRight: -sizes.cardPadding },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SET_GAP,
    rowGap: spacing.xs,
  },
  slot: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  raised: { transform: [{ translateY: -3 }] },
  selectionBar: {
    position: 'absolute',
    right: spacing.xs,
    bottom: -3.5,
    left: spacing.xs,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  winColumn: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  emptyWinSlot: { minWidth: sizes.touchTarget, alignItems: 'center' },
  winLabel: { paddingHorizontal: 2, fontSize: 12, lineHeight: 15 },
});
