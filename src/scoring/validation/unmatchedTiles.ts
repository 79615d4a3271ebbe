import { countTiles, listHandTiles, RANKS, TILE_CODES, TILE_INFO, type TileCounts } from '../tiles';
import type { Hand } from '../types';
import { ORPHAN_ORDINALS, PATTERNS_BY_ORDINAL } from '../winShapes';

/** The distance between two tiles of different suits. It exceeds any distance within a suit. */
const CROSS_SUIT_DISTANCE = RANKS.length;

function calculateDistance(lowerOrdinal: number, higherOrdinal: number): number {
  const isSameSuit =
    TILE_INFO[TILE_CODES[lowerOrdinal]].suit === TILE_INFO[TILE_CODES[higherOrdinal]].suit;
  return isSameSuit ? higherOrdinal - lowerOrdinal : CROSS_SUIT_DISTANCE;
}

/** Sums the distances between adjacent `ordinals`, which must be sorted. */
function calculateSpread(ordinals: number[]): number {
  return ordinals
    .slice(1)
    .reduce((sum, ordinal, index) => sum + calculateDistance(ordinals[index], ordinal), 0);
}

/** Of two remainders of equal length, the one with less spread is more likely an incomplete set. */
function compareRemainders(first: number[], second: number[]): number {
  return first.length - second.length || calculateSpread(first) - calculateSpread(second);
}

/** Returns each list of at most `maxCount` ordinals that remains after removing sets and a pair. */
function searchRemainders(counts: TileCounts, hasPair: boolean, maxCount: number): number[][] {
  const ordinal = counts.findIndex(count => count > 0);
  if (ordinal === -1) {
    return [[]];
  }
  const { triplet, sequence, pair } = PATTERNS_BY_ORDINAL[ordinal];
  const patterns = hasPair ? [triplet, sequence] : [triplet, sequence, pair];
  const remaindersAfterSet = patterns.flatMap(pattern => {
    const remainingCounts = pattern && removeTiles(counts, pattern.ordinals);
    return remainingCounts && Math.min(...remainingCounts) >= 0
      ? searchRemainders(remainingCounts, hasPair || pattern === pair, maxCount)
      : [];
  });
  const remaindersAfterTile =
    maxCount > 0 ? searchRemainders(removeTiles(counts, [ordinal]), hasPair, maxCount - 1) : [];
  return [...remaindersAfterSet, ...remaindersAfterTile.map(ordinals => [ordinal, ...ordinals])];
}

function removeTiles(counts: TileCounts, ordinals: readonly number[]): TileCounts {
  const remainingCounts = counts.slice();
  ordinals.forEach(ordinal => {
    remainingCounts[ordinal] -= 1;
  });
  return remainingCounts;
}

function expandCounts(counts: TileCounts): number[] {
  return counts.flatMap((count, ordinal) => new Array<number>(count).fill(ordinal));
}

function findStandardRemainders(counts: TileCounts, maxCount: number = 0): number[][] {
  const remainders = searchRemainders(counts, false, maxCount);
  return remainders.length > 0 ? remainders : findStandardRemainders(counts, maxCount + 1);
}

function findSevenPairsRemainder(counts: TileCounts): number[] {
  return expandCounts(counts.map(count => (count >= 2 ? count - 2 : count)));
}

function findOrphansRemainder(counts: TileCounts): number[] {
  const orphans = ORPHAN_ORDINALS.filter(ordinal => counts[ordinal] > 0);
  const pairedOrphans = orphans.filter(ordinal => counts[ordinal] > 1).slice(0, 1);
  return expandCounts(removeTiles(counts, [...orphans, ...pairedOrphans]));
}

/** Returns the indexes of the fewest tiles that fit none of the sets of one winning shape. */
export function findUnmatchedTiles(hand: Hand): number[] {
  const unmeldedTiles = [...hand.concealed, hand.winTile];
  const counts = countTiles(unmeldedTiles);
  const candidates = findStandardRemainders(counts);
  if (hand.melds.length === 0) {
    candidates.push(findSevenPairsRemainder(counts), findOrphansRemainder(counts));
  }
  const winTileIndex = listHandTiles(hand).length - 1;
  const unmarkedOrdinals: (number | null)[] = unmeldedTiles.map(
    tile => TILE_INFO[tile.code].ordinal,
  );
  const [unmatchedOrdinals] = candidates.sort(compareRemainders);
  return unmatchedOrdinals
    .map(ordinal => {
      const index = unmarkedOrdinals.lastIndexOf(ordinal);
      unmarkedOrdinals[index] = null;
      return index === hand.concealed.length ? winTileIndex : index;
    })
    .sort((first, second) => first - second);
}
