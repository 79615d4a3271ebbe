import { FIVE_ORDINALS, WINDS } from '../tiles';
import { NO_TILE, type TileTable } from '../tileTable';
import type { MeldType, RuleSettings, ScoringInput, WinContext, WinType } from '../types';
import type { ValueProblem } from './problemTypes';

// The declared types are not trusted here: input can come from storage or a type assertion.

const MELD_TYPES: readonly MeldType[] = ['chi', 'pon', 'kan_open', 'kan_closed', 'kan_added'];
const WIN_TYPES: readonly WinType[] = ['tsumo', 'ron'];
const ROUND_WINDS: readonly WinContext['roundWind'][] = ['E', 'S'];
const RIICHI_VALUES: readonly WinContext['riichi'][] = ['none', 'riichi', 'double'];
const PLAYER_COUNTS: readonly RuleSettings['players'][] = [3, 4];
const SANMA_TSUMO_VALUES: readonly RuleSettings['sanmaTsumo'][] = ['loss', 'split'];

/** Checks the enumerations and counts. `findMalformedTile` checks the tiles. */
export function findValueProblems({ hand, context, rules }: ScoringInput): ValueProblem[] {
  const problems: ValueProblem[] = [];

  function addProblem(parameter: string, value: unknown, expected: string): void {
    problems.push({ id: 'invalidValue', parameter, value, expected });
  }

  function checkCount(parameter: string, value: number): void {
    if (!Number.isSafeInteger(value) || value < 0) {
      addProblem(parameter, value, 'a non-negative integer');
    }
  }

  function checkEnum<Value>(
    parameter: string,
    value: Value,
    allowedValues: readonly Value[],
  ): void {
    if (!allowedValues.includes(value)) {
      addProblem(parameter, value, `one of ${JSON.stringify(allowedValues)}`);
    }
  }

  hand.melds.forEach(meld => checkEnum('meld.type', meld.type, MELD_TYPES));
  checkCount('northCount', hand.northCount);
  checkEnum('winType', context.winType, WIN_TYPES);
  checkEnum('roundWind', context.roundWind, ROUND_WINDS);
  checkEnum('seatWind', context.seatWind, WINDS);
  checkEnum('riichi', context.riichi, RIICHI_VALUES);
  checkCount('honba', context.honba);
  checkCount('riichiSticks', context.riichiSticks);
  checkEnum('players', rules.players, PLAYER_COUNTS);
  checkEnum('sanmaTsumo', rules.sanmaTsumo, SANMA_TSUMO_VALUES);
  return problems;
}

export function findMalformedTile({ tiles, ordinals, redIndexes }: TileTable): ValueProblem | null {
  const index = ordinals.includes(NO_TILE)
    ? ordinals.indexOf(NO_TILE)
    : redIndexes.find(redIndex => !FIVE_ORDINALS.includes(ordinals[redIndex]));
  if (index === undefined) {
    return null;
  }
  const expected = 'a known code, and red only on a five';
  return { id: 'invalidValue', parameter: 'tile', value: tiles[index], expected };
}
