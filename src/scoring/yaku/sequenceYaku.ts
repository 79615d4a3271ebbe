import { listSetTileIndexes, type HandFeatures } from '../handFeatures';
import type { WinContext } from '../types';
import { listYakuhaiReasons } from './honorYaku';
import { findIdenticalPairs, findInEverySuit, findStraight } from './setMatching';
import type { AwardYaku } from './yakuDefinition';

export function isPinfu(features: HandFeatures, context: WinContext): boolean {
  return (
    features.wait === 'ryanmen' &&
    !features.isOpen &&
    features.sequences.length === 4 &&
    listYakuhaiReasons(features.pair.code, context).length === 0
  );
}

export function awardSequenceYaku(
  awardYaku: AwardYaku,
  features: HandFeatures,
  context: WinContext,
): void {
  const { sequences } = features;
  if (sequences.length >= 2 && !features.isOpen) {
    if (isPinfu(features, context)) {
      awardYaku('pinfu', features.tileIdx);
    }
    const identicalSequences = findIdenticalPairs(sequences);
    if (identicalSequences.length > 0) {
      const id = identicalSequences.length === 4 ? 'ryanpeikou' : 'iipeikou';
      awardYaku(id, listSetTileIndexes(identicalSequences));
    }
  }
  if (sequences.length >= 3) {
    const sameRankSequences = features.suit === 'mixed' && findInEverySuit(sequences);
    if (sameRankSequences) {
      awardYaku('sanshokuDoujun', listSetTileIndexes(sameRankSequences));
    }
    // 123 and 789 leave at most three sets of simples.
    const straight = features.simpleSetCount <= 3 && findStraight(sequences);
    if (straight) {
      awardYaku('ittsu', listSetTileIndexes(straight));
    }
  }
}
