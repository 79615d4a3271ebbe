import { StyleSheet } from 'react-native';

import { SET_GAP } from '../../../components/mahjong/HandView/handLayout';
import { colors, sizes, spacing } from '../../../styles/theme';

export const WIN_COLUMN_WIDTH = 58;

export default StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  compactCard: { gap: 2, paddingVertical: 6 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The winning tile's column extends over the card's padding, which its label needs in large text.
  body: { flexDirection: 'row', marginRight: -sizes.cardPadding },
  tiles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SET_GAP,
    rowGap: spacing.xs,
  },
  slot: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  raised: { transform: [{ translateY: -3 }] },
  winColumn: {
    width: WIN_COLUMN_WIDTH + sizes.cardPadding - SET_GAP,
    marginLeft: SET_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  emptyWinSlot: { minWidth: sizes.touchTarget, alignItems: 'center' },
  winLabel: { paddingHorizontal: 2, fontSize: 12, lineHeight: 15 },
});
