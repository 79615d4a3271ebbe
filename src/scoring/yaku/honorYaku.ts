import { listSetTileIndexes, type HandFeatures } from '../handFeatures';
import type { YakuhaiReason } from '../resultTypes';
import { TILE_INFO } from '../tiles';
import type { TileCode, WinContext } from '../types';
import type { AwardYaku } from './yakuDefinition';

const DRAGON_REASONS = new Map<TileCode, YakuhaiReason>([
  ['Wh', 'whiteDragon'],
  ['G', 'greenDragon'],
  ['R', 'redDragon'],
]);

/** Returns each reason for which `code` is a value tile: two for a double wind. */
export function listYakuhaiReasons(code: TileCode, context: WinContext): YakuhaiReason[] {
  const dragonReason = DRAGON_REASONS.get(code);
  const reasons = dragonReason ? [dragonReason] : [];
  if (code === context.seatWind) {
    reasons.push('seatWind');
  }
  if (code === context.roundWind) {
    reasons.push('roundWind');
  }
  return reasons;
}

function awardHonorCombination(awardYaku: AwardYaku, { honorTriplets, pair }: HandFeatures): void {
  const dragons = honorTriplets.filter(set => TILE_INFO[set.code].category === 'dragon');
  const winds = honorTriplets.filter(set => TILE_INFO[set.code].category === 'wind');
  const pairCategory = TILE_INFO[pair.code].category;
  if (dragons.length === 2 && pairCategory === 'dragon') {
    awardYaku('shousangen', listSetTileIndexes([...dragons, pair]));
  }
  if (dragons.length === 3) {
    awardYaku('daisangen', listSetTileIndexes(dragons));
  }
  if (winds.length === 3 && pairCategory === 'wind') {
    awardYaku('shousuushii', listSetTileIndexes([...winds, pair]));
  }
  if (winds.length === 4) {
    awardYaku('daisuushii', listSetTileIndexes(winds));
  }
}

export function awardHonorYaku(
  awardYaku: AwardYaku,
  features: HandFeatures,
  context: WinContext,
): void {
  const { honorTriplets } = features;
  if (honorTriplets.length === 0) {
    return;
  }
  honorTriplets.forEach(triplet => {
    const reasons = listYakuhaiReasons(triplet.code, context);
    reasons.forEach(reason => awardYaku('yakuhai', triplet.tileIdx, reason));
  });
  if (honorTriplets.length >= 2) {
    awardHonorCombination(awardYaku, features);
  }
}
