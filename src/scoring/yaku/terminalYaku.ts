import type { HandFeatures } from '../handFeatures';
import type { RuleSettings } from '../types';
import type { AwardYaku } from './yakuDefinition';

/** Every set of `features` must contain a terminal or an honor. */
function awardOutsideYaku(
  awardYaku: AwardYaku,
  { tileIdx, sequences, suit, hasHonors }: HandFeatures,
): void {
  if (sequences.length > 0) {
    awardYaku(hasHonors ? 'chanta' : 'junchan', tileIdx);
  } else if (suit === 'none') {
    awardYaku('tsuuiisou', tileIdx);
  } else {
    awardYaku(hasHonors ? 'honroutou' : 'chinroutou', tileIdx);
  }
}

export function awardTerminalYaku(
  awardYaku: AwardYaku,
  features: HandFeatures,
  rules: RuleSettings,
): void {
  const { sets, simpleSetCount } = features;
  if (simpleSetCount === 0) {
    awardOutsideYaku(awardYaku, features);
  } else if (simpleSetCount === sets.length && (rules.openTanyao || !features.isOpen)) {
    awardYaku('tanyao', features.tileIdx);
  }
}
