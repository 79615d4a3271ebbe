import { StyleSheet } from 'react-native';

import { colors, shadows } from '../../../styles/theme';

export const OUTLINE_WIDTH = 2;
/** Detaches the dashes from the tile, so that the background shows between them. */
const DASHED_OUTLINE_OFFSET = -(OUTLINE_WIDTH + 1.5);

export default StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  sideways: { transform: [{ rotate: '-90deg' }] },
  dimmed: { opacity: 0.42 },
  // Keeps the outline above the adjacent tiles.
  outlined: { zIndex: 1 },
  outline: {
    position: 'absolute',
    top: -OUTLINE_WIDTH,
    right: -OUTLINE_WIDTH,
    bottom: -OUTLINE_WIDTH,
    left: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
  },
  highlighted: { borderColor: colors.accent, boxShadow: shadows.highlight },
  invalid: { borderColor: colors.invalidOutline, borderWidth: OUTLINE_WIDTH + 1 },
  uncertain: {
    top: DASHED_OUTLINE_OFFSET,
    right: DASHED_OUTLINE_OFFSET,
    bottom: DASHED_OUTLINE_OFFSET,
    left: DASHED_OUTLINE_OFFSET,
    borderColor: colors.warning,
    borderStyle: 'dashed',
  },
});
