import { isConcealedTriplet, listSetTileIndexes, type HandFeatures } from '../handFeatures';
import type { WinContext } from '../types';
import { findInEverySuit } from './setMatching';
import type { AwardYaku } from './yakuDefinition';

export function awardTripletYaku(
  awardYaku: AwardYaku,
  features: HandFeatures,
  context: WinContext,
): void {
  const { triplets } = features;
  if (triplets.length < 3) {
    return;
  }
  if (triplets.length === 4) {
    awardYaku('toitoi', listSetTileIndexes(triplets));
  }
  const concealedTriplets = triplets.filter(set =>
    isConcealedTriplet(set, features.winSet, context.winType),
  );
  if (concealedTriplets.length >= 3) {
    awardYaku(
      concealedTriplets.length === 4 ? 'suuankou' : 'sanankou',
      listSetTileIndexes(concealedTriplets),
    );
  }
  const kans = triplets.filter(set => set.kind === 'kan');
  if (kans.length >= 3) {
    awardYaku(kans.length === 4 ? 'suukantsu' : 'sankantsu', listSetTileIndexes(kans));
  }
  const sameRankTriplets = features.suit === 'mixed' && findInEverySuit(triplets);
  if (sameRankTriplets) {
    awardYaku('sanshokuDoukou', listSetTileIndexes(sameRankTriplets));
  }
}
