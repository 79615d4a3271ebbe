import { countTiles, listHandTiles, TILE_INFO, type TileCounts } from '../tiles';
import type { Hand } from '../types';
import { ORPHAN_ORDINALS, PATTERNS_BY_ORDINAL } from '../winShapes';

function selectShortest(lists: number[][]): number[] {
  return lists.reduce((shortest, list) => (list.length < shortest.length ? list : shortest));
}

/** Returns the ordinals that remain after removing sets and one pair, or null if over `maxCount`. */
function searchLeftovers(counts: TileCounts, hasPair: boolean, maxCount: number): number[] | null {
  const ordinal = counts.findIndex(count => count > 0);
  if (ordinal === -1) {
    return [];
  }
  const { triplet, sequence, pair } = PATTERNS_BY_ORDINAL[ordinal];
  for (const pattern of hasPair ? [triplet, sequence] : [triplet, sequence, pair]) {
    const remainingCounts = pattern && removeTiles(counts, pattern.ordinals);
    if (remainingCounts?.every(count => count >= 0)) {
      const leftovers = searchLeftovers(remainingCounts, hasPair || pattern === pair, maxCount);
      if (leftovers) {
        return leftovers;
      }
    }
  }
  if (maxCount === 0) {
    return null;
  }
  const otherLeftovers = searchLeftovers(removeTiles(counts, [ordinal]), hasPair, maxCount - 1);
  return otherLeftovers && [ordinal, ...otherLeftovers];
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

function findStandardLeftovers(counts: TileCounts, maxCount: number = 0): number[] {
  return searchLeftovers(counts, false, maxCount) ?? findStandardLeftovers(counts, maxCount + 1);
}

function findSevenPairsLeftovers(counts: TileCounts): number[] {
  return expandCounts(counts.map(count => (count >= 2 ? count - 2 : count)));
}

function findOrphansLeftovers(counts: TileCounts): number[] {
  const orphans = ORPHAN_ORDINALS.filter(ordinal => counts[ordinal] > 0);
  const pairedOrphans = orphans.filter(ordinal => counts[ordinal] > 1).slice(0, 1);
  return expandCounts(removeTiles(counts, [...orphans, ...pairedOrphans]));
}

/** Returns the indexes of the fewest tiles that fit none of the sets of one winning shape. */
export function findLeftoverTiles(hand: Hand): number[] {
  const looseTiles = [...hand.concealed, hand.winTile];
  const counts = countTiles(looseTiles);
  const candidates = [findStandardLeftovers(counts)];
  if (hand.melds.length === 0) {
    candidates.push(findSevenPairsLeftovers(counts), findOrphansLeftovers(counts));
  }
  const winTileIndex = listHandTiles(hand).length - 1;
  const unmarkedOrdinals: (number | null)[] = looseTiles.map(tile => TILE_INFO[tile.code].ordinal);
  return selectShortest(candidates)
    .map(ordinal => {
      const index = unmarkedOrdinals.lastIndexOf(ordinal);
      unmarkedOrdinals[index] = null;
      return index === hand.concealed.length ? winTileIndex : index;
    })
    .sort((first, second) => first - second);
}
