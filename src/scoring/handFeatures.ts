import type { Decomposition, HandSet, WaitKind, WinShape } from './resultTypes';
import { TILE_INFO } from './tiles';
import type { Suit, WinType } from './types';

/** The facts about one decomposition that the yaku and fu rules read. Triplets include kans. */
export interface HandFeatures {
  shape: WinShape;
  wait: WaitKind;
  isOpen: boolean;
  sets: HandSet[];
  winSet: HandSet;
  /** The last pair, in the case of seven pairs. */
  pair: HandSet;
  sequences: HandSet[];
  triplets: HandSet[];
  concealedTriplets: HandSet[];
  honorTriplets: HandSet[];
  /** The suit that all suited tiles share. */
  suit: Suit | 'none' | 'mixed';
  hasHonors: boolean;
  /** The number of sets that contain only 2 to 8. */
  simpleSetCount: number;
}

export function extractFeatures(
  { shape, sets, winSetIndex, wait }: Decomposition,
  isOpen: boolean,
  winType: WinType,
): HandFeatures {
  const winSet = sets[winSetIndex];
  const ronSet = winType === 'ron' ? winSet : null;
  const sequences: HandSet[] = [];
  const triplets: HandSet[] = [];
  const concealedTriplets: HandSet[] = [];
  const honorTriplets: HandSet[] = [];
  let pair = winSet;
  // The loop reads the lowest tile of a set, which stands for the others except in this shape.
  let hasHonors = shape === 'thirteenOrphans';
  let suit: HandFeatures['suit'] = shape === 'thirteenOrphans' ? 'mixed' : 'none';
  let simpleSetCount = 0;
  for (let index = 0; index < sets.length; index += 1) {
    const set = sets[index];
    const { kind } = set;
    const { suit: setSuit, category, rank } = TILE_INFO[set.code];
    if (setSuit === null) {
      hasHonors = true;
    } else if (setSuit !== suit) {
      suit = suit === 'none' ? setSuit : 'mixed';
    }
    if (category === 'simple' && !(rank === 7 && kind === 'sequence')) {
      simpleSetCount += 1;
    }
    if (kind === 'sequence') {
      sequences.push(set);
    } else if (kind === 'pair') {
      pair = set;
    } else {
      triplets.push(set);
      if (setSuit === null) {
        honorTriplets.push(set);
      }
      if (set.meldType === 'kan_closed' || (set.meldType === null && set !== ronSet)) {
        concealedTriplets.push(set);
      }
    }
  }
  return {
    shape,
    wait,
    isOpen,
    sets,
    winSet,
    pair,
    sequences,
    triplets,
    concealedTriplets,
    honorTriplets,
    suit,
    hasHonors,
    simpleSetCount,
  };
}

export function listSetTileIndexes(sets: readonly HandSet[]): number[] {
  const tileIdx: number[] = [];
  sets.forEach(set => tileIdx.push(...set.tileIdx));
  return tileIdx;
}
