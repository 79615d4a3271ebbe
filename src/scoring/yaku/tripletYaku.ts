import type { HandFeatures } from '../handFeatures';
import { findInEverySuit } from './setMatching';
import type { AwardYaku } from './yakuDefinition';

export function awardTripletYaku(
  awardYaku: AwardYaku,
  { triplets, concealedTriplets }: HandFeatures,
): void {
  if (triplets.length < 3) {
    return;
  }
  if (triplets.length === 4) {
    awardYaku('toitoi', triplets);
  }
  if (concealedTriplets.length >= 3) {
    awardYaku(concealedTriplets.length === 4 ? 'suuankou' : 'sanankou', concealedTriplets);
  }
  const kans = triplets.filter(set => set.kind === 'kan');
  if (kans.length >= 3) {
    awardYaku(kans.length === 4 ? 'suukantsu' : 'sankantsu', kans);
  }
  const sameRankTriplets = findInEverySuit(triplets);
  if (sameRankTriplets) {
    awardYaku('sanshokuDoukou', sameRankTriplets);
  }
}
