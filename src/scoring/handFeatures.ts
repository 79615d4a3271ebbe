import type { Decomposition, HandSet, WaitKind, WinShape } from './resultTypes';
import { TILE_INFO, type TileCounts } from './tiles';
import type { TileTable } from './tileTable';
import type { Suit, WinType } from './types';

/** The facts about one decomposition that the yaku and fu rules read. Triplets include kans. */
export interface HandFeatures {
  shape: WinShape;
  wait: WaitKind;
  isOpen: boolean;
  /** The counts of the tiles outside the melds. */
  unmeldedCounts: TileCounts;
  sets: HandSet[];
  /** Every tile index of the hand. The last is the winning tile. */
  tileIdx: number[];
  winSet: HandSet;
  /** The last pair, in the case of seven pairs. */
  pair: HandSet;
  sequences: HandSet[];
  triplets: HandSet[];
  honorTriplets: HandSet[];
  /** The suit that all suited tiles share. */
  suit: Suit | 'none' | 'mixed';
  hasHonors: boolean;
  /** The number of sets that contain only 2 to 8. */
  simpleSetCount: number;
}

/** The indexes of the largest hand: 14 tiles, and one more for each of four kans. */
const TILE_INDEXES = Array.from({ length: 18 }, (_, index) => index);

export function extractFeatures(
  decomposition: Decomposition,
  isOpen: boolean,
  table: TileTable,
): HandFeatures {
  const { shape, sets } = decomposition;
  const winSet = sets[decomposition.winSetIndex];
  const sequences: HandSet[] = [];
  const triplets: HandSet[] = [];
  const honorTriplets: HandSet[] = [];
  let pair = winSet;
  // The loop reads the lowest tile of a set, which stands for the others except in this shape.
  let hasHonors = shape === 'thirteenOrphans';
  let suit: HandFeatures['suit'] = hasHonors ? 'mixed' : 'none';
  let simpleSetCount = 0;
  for (let index = 0; index < sets.length; index += 1) {
    const set = sets[index];
    const tile = TILE_INFO[set.code];
    const setSuit = tile.suit;
    let isSimple = tile.category === 'simple';
    if (set.kind === 'sequence') {
      sequences.push(set);
      isSimple &&= tile.rank !== 7;
    } else if (set.kind === 'pair') {
      pair = set;
    } else {
      triplets.push(set);
      if (setSuit === null) {
        honorTriplets.push(set);
      }
    }
    if (isSimple) {
      simpleSetCount += 1;
    }
    if (setSuit === null) {
      hasHonors = true;
    } else if (setSuit !== suit) {
      suit = suit === 'none' ? setSuit : 'mixed';
    }
  }
  return {
    shape,
    wait: decomposition.wait,
    isOpen,
    unmeldedCounts: table.unmeldedCounts,
    sets,
    tileIdx: TILE_INDEXES.slice(0, table.handOrdinals.length),
    winSet,
    pair,
    sequences,
    triplets,
    honorTriplets,
    suit,
    hasHonors,
    simpleSetCount,
  };
}

/** A triplet that ron completed counts as open, although it was not called. */
export function isConcealedTriplet(triplet: HandSet, winSet: HandSet, winType: WinType): boolean {
  if (triplet.meldType !== null) {
    return triplet.meldType === 'kan_closed';
  }
  return triplet !== winSet || winType === 'tsumo';
}

export function listSetTileIndexes(sets: readonly HandSet[]): number[] {
  const tileIdx: number[] = [];
  for (let index = 0; index < sets.length; index += 1) {
    tileIdx.push(...sets[index].tileIdx);
  }
  return tileIdx;
}
