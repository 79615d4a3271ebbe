import type { HandFeatures } from '../handFeatures';
import type { ScoredYaku } from '../resultTypes';
import type { RuleSettings, WinContext } from '../types';
import { awardHonorYaku } from './honorYaku';
import { awardSequenceYaku } from './sequenceYaku';
import { awardShapeYaku } from './shapeYaku';
import { awardSituationYaku } from './situationYaku';
import { awardSuitYaku } from './suitYaku';
import { awardTerminalYaku } from './terminalYaku';
import { awardTripletYaku } from './tripletYaku';
import { YAKUMAN_HAN, type AwardYaku } from './yakuDefinition';
import { YAKU_HAN } from './yakuHan';

/** Returns the yakuman of one decomposition if it has any, otherwise its ordinary yaku. */
export function findYaku(
  features: HandFeatures,
  context: WinContext,
  rules: RuleSettings,
): ScoredYaku[] {
  const ordinaryYaku: ScoredYaku[] = [];
  const yakuman: ScoredYaku[] = [];
  const awardYaku: AwardYaku = (id, tileIdx, reason) => {
    const han = features.isOpen ? YAKU_HAN[id].openHan : YAKU_HAN[id].closedHan;
    if (han !== null) {
      const list = han === YAKUMAN_HAN ? yakuman : ordinaryYaku;
      list.push({ id, han, tileIdx, reason: reason ?? null });
    }
  };
  // In the order in which a result lists its yaku.
  awardSituationYaku(awardYaku, context);
  awardHonorYaku(awardYaku, features, context);
  awardSequenceYaku(awardYaku, features, context);
  awardTerminalYaku(awardYaku, features, rules);
  awardShapeYaku(awardYaku, features);
  awardTripletYaku(awardYaku, features, context);
  awardSuitYaku(awardYaku, features);
  return yakuman.length > 0 ? yakuman : ordinaryYaku;
}
