import type { SetKind, WinShape } from './resultTypes';
import { countTiles, TILE_CODES, TILE_INFO, type TileCounts } from './tiles';
import type { Hand } from './types';

/** A complete hand has this many tiles, counting a kan as three. */
export const HAND_SIZE = 14;

/** A set whose tiles have no indexes yet. */
export interface SetPattern {
  kind: Exclude<SetKind, 'kan'>;
  ordinals: number[];
}

export interface Partition {
  shape: WinShape;
  patterns: SetPattern[];
}

export const ORPHAN_ORDINALS: readonly number[] = Object.values(TILE_INFO)
  .filter(info => info.category !== 'simple')
  .map(info => info.ordinal);

/** The number of sequences that can start at `ordinal`, given the two tiles above it. */
export function countSequenceCapacity(counts: TileCounts, ordinal: number): number {
  const { rank } = TILE_INFO[TILE_CODES[ordinal]];
  return rank === null || rank > 7 ? 0 : Math.min(counts[ordinal + 1], counts[ordinal + 2]);
}

/**
 * The copies of the lowest remaining tile form at most one triplet or the pair, and all the other
 * copies must start sequences. Trying those three cases finds each partition exactly once.
 */
function findStandardPartitions(counts: TileCounts): Partition[] {
  const partitions: Partition[] = [];

  function searchFrom(start: number, sets: SetPattern[], pair: SetPattern | null): void {
    let ordinal = start;
    while (ordinal < counts.length && counts[ordinal] === 0) {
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
      const triplet: SetPattern = { kind: 'triplet', ordinals: [ordinal, ordinal, ordinal] };
      takeSequences(ordinal, count - 3, [...sets, triplet], pair);
    }
    if (count >= 2 && !pair) {
      takeSequences(ordinal, count - 2, sets, { kind: 'pair', ordinals: [ordinal, ordinal] });
    }
    takeSequences(ordinal, count, sets, pair);
  }

  function takeSequences(
    ordinal: number,
    sequenceCount: number,
    sets: SetPattern[],
    pair: SetPattern | null,
  ): void {
    if (sequenceCount === 0) {
      searchFrom(ordinal + 1, sets, pair);
    } else if (sequenceCount <= countSequenceCapacity(counts, ordinal)) {
      const sequence: SetPattern = {
        kind: 'sequence',
        ordinals: [ordinal, ordinal + 1, ordinal + 2],
      };
      counts[ordinal + 1] -= 1;
      counts[ordinal + 2] -= 1;
      takeSequences(ordinal, sequenceCount - 1, [...sets, sequence], pair);
      counts[ordinal + 1] += 1;
      counts[ordinal + 2] += 1;
    }
  }

  searchFrom(0, [], null);
  return partitions;
}

function findSevenPairs(counts: TileCounts): Partition | null {
  if (counts.includes(1)) {
    return null;
  }
  const patterns: SetPattern[] = [];
  counts.forEach((count, ordinal) => {
    if (count === 2) {
      patterns.push({ kind: 'pair', ordinals: [ordinal, ordinal] });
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
      { kind: 'pair', ordinals: [pairOrdinal, pairOrdinal] },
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
