import type { HandSet } from '../resultTypes';
import { RANKS, SUITS } from '../tiles';
import type { TileCode } from '../types';

/** Maps the code of the first of three sets to the codes of the other two. */
type Trios = Readonly<Partial<Record<TileCode, readonly [TileCode, TileCode]>>>;

const SAME_RANK_TRIOS: Trios = Object.fromEntries(
  RANKS.map(rank => [`${rank}m`, [`${rank}p`, `${rank}s`]]),
);
const STRAIGHT_TRIOS: Trios = Object.fromEntries(
  SUITS.map(suit => [`1${suit}`, [`4${suit}`, `7${suit}`]]),
);

function findTrio(sets: HandSet[], trios: Trios): HandSet[] | null {
  for (let index = 0; index < sets.length; index += 1) {
    const otherCodes = trios[sets[index].code];
    if (otherCodes) {
      const second = findSet(sets, otherCodes[0]);
      const third = second && findSet(sets, otherCodes[1]);
      if (third) {
        return [sets[index], second, third];
      }
    }
  }
  return null;
}

function findSet(sets: HandSet[], code: TileCode): HandSet | undefined {
  return sets.find(set => set.code === code);
}

/** Finds three sets of the same rank, one in each suit. */
export function findInEverySuit(sets: HandSet[]): HandSet[] | null {
  return findTrio(sets, SAME_RANK_TRIOS);
}

/** Finds 123, 456 and 789 of one suit. */
export function findStraight(sequences: HandSet[]): HandSet[] | null {
  return findTrio(sequences, STRAIGHT_TRIOS);
}

/** Returns the sequences that pair up with an identical one. `sequences` must be in tile order. */
export function findIdenticalPairs(sequences: HandSet[]): HandSet[] {
  const pairedSequences: HandSet[] = [];
  for (let index = 1; index < sequences.length; index += 1) {
    const previous = sequences[index - 1];
    if (previous.code === sequences[index].code && !pairedSequences.includes(previous)) {
      pairedSequences.push(previous, sequences[index]);
    }
  }
  return pairedSequences;
}
