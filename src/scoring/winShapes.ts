import type { SetKind, WinShape } from './resultTypes';
import { countTiles, listOrdinals, TILE_CODES, TILE_INFO, type TileCounts } from './tiles';
import type { Hand, PartialHand, TileCode } from './types';

/** A complete hand has this many tiles, counting a kan as three. */
export const HAND_SIZE = 14;

/** A set whose tiles have no indexes yet. */
export interface SetPattern {
  kind: Exclude<SetKind, 'kan'>;
  /** The lowest tile. */
  code: TileCode;
  ordinals: readonly number[];
}

export interface Partition {
  shape: WinShape;
  patterns: SetPattern[];
}

export const ORPHAN_ORDINALS: readonly number[] = listOrdinals(
  ({ category }) => category !== 'simple',
);

interface TilePatterns {
  pair: SetPattern;
  triplet: SetPattern;
  /** Null for an 8, a 9 or an honor. */
  sequence: SetPattern | null;
}

function createPattern(kind: SetPattern['kind'], ordinals: number[]): SetPattern {
  return { kind, code: TILE_CODES[ordinals[0]], ordinals };
}

/** The sets of which each tile is the lowest, indexed by ordinal. */
export const PATTERNS_BY_ORDINAL: readonly TilePatterns[] = Object.values(TILE_INFO).map(
  ({ ordinal, rank }) => ({
    pair: createPattern('pair', [ordinal, ordinal]),
    triplet: createPattern('triplet', [ordinal, ordinal, ordinal]),
    sequence:
      rank !== null && rank <= 7
        ? createPattern('sequence', [ordinal, ordinal + 1, ordinal + 2])
        : null,
  }),
);

function removeCopies(counts: TileCounts, ordinal: number, copyCount: number): TileCounts {
  const remainingCounts = counts.slice();
  remainingCounts[ordinal] -= copyCount;
  return remainingCounts;
}

/**
 * Adds to `partitions` each way to divide the tiles from ordinal `start` on into sets and a pair.
 * The copies of the lowest tile form at most one triplet or the pair, and all its other copies must
 * start sequences. Mutates `counts` and `patterns`, so each branch gets its own copies.
 */
function searchPartitions(
  partitions: Partition[],
  start: number,
  counts: TileCounts,
  patterns: SetPattern[],
  initialPair?: SetPattern,
): void {
  const { length } = counts;
  let pair = initialPair;
  for (let ordinal = start; ordinal < length; ordinal += 1) {
    const count = counts[ordinal];
    if (!count) {
      continue;
    }
    const tile = PATTERNS_BY_ORDINAL[ordinal];
    const { sequence } = tile;
    if (!sequence || !counts[ordinal + 1] || !counts[ordinal + 2]) {
      // Copies that start no sequence can form only one set, so no branch is needed.
      if (count === 3) {
        patterns.push(tile.triplet);
      } else if (count === 2 && !pair) {
        pair = tile.pair;
      } else {
        return;
      }
      continue;
    }
    if (count >= 3) {
      const otherCounts = removeCopies(counts, ordinal, 3);
      searchPartitions(partitions, ordinal, otherCounts, [...patterns, tile.triplet], pair);
    }
    if (count >= 2 && !pair) {
      const otherCounts = removeCopies(counts, ordinal, 2);
      searchPartitions(partitions, ordinal, otherCounts, patterns.slice(), tile.pair);
    }
    counts[ordinal + 1] -= count;
    counts[ordinal + 2] -= count;
    if (counts[ordinal + 1] < 0 || counts[ordinal + 2] < 0) {
      return;
    }
    for (let copyIndex = 0; copyIndex < count; copyIndex += 1) {
      patterns.push(sequence);
    }
  }
  if (pair) {
    patterns.push(pair);
    partitions.push({ shape: 'standard', patterns });
  }
}

function findSevenPairs(counts: TileCounts): Partition | null {
  if (counts.includes(1)) {
    return null;
  }
  const patterns: SetPattern[] = [];
  for (let ordinal = counts.indexOf(2); ordinal !== -1; ordinal = counts.indexOf(2, ordinal + 1)) {
    patterns.push(PATTERNS_BY_ORDINAL[ordinal].pair);
  }
  return patterns.length === 7 ? { shape: 'sevenPairs', patterns } : null;
}

function findThirteenOrphans(counts: TileCounts): Partition | null {
  if (!ORPHAN_ORDINALS.every(ordinal => counts[ordinal] > 0) || !counts.includes(2)) {
    return null;
  }
  const pairOrdinal = counts.indexOf(2);
  const orphans = createPattern(
    'orphans',
    ORPHAN_ORDINALS.filter(ordinal => ordinal !== pairOrdinal),
  );
  return { shape: 'thirteenOrphans', patterns: [orphans, PATTERNS_BY_ORDINAL[pairOrdinal].pair] };
}

/** `counts` holds the tiles outside the melds of a hand of `HAND_SIZE` tiles. */
export function findPartitions(counts: TileCounts): Partition[] {
  const partitions: Partition[] = [];
  const lowestOrdinal = counts.findIndex(Boolean);
  searchPartitions(partitions, lowestOrdinal, counts.slice(), []);
  // Seven pairs can also be four sets and a pair; thirteen orphans cannot.
  const irregularPartition =
    findSevenPairs(counts) ?? (partitions.length === 0 && findThirteenOrphans(counts));
  return irregularPartition ? [...partitions, irregularPartition] : partitions;
}

/** Counts a kan as three tiles, as `HAND_SIZE` does. */
export function getHandSize({
  concealed,
  melds,
  winTile,
}: Omit<PartialHand, 'northCount'>): number {
  return concealed.length + 3 * melds.length + (winTile ? 1 : 0);
}

/** Whether the hand has exactly one tile fewer than a complete hand, its winning tile aside. */
export function hasWaitingSize({ concealed, melds }: Pick<Hand, 'concealed' | 'melds'>): boolean {
  return getHandSize({ concealed, melds, winTile: null }) === HAND_SIZE - 1;
}

/** Checks the shape alone: it assumes well-formed melds and ignores yaku and the tile supply. */
export function hasWinningShape(hand: Omit<Hand, 'northCount'>): boolean {
  return (
    hasWaitingSize(hand) && findPartitions(countTiles([...hand.concealed, hand.winTile])).length > 0
  );
}
