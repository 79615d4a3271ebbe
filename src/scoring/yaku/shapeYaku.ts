import type { HandFeatures } from '../handFeatures';
import type { AwardYaku } from './yakuDefinition';

export function awardShapeYaku(awardYaku: AwardYaku, features: HandFeatures): void {
  if (features.shape === 'sevenPairs') {
    awardYaku('chiitoitsu', features.tileIdx);
  }
  if (features.shape === 'thirteenOrphans') {
    awardYaku('kokushi', features.tileIdx);
  }
}
