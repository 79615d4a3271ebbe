import { listSetTileIndexes, type HandFeatures } from '../handFeatures';
import type { ScoredYaku } from '../resultTypes';
import type { RuleSettings, WinContext } from '../types';
import { YAKUMAN_HAN } from './yakuDefinition';
import { YAKU_DEFINITIONS } from './yakuList';

export function isYakuman({ han }: ScoredYaku): boolean {
  return han === YAKUMAN_HAN;
}

/** Returns the yakuman of one decomposition if it has any, otherwise its ordinary yaku. */
export function findYaku(
  features: HandFeatures,
  context: WinContext,
  rules: RuleSettings,
): ScoredYaku[] {
  const yaku: ScoredYaku[] = [];
  YAKU_DEFINITIONS.forEach(definition => {
    const han = features.isOpen ? definition.openHan : definition.closedHan;
    if (han === null) {
      return;
    }
    const sets = definition.findSets(features, context, rules);
    if (sets) {
      const tileIdx = listSetTileIndexes(sets);
      yaku.push({ id: definition.id, han, tileIdx, reason: definition.reason ?? null });
    }
  });
  return yaku.some(isYakuman) ? yaku.filter(isYakuman) : yaku;
}
