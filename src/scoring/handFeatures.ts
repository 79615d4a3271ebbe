import type { Decomposition, HandSet, WaitKind, WinShape } from './resultTypes';
import { SUITS, TILE_INFO } from './tiles';
import type { Suit, WinType } from './types';

/** The facts about one decomposition that the yaku and fu rules read. Triplets include kans. */
export interface HandFeatures {
  shape: WinShape;
  wait: WaitKind;
  isOpen: boolean;
  sets: HandSet[];
  winSet: HandSet;
  pairs: HandSet[];
  sequences: HandSet[];
  triplets: HandSet[];
  concealedTriplets: HandSet[];
  dragonTriplets: HandSet[];
  windTriplets: HandSet[];
  kans: HandSet[];
  suits: Suit[];
  honorSetCount: number;
  /** The number of sets that contain a 1 or a 9. */
  terminalSetCount: number;
  /** The number of sets that contain only 2 to 8. */
  simpleSetCount: number;
}

function addTileFeatures(features: HandFeatures, { kind, code }: HandSet): void {
  const { suit, rank, category } = TILE_INFO[code];
  if (suit === null) {
    features.honorSetCount += 1;
    return;
  }
  if (!features.suits.includes(suit)) {
    features.suits.push(suit);
  }
  if (category === 'terminal' || (kind === 'sequence' && rank === 7)) {
    features.terminalSetCount += 1;
  } else {
    features.simpleSetCount += 1;
  }
}

function addTriplet(features: HandFeatures, set: HandSet, winType: WinType): void {
  features.triplets.push(set);
  if (set.kind === 'kan') {
    features.kans.push(set);
  }
  const isCompletedByRon = set === features.winSet && winType === 'ron';
  if (set.meldType === 'kan_closed' || (set.meldType === null && !isCompletedByRon)) {
    features.concealedTriplets.push(set);
  }
  const { category } = TILE_INFO[set.code];
  if (category === 'dragon') {
    features.dragonTriplets.push(set);
  } else if (category === 'wind') {
    features.windTriplets.push(set);
  }
}

function addSet(features: HandFeatures, set: HandSet, winType: WinType): void {
  if (set.kind === 'orphans') {
    // The only set with mixed tiles: it has honors and terminals of every suit.
    features.suits = [...SUITS];
    features.honorSetCount += 1;
    features.terminalSetCount += 1;
    return;
  }
  addTileFeatures(features, set);
  if (set.kind === 'sequence') {
    features.sequences.push(set);
  } else if (set.kind === 'pair') {
    features.pairs.push(set);
  } else {
    addTriplet(features, set, winType);
  }
}

export function extractFeatures(
  { shape, sets, winSetIndex, wait }: Decomposition,
  isOpen: boolean,
  winType: WinType,
): HandFeatures {
  const features: HandFeatures = {
    shape,
    wait,
    isOpen,
    sets,
    winSet: sets[winSetIndex],
    pairs: [],
    sequences: [],
    triplets: [],
    concealedTriplets: [],
    dragonTriplets: [],
    windTriplets: [],
    kans: [],
    suits: [],
    honorSetCount: 0,
    terminalSetCount: 0,
    simpleSetCount: 0,
  };
  sets.forEach(set => addSet(features, set, winType));
  return features;
}

export function listSetTileIndexes(sets: readonly HandSet[]): number[] {
  const tileIdx: number[] = [];
  sets.forEach(set => tileIdx.push(...set.tileIdx));
  return tileIdx;
}
