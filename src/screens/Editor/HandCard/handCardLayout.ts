import {
  calculateHandLayout,
  type DisplayedSet,
} from '../../../components/mahjong/HandView/handLayout';
import type { Draft } from '../../../editor/draft';
import { getHandSize, HAND_SIZE } from '../../../scoring/winShapes';

/** The widest tile that is no higher than a touch target. */
export const COMPACT_TILE_WIDTH = 30;
/** Below this width a tile is hard to tap, so the hand takes another row instead. */
const MIN_TILE_WIDTH = 25;

/** The number of tiles, the winning tile aside, that the hand still lacks. */
export function countEmptySlots({ concealed, melds }: Draft): number {
  return Math.max(0, HAND_SIZE - 1 - getHandSize({ concealed, melds, winTile: null }));
}

/** Reserves room for the empty slots and the "+" slot, so that entering a tile resizes nothing. */
export function calculateTileWidth(draft: Draft, width: number, maxTileWidth: number): number {
  const singleCount = draft.concealed.length + countEmptySlots(draft) + 1;
  const sets: DisplayedSet[] = [
    ...Array.from({ length: singleCount }, (_, index) => ({ tileIdx: [index] })),
    ...draft.melds.map(({ type, tiles }) => ({ tileIdx: [...tiles.keys()], meldType: type })),
  ];
  const twoRowLayout = calculateHandLayout(sets, { width, maxTileWidth, preferredRowCount: 2 });
  if (twoRowLayout.rows.length <= 2 && twoRowLayout.tileWidth >= MIN_TILE_WIDTH) {
    return twoRowLayout.tileWidth;
  }
  const { tileWidth } = calculateHandLayout(sets, {
    width,
    maxTileWidth: COMPACT_TILE_WIDTH,
    preferredRowCount: 3,
  });
  return Math.max(tileWidth, MIN_TILE_WIDTH);
}
