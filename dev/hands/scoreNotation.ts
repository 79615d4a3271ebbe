import { createContext, createRules } from '../../src/scoring/defaults';
import { parseHand, parseTiles } from '../../src/scoring/notation';
import type { NoYakuResult, ScoreResult, WinResult } from '../../src/scoring/resultTypes';
import { scoreHand } from '../../src/scoring/scoreHand';
import type { RuleSettings, ScoringInput, WinContext } from '../../src/scoring/types';
import type { YakuId } from '../../src/scoring/yaku/yakuIds';

/** Overrides of the default context and rules. `dora` and `ura` are indicators in tile notation. */
interface SituationOverrides extends Partial<WinContext> {
  dora?: string;
  ura?: string;
  northCount?: number;
  rules?: Partial<RuleSettings>;
}

export function createScoringInput(
  notation: string,
  { dora = '', ura = '', northCount, rules, ...context }: SituationOverrides = {},
): ScoringInput {
  return {
    hand: parseHand(notation, northCount),
    context: createContext({
      doraIndicators: parseTiles(dora),
      uraIndicators: parseTiles(ura),
      ...context,
    }),
    rules: createRules(rules),
  };
}

export function scoreInput({ hand, context, rules }: ScoringInput): ScoreResult {
  return scoreHand(hand, context, rules);
}

export function scoreNotation(notation: string, situation?: SituationOverrides): ScoreResult {
  return scoreInput(createScoringInput(notation, situation));
}

export function scoreWinningInput(input: ScoringInput): WinResult {
  const result = scoreInput(input);
  if (!result.valid) {
    throw new Error(`hand has no yaku (${result.noYakuReason.id}); expected a winning hand`);
  }
  return result;
}

export function scoreWin(notation: string, situation?: SituationOverrides): WinResult {
  return scoreWinningInput(createScoringInput(notation, situation));
}

export function scoreNoYaku(notation: string, situation?: SituationOverrides): NoYakuResult {
  const result = scoreNotation(notation, situation);
  if (result.valid) {
    throw new Error(`notation "${notation}" has ${result.yaku[0].id}; expected no yaku`);
  }
  return result;
}

export function listYakuIds(result: ScoreResult): YakuId[] {
  return result.valid ? result.yaku.map(yaku => yaku.id) : [];
}
