import type { HandFeatures } from '../handFeatures';
import type { HandSet } from '../resultTypes';
import { RANKS, TILE_INFO } from '../tiles';
import type { TileCode } from '../types';
import type { AwardYaku } from './yakuDefinition';

const GREEN_CODES: readonly TileCode[] = ['2s', '3s', '4s', '6s', '8s', 'G'];

/** 1112345678999; the fourteenth tile is any tile of the suit. */
const NINE_GATES_MIN_COUNTS = [3, 1, 1, 1, 1, 1, 1, 1, 3];

/** The only green sequence is 234s. */
function isGreenSet({ kind, code }: HandSet): boolean {
  return kind === 'sequence' ? code === '2s' : GREEN_CODES.includes(code);
}

/** `sets` must all be of one suit. */
function isNineGates(sets: HandSet[]): boolean {
  if (sets.some(set => set.meldType !== null)) {
    return false;
  }
  const missingCounts = NINE_GATES_MIN_COUNTS.slice();
  sets.forEach(({ kind, code, tileIdx }) => {
    const rankIndex = TILE_INFO[code].ordinal % RANKS.length;
    tileIdx.forEach((_tileIndex, position) => {
      missingCounts[kind === 'sequence' ? rankIndex + position : rankIndex] -= 1;
    });
  });
  return missingCounts.every(count => count <= 0);
}

export function awardSuitYaku(awardYaku: AwardYaku, { sets, suit, hasHonors }: HandFeatures): void {
  if (suit === 'mixed' || suit === 'none') {
    return;
  }
  awardYaku(hasHonors ? 'honitsu' : 'chinitsu', sets);
  if (sets.every(isGreenSet)) {
    awardYaku('ryuuiisou', sets);
  }
  if (!hasHonors && isNineGates(sets)) {
    awardYaku('chuuren', sets);
  }
}
