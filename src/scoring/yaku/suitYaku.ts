import type { HandFeatures } from '../handFeatures';
import type { HandSet } from '../resultTypes';
import { RANKS, SUITS, type TileCounts } from '../tiles';
import type { Suit, TileCode } from '../types';
import type { AwardYaku } from './yakuDefinition';

const GREEN_CODES: readonly TileCode[] = ['2s', '3s', '4s', '6s', '8s', 'G'];

/** 1112345678999; the fourteenth tile is any tile of the suit. */
const NINE_GATES_MIN_COUNTS = [3, 1, 1, 1, 1, 1, 1, 1, 3];

/** The only green sequence is 234s. */
function isGreenSet({ kind, code }: HandSet): boolean {
  return kind === 'sequence' ? code === '2s' : GREEN_CODES.includes(code);
}

function isNineGates(unmeldedCounts: TileCounts, suit: Suit): boolean {
  const firstOrdinal = SUITS.indexOf(suit) * RANKS.length;
  return NINE_GATES_MIN_COUNTS.every(
    (minCount, index) => unmeldedCounts[firstOrdinal + index] >= minCount,
  );
}

export function awardSuitYaku(awardYaku: AwardYaku, features: HandFeatures): void {
  const { suit } = features;
  if (suit === 'mixed' || suit === 'none') {
    return;
  }
  const { sets, tileIdx, hasHonors, unmeldedCounts } = features;
  awardYaku(hasHonors ? 'honitsu' : 'chinitsu', tileIdx);
  if (sets.every(isGreenSet)) {
    awardYaku('ryuuiisou', tileIdx);
  }
  if (!hasHonors && isNineGates(unmeldedCounts, suit)) {
    awardYaku('chuuren', tileIdx);
  }
}
