import { TILE_INFO, WINDS } from '../tiles';
import { NO_TILE, type TileTable } from '../tileTable';
import type { Hand, MeldType, RuleSettings, ScoringInput, WinContext, WinType } from '../types';
import type { ValueProblem } from './problemTypes';

// The declared types are not trusted here: input can come from storage or a type assertion.

const MELD_TYPES: readonly MeldType[] = ['chi', 'pon', 'kan_open', 'kan_closed', 'kan_added'];
const WIN_TYPES: readonly WinType[] = ['tsumo', 'ron'];
const ROUND_WINDS: readonly WinContext['roundWind'][] = ['E', 'S'];
const RIICHI_VALUES: readonly WinContext['riichi'][] = ['none', 'riichi', 'double'];
const PLAYER_COUNTS: readonly RuleSettings['players'][] = [3, 4];
const SANMA_TSUMO_VALUES: readonly RuleSettings['sanmaTsumo'][] = ['loss', 'split'];

class ValueChecker {
  readonly problems: ValueProblem[] = [];

  addProblem(parameter: string, value: unknown, expected: string): void {
    this.problems.push({ id: 'invalidValue', parameter, value, expected });
  }

  checkBoolean(parameter: string, value: boolean): void {
    if (typeof value !== 'boolean') {
      this.addProblem(parameter, value, 'a boolean');
    }
  }

  checkCount(parameter: string, value: number): void {
    if (!Number.isSafeInteger(value) || value < 0) {
      this.addProblem(parameter, value, 'a non-negative integer');
    }
  }

  checkEnum<Value>(parameter: string, value: Value, allowedValues: readonly Value[]): void {
    if (!allowedValues.includes(value)) {
      this.addProblem(parameter, value, `one of ${JSON.stringify(allowedValues)}`);
    }
  }

  checkArray(parameter: string, value: unknown[]): void {
    if (!Array.isArray(value)) {
      this.addProblem(parameter, value, 'an array');
    }
  }
}

function checkHand(checker: ValueChecker, { concealed, melds, winTile, northCount }: Hand): void {
  checker.checkArray('concealed', concealed);
  if (Array.isArray(melds)) {
    melds.forEach(meld => {
      checker.checkEnum('meld.type', meld?.type, MELD_TYPES);
      checker.checkArray('meld.tiles', meld?.tiles);
    });
  } else {
    checker.addProblem('melds', melds, 'an array');
  }
  if (!winTile) {
    checker.addProblem('winTile', winTile, 'a tile');
  }
  checker.checkCount('northCount', northCount);
}

function checkContext(checker: ValueChecker, context: WinContext): void {
  checker.checkEnum('winType', context.winType, WIN_TYPES);
  checker.checkBoolean('isDealer', context.isDealer);
  checker.checkEnum('roundWind', context.roundWind, ROUND_WINDS);
  checker.checkEnum('seatWind', context.seatWind, WINDS);
  checker.checkEnum('riichi', context.riichi, RIICHI_VALUES);
  checker.checkBoolean('ippatsu', context.ippatsu);
  checker.checkBoolean('haitei', context.haitei);
  checker.checkBoolean('rinshan', context.rinshan);
  checker.checkBoolean('chankan', context.chankan);
  checker.checkBoolean('firstDraw', context.firstDraw);
  checker.checkCount('honba', context.honba);
  checker.checkCount('riichiSticks', context.riichiSticks);
  checker.checkArray('doraIndicators', context.doraIndicators);
  checker.checkArray('uraIndicators', context.uraIndicators);
}

function checkRules(checker: ValueChecker, rules: RuleSettings): void {
  checker.checkEnum('players', rules.players, PLAYER_COUNTS);
  checker.checkBoolean('redDora', rules.redDora);
  checker.checkBoolean('openTanyao', rules.openTanyao);
  checker.checkBoolean('kiriageMangan', rules.kiriageMangan);
  checker.checkEnum('sanmaTsumo', rules.sanmaTsumo, SANMA_TSUMO_VALUES);
  checker.checkBoolean('northDora', rules.northDora);
}

/** Checks every value except the tiles themselves. */
export function findValueProblems({ hand, context, rules }: ScoringInput): ValueProblem[] {
  const checker = new ValueChecker();
  checkHand(checker, hand);
  checkContext(checker, context);
  checkRules(checker, rules);
  return checker.problems;
}

export function findMalformedTiles({ tiles, ordinals, redIndexes }: TileTable): ValueProblem[] {
  if (ordinals.includes(NO_TILE)) {
    const value = tiles[ordinals.indexOf(NO_TILE)];
    return [{ id: 'invalidValue', parameter: 'tile', value, expected: 'a known code' }];
  }
  const problems: ValueProblem[] = [];
  redIndexes.forEach(index => {
    const value = tiles[index];
    if (value.red !== true || TILE_INFO[value.code].rank !== 5) {
      const expected = 'red to be false, or true on a five';
      problems.push({ id: 'invalidValue', parameter: 'tile', value, expected });
    }
  });
  return problems;
}
