import type { HandFeatures } from '../handFeatures';
import type { AwardYaku } from './yakuDefinition';

export function awardShapeYaku(awardYaku: AwardYaku, { shape, sets }: HandFeatures): void {
  if (shape === 'sevenPairs') {
    awardYaku('chiitoitsu', sets);
  }
  if (shape === 'thirteenOrphans') {
    awardYaku('kokushi', sets);
  }
}
