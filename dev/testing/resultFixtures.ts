import { createContext, createRules } from '../../src/scoring/defaults';
import { parseHand, parseTiles } from '../../src/scoring/notation';
import type { WinResult } from '../../src/scoring/resultTypes';
import { scoreHand } from '../../src/scoring/scoreHand';
import type { RuleSettings, ScoringInput, WinContext } from '../../src/scoring/types';
import type { LaunchOptions } from './launchOptions';

export function createScoringInput(
  notation: string,
  context: Partial<WinContext> = {},
  rules: Partial<RuleSettings> = {},
  northCount: number = 0,
): ScoringInput {
  return {
    hand: parseHand(notation, northCount),
    context: createContext(context),
    rules: createRules(rules),
  };
}

/** Riichi, menzen tsumo, pinfu and one dora: 2,600 / 1,300, plus one riichi stick. */
export const PINFU_TSUMO_INPUT = createScoringInput('123m 567m 345p 22s 67s +8s', {
  winType: 'tsumo',
  riichi: 'riichi',
  doraIndicators: parseTiles('3p'),
  riichiSticks: 1,
});

export function getWinResult({ hand, context, rules }: ScoringInput): WinResult {
  const result = scoreHand(hand, context, rules);
  if (!result.valid) {
    throw new Error(`hand has no yaku (${result.noYakuReason.id}); expected a winning hand`);
  }
  return result;
}

export function createResultLaunch(input: ScoringInput): LaunchOptions {
  const params = { ...input, origin: 'draft', draftId: 'draft-1', source: 'manual' } as const;
  return { route: { name: 'Result', params }, settings: { rules: input.rules } };
}

export function createTableDisplayLaunch(input: ScoringInput): LaunchOptions {
  const params = { result: getWinResult(input), context: input.context };
  return { route: { name: 'TableDisplay', params } };
}
