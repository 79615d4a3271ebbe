import type { HandFeatures } from '../handFeatures';
import type { RuleSettings } from '../types';
import type { AwardYaku } from './yakuDefinition';

export function awardTerminalYaku(
  awardYaku: AwardYaku,
  { isOpen, sets, sequences, simpleSetCount, suit, hasHonors }: HandFeatures,
  { openTanyao }: RuleSettings,
): void {
  if (simpleSetCount === sets.length && (openTanyao || !isOpen)) {
    awardYaku('tanyao', sets);
  }
  if (simpleSetCount === 0 && sequences.length > 0) {
    awardYaku(hasHonors ? 'chanta' : 'junchan', sets);
  }
  if (simpleSetCount === 0 && sequences.length === 0) {
    awardYaku('honroutou', sets);
  }
  if (simpleSetCount === 0 && sequences.length === 0 && !hasHonors) {
    awardYaku('chinroutou', sets);
  }
  if (suit === 'none') {
    awardYaku('tsuuiisou', sets);
  }
}
