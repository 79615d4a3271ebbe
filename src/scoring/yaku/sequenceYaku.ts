import type { HandFeatures } from '../handFeatures';
import type { WinContext } from '../types';
import { listYakuhaiReasons } from './honorYaku';
import { findIdenticalPairs, findInEverySuit, findStraight } from './setMatching';
import type { AwardYaku } from './yakuDefinition';

export function isPinfu(
  { isOpen, sequences, pair, wait }: HandFeatures,
  context: WinContext,
): boolean {
  return (
    !isOpen &&
    sequences.length === 4 &&
    wait === 'ryanmen' &&
    listYakuhaiReasons(pair.code, context).length === 0
  );
}

export function awardSequenceYaku(
  awardYaku: AwardYaku,
  features: HandFeatures,
  context: WinContext,
): void {
  const { sets, sequences } = features;
  if (sequences.length < 2) {
    return;
  }
  if (isPinfu(features, context)) {
    awardYaku('pinfu', sets);
  }
  const identicalSequences = findIdenticalPairs(sequences);
  if (identicalSequences.length > 0) {
    awardYaku(identicalSequences.length === 4 ? 'ryanpeikou' : 'iipeikou', identicalSequences);
  }
  const sameRankSequences = findInEverySuit(sequences);
  if (sameRankSequences) {
    awardYaku('sanshokuDoujun', sameRankSequences);
  }
  const straight = findStraight(sequences);
  if (straight) {
    awardYaku('ittsu', straight);
  }
}
