import type { SetKind, WinShape } from './resultTypes';
import { countTiles, listOrdinals, TILE_INFO, type TileCounts } from './tiles';
import type { Hand } from './types';

/** A complete hand has this many tiles, counting a kan as three. */
export const HAND_SIZE = 14;

/** A set whose tiles have no indexes yet. */
export interface SetPattern {
  kind: Exclude<SetKind, 'kan'>;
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

/** The sets of which each tile is the lowest, indexed by ordinal. */
export const PATTERNS_BY_ORDINAL: readonly TilePatterns[] = Object.values(TILE_INFO).map(
  ({ ordinal, rank }) => ({
    pair: { kind: 'pair', ordinals: [ordinal, ordinal] },
    triplet: { kind: 'triplet', ordinals: [ordinal, ordinal, ordinal] },
    sequence:
      rank !== null && rank <= 7
        ? { kind: 'sequence', ordinals: [ordinal, ordinal + 1, ordinal + 2] }
        : null,
  }),
);

/**
 * The copies of the lowest remaining tile form at most one triplet or the pair, and all the other
 * copies must start sequences. Trying those three cases finds each partition exactly once.
 */
function findStandardPartitions(counts: TileCounts): Partition[] {
  const partitions: Partition[] = [];
  const sets: SetPattern[] = [];

  function searchFrom(start: number, pair: SetPattern | null): void {
    let ordinal = start;
    while (counts[ordinal] === 0) {
      ordinal += 1;
    }
    if (ordinal === counts.length) {
      if (pair) {
        partitions.push({ shape: 'standard', patterns: [...sets, pair] });
      }
      return;
    }
    const count = counts[ordinal];
    if (count >= 3) {
      sets.push(PATTERNS_BY_ORDINAL[ordinal].triplet);
      takeSequences(ordinal, count - 3, pair);
      sets.pop();
    }
    if (count >= 2 && !pair) {
      takeSequences(ordinal, count - 2, PATTERNS_BY_ORDINAL[ordinal].pair);
    }
    takeSequences(ordinal, count, pair);
  }

  function takeSequences(ordinal: number, sequenceCount: number, pair: SetPattern | null): void {
    if (sequenceCount === 0) {
      searchFrom(ordinal + 1, pair);
      return;
    }
    const { sequence } = PATTERNS_BY_ORDINAL[ordinal];
    if (sequence && counts[ordinal + 1] > 0 && counts[ordinal + 2] > 0) {
      counts[ordinal + 1] -= 1;
      counts[ordinal + 2] -= 1;
      sets.push(sequence);
      takeSequences(ordinal, sequenceCount - 1, pair);
      sets.pop();
      counts[ordinal + 1] += 1;
      counts[ordinal + 2] += 1;
    }
  }

  searchFrom(0, null);
  return partitions;
}

function findSevenPairs(counts: TileCounts): Partition | null {
  if (counts.includes(1)) {
    return null;
  }
  const patterns: SetPattern[] = [];
  counts.forEach((count, ordinal) => {
    if (count === 2) {
      patterns.push(PATTERNS_BY_ORDINAL[ordinal].pair);
    }
  });
  return patterns.length === 7 ? { shape: 'sevenPairs', patterns } : null;
}

function findThirteenOrphans(counts: TileCounts): Partition | null {
  if (!ORPHAN_ORDINALS.every(ordinal => counts[ordinal] > 0) || !counts.includes(2)) {
    return null;
  }
  const pairOrdinal = counts.indexOf(2);
  return {
    shape: 'thirteenOrphans',
    patterns: [
      { kind: 'orphans', ordinals: ORPHAN_ORDINALS.filter(ordinal => ordinal !== pairOrdinal) },
      PATTERNS_BY_ORDINAL[pairOrdinal].pair,
    ],
  };
}

/** `counts` holds the tiles outside the melds of a hand of `HAND_SIZE` tiles. */
export function findPartitions(counts: TileCounts): Partition[] {
  const partitions = findStandardPartitions(counts);
  const irregularPartition = findSevenPairs(counts) ?? findThirteenOrphans(counts);
  return irregularPartition ? [...partitions, irregularPartition] : partitions;
}

/** Whether the hand has exactly one tile fewer than a complete hand, its winning tile aside. */
export function hasWaitingSize({ concealed, melds }: Pick<Hand, 'concealed' | 'melds'>): boolean {
  return concealed.length + 3 * melds.length === HAND_SIZE - 1;
}

/** Checks the shape alone: it assumes well-formed melds and ignores yaku and the tile supply. */
export function hasWinningShape(hand: Omit<Hand, 'northCount'>): boolean {
  return (
    hasWaitingSize(hand) && findPartitions(countTiles([...hand.concealed, hand.winTile])).length > 0
  );
}
