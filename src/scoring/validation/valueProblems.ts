import { ROUND_WINDS, WINDS } from '../tiles';
import type { Hand, Meld, MeldType, RuleSettings, Tile, WinContext, WinType } from '../types';
import type { ValueProblem } from './problemTypes';

// The declared types are not trusted here: input can come from storage or a type assertion.

const MELD_TYPES: readonly MeldType[] = ['chi', 'pon', 'kan_open', 'kan_closed', 'kan_added'];
const WIN_TYPES: readonly WinType[] = ['tsumo', 'ron'];
const RIICHI_VALUES: readonly WinContext['riichi'][] = ['none', 'riichi', 'double'];
const PLAYER_COUNTS: readonly RuleSettings['players'][] = [3, 4];
const SANMA_TSUMO_VALUES: readonly RuleSettings['sanmaTsumo'][] = ['loss', 'split'];

function createProblem(parameter: string, value: unknown, expected: string): ValueProblem {
  return { id: 'invalidValue', parameter, value, expected };
}

function checkCount(parameter: string, value: number): ValueProblem | null {
  return Number.isSafeInteger(value) && value >= 0
    ? null
    : createProblem(parameter, value, 'a non-negative integer');
}

function checkEnum<Value>(
  parameter: string,
  value: Value,
  allowedValues: readonly Value[],
): ValueProblem | null {
  return allowedValues.includes(value)
    ? null
    : createProblem(parameter, value, `one of ${JSON.stringify(allowedValues)}`);
}

function checkMeldType({ type }: Meld): ValueProblem | null {
  return checkEnum('meld.type', type, MELD_TYPES);
}

/** Returns the first invalid enumeration or count. `createTileTable` checks the tiles. */
export function findValueProblem(
  hand: Hand,
  context: WinContext,
  rules: RuleSettings,
): ValueProblem | null {
  const invalidMeld = hand.melds.find(checkMeldType);
  if (invalidMeld) {
    return checkMeldType(invalidMeld);
  }
  return (
    checkCount('northCount', hand.northCount) ??
    checkEnum('winType', context.winType, WIN_TYPES) ??
    checkEnum('roundWind', context.roundWind, ROUND_WINDS) ??
    checkEnum('seatWind', context.seatWind, WINDS) ??
    checkEnum('riichi', context.riichi, RIICHI_VALUES) ??
    checkCount('honba', context.honba) ??
    checkCount('riichiSticks', context.riichiSticks) ??
    checkEnum('players', rules.players, PLAYER_COUNTS) ??
    checkEnum('sanmaTsumo', rules.sanmaTsumo, SANMA_TSUMO_VALUES)
  );
}

export function createMalformedTileProblem(tile: Tile): ValueProblem {
  return createProblem('tile', tile, 'a known code, and red only on a five');
}
