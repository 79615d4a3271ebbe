import type { HandFeatures } from '../handFeatures';
import type { HandSet, YakuhaiReason } from '../resultTypes';
import type { RuleSettings, WinContext } from '../types';
import type { YakuId } from './yakuIds';

export const YAKUMAN_HAN = 13;

export interface YakuHan {
  closedHan: number;
  /** Null for a yaku that needs a closed hand. */
  openHan: number | null;
}

export interface YakuDefinition extends YakuHan {
  id: YakuId;
  reason?: YakuhaiReason;
  /** Returns the sets that form the yaku (none if it is situational), or null if it is absent. */
  findSets(features: HandFeatures, context: WinContext, rules: RuleSettings): HandSet[] | null;
}
