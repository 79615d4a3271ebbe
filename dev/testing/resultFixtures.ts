import type { ScoringInput } from '../../src/scoring/types';
import { createScoringInput, scoreWinningInput } from '../hands/scoreNotation';
import type { LaunchOptions } from './launchOptions';

/** Riichi, menzen tsumo, pinfu and one dora: 2,600 / 1,300, plus one riichi stick. */
export const PINFU_TSUMO_INPUT = createScoringInput('123m 567m 345p 22s 67s +8s', {
  winType: 'tsumo',
  riichi: 'riichi',
  dora: '3p',
  riichiSticks: 1,
});

export function createResultLaunch(input: ScoringInput): LaunchOptions {
  const params = { ...input, origin: 'draft', draftId: 'draft-1', source: 'manual' } as const;
  return { route: { name: 'Result', params }, settings: { rules: input.rules } };
}

export function createTableDisplayLaunch(input: ScoringInput): LaunchOptions {
  const params = { result: scoreWinningInput(input), context: input.context };
  return { route: { name: 'TableDisplay', params } };
}
