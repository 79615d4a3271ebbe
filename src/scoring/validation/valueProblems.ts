import { TILE_CODES, TILE_INFO, WINDS } from '../tiles';
import type { Meld, MeldType, ScoringInput, Tile } from '../types';
import type { ValueProblem } from './problemTypes';

interface ValueType {
  expected: string;
  isValid(value: unknown): boolean;
}

type Schema<Fields> = Record<keyof Fields, ValueType>;

const KNOWN_CODES = new Set<unknown>(TILE_CODES);
const MELD_TYPES: readonly MeldType[] = ['chi', 'pon', 'kan_open', 'kan_closed', 'kan_added'];

function isTile(value: unknown): boolean {
  const tile = value as Tile | null | undefined;
  if (!tile || !KNOWN_CODES.has(tile.code)) {
    return false;
  }
  return tile.red === false || (tile.red === true && TILE_INFO[tile.code].rank === 5);
}

function isTileList(value: unknown): boolean {
  return Array.isArray(value) && value.every(isTile);
}

function isMeld(meld: Meld | null): boolean {
  return !!meld && MELD_TYPES.includes(meld.type) && isTileList(meld.tiles);
}

function defineEnum(values: readonly unknown[]): ValueType {
  return { expected: `one of ${JSON.stringify(values)}`, isValid: value => values.includes(value) };
}

const BOOLEAN: ValueType = { expected: 'a boolean', isValid: value => typeof value === 'boolean' };
const COUNT: ValueType = {
  expected: 'a non-negative integer',
  isValid: value => Number.isSafeInteger(value) && (value as number) >= 0,
};
const TILE_LIST: ValueType = {
  expected: 'an array of tiles with known codes, red only on a five',
  isValid: isTileList,
};

const SCHEMAS: { [Argument in keyof ScoringInput]: Schema<ScoringInput[Argument]> } = {
  hand: {
    concealed: TILE_LIST,
    melds: {
      expected: 'an array of melds with known types and valid tiles',
      isValid: value => Array.isArray(value) && value.every(isMeld),
    },
    winTile: { expected: 'a tile with a known code, red only on a five', isValid: isTile },
    northCount: COUNT,
  },
  context: {
    winType: defineEnum(['tsumo', 'ron']),
    isDealer: BOOLEAN,
    roundWind: defineEnum(['E', 'S']),
    seatWind: defineEnum(WINDS),
    riichi: defineEnum(['none', 'riichi', 'double']),
    ippatsu: BOOLEAN,
    haitei: BOOLEAN,
    rinshan: BOOLEAN,
    chankan: BOOLEAN,
    firstDraw: BOOLEAN,
    honba: COUNT,
    riichiSticks: COUNT,
    doraIndicators: TILE_LIST,
    uraIndicators: TILE_LIST,
  },
  rules: {
    players: defineEnum([3, 4]),
    redDora: BOOLEAN,
    openTanyao: BOOLEAN,
    kiriageMangan: BOOLEAN,
    sanmaTsumo: defineEnum(['loss', 'split']),
    northDora: BOOLEAN,
  },
};

const FIELDS = Object.entries(SCHEMAS).flatMap(([argument, schema]) =>
  Object.entries(schema).map(([field, type]) => ({
    argument: argument as keyof ScoringInput,
    field,
    type,
  })),
);

export function findValueProblems(input: ScoringInput): ValueProblem[] {
  const problems: ValueProblem[] = [];
  FIELDS.forEach(({ argument, field, type }) => {
    const value: unknown = input[argument]?.[field as never];
    if (!type.isValid(value)) {
      const parameter = `${argument}.${field}`;
      problems.push({ id: 'invalidValue', parameter, value, expected: type.expected });
    }
  });
  return problems;
}
