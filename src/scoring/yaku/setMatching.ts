import type { HandSet } from '../resultTypes';
import { RANKS, TILE_CODES, TILE_INFO, type TileInfo } from '../tiles';

/** Finds three sets whose ordinals are `step` apart, the lowest of which satisfies `isFirst`. */
function findProgression(
  sets: HandSet[],
  step: number,
  isFirst: (info: TileInfo) => boolean,
): HandSet[] | null {
  if (sets.length < 3) {
    return null;
  }
  for (const first of sets) {
    const info = TILE_INFO[first.code];
    if (isFirst(info)) {
      const second = findSetAt(sets, info.ordinal + step);
      const third = second && findSetAt(sets, info.ordinal + 2 * step);
      if (second && third) {
        return [first, second, third];
      }
    }
  }
  return null;
}

function findSetAt(sets: HandSet[], ordinal: number): HandSet | undefined {
  return sets.find(set => set.code === TILE_CODES[ordinal]);
}

/** Finds three sets of the same rank, one in each suit. */
export function findInEverySuit(sets: HandSet[]): HandSet[] | null {
  return findProgression(sets, RANKS.length, ({ suit }) => suit === 'm');
}

/** Finds 123, 456 and 789 of one suit. */
export function findStraight(sequences: HandSet[]): HandSet[] | null {
  return findProgression(sequences, 3, ({ rank }) => rank === 1);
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
