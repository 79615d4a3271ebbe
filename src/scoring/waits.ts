import { COPIES_PER_TILE, countTiles, isCodeInPlay, listHandTiles, TILE_CODES } from './tiles';
import type { Hand, RuleSettings, TileCode } from './types';
import { findPartitions, hasWaitingSize } from './winShapes';

/**
 * Returns the tiles that give a 13-tile hand a winning shape, in sort order, or none for any other
 * size. A tile of which the hand holds all four copies is not a wait.
 */
export function findWaits(
  { concealed, melds }: Pick<Hand, 'concealed' | 'melds'>,
  rules: Pick<RuleSettings, 'players'>,
): TileCode[] {
  if (!hasWaitingSize({ concealed, melds })) {
    return [];
  }
  const heldCounts = countTiles(listHandTiles({ concealed, melds, winTile: null }));
  const concealedCounts = countTiles(concealed);
  return TILE_CODES.filter((code, ordinal) => {
    if (heldCounts[ordinal] >= COPIES_PER_TILE || !isCodeInPlay(code, rules)) {
      return false;
    }
    const counts = concealedCounts.slice();
    counts[ordinal] += 1;
    return findPartitions(counts).length > 0;
  });
}
