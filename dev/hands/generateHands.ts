import { createContext } from '../../src/scoring/defaults';
import { isKan } from '../../src/scoring/melds';
import {
  COPIES_PER_TILE,
  isCodeInPlay,
  TILE_CODES,
  TILE_INFO,
  WINDS,
} from '../../src/scoring/tiles';
import type {
  Hand,
  Meld,
  MeldType,
  RuleSettings,
  ScoringInput,
  Tile,
  TileCode,
  WinContext,
} from '../../src/scoring/types';
import { findContextProblems } from '../../src/scoring/validation/contextProblems';
import { canExtractNorth, MAX_INDICATOR_COUNT } from '../../src/scoring/validation/handProblems';
import { createHandTemplate } from './handTemplates';
import { createRandom, type Random } from './random';

/** Each situation is applied with its probability wherever it is possible. */
const SITUATION_PROBABILITIES: readonly [Partial<WinContext>, number][] = [
  [{ firstDraw: true }, 0.03],
  [{ riichi: 'riichi' }, 0.4],
  [{ riichi: 'double' }, 0.04],
  [{ ippatsu: true }, 0.2],
  [{ rinshan: true }, 0.15],
  [{ chankan: true }, 0.05],
  [{ haitei: true }, 0.04],
];

function generateRules(random: Random): RuleSettings {
  return {
    players: random.nextBoolean(0.2) ? 3 : 4,
    redDora: random.nextBoolean(0.8),
    openTanyao: random.nextBoolean(0.7),
    kiriageMangan: random.nextBoolean(0.3),
    sanmaTsumo: random.pickItem(['loss', 'split']),
    northDora: random.nextBoolean(0.8),
  };
}

function createWall(random: Random, rules: RuleSettings): Tile[] {
  const tiles = TILE_CODES.filter(code => isCodeInPlay(code, rules)).flatMap(code =>
    Array.from({ length: COPIES_PER_TILE }, (_, copyIndex) => ({
      code,
      red: rules.redDora && TILE_INFO[code].rank === 5 && copyIndex === 0,
    })),
  );
  return random.shuffleItems(tiles);
}

/** Removes one tile per code from `wall`. The result omits codes that `wall` has run out of. */
function drawTiles(wall: Tile[], codes: readonly TileCode[]): Tile[] {
  return codes.flatMap(code => {
    const index = wall.findIndex(tile => tile.code === code);
    return index === -1 ? [] : wall.splice(index, 1);
  });
}

function pickMeldType(
  random: Random,
  codes: TileCode[],
  allowsCalls: boolean,
  rules: RuleSettings,
): MeldType | null {
  if (codes.length !== 3) {
    return null;
  }
  const isCalled = allowsCalls && random.nextBoolean(0.6);
  if (codes[0] !== codes[1]) {
    return isCalled && rules.players === 4 ? 'chi' : null;
  }
  if (isCalled) {
    return random.pickItem(['pon', 'pon', 'kan_open', 'kan_added']);
  }
  return random.nextBoolean(0.15) ? 'kan_closed' : null;
}

/** Returns null when `wall` cannot supply the chosen tiles. */
function drawHand(random: Random, wall: Tile[], rules: RuleSettings): Hand | null {
  const allowsCalls = random.nextBoolean();
  const unmeldedTiles: Tile[] = [];
  const melds: Meld[] = [];
  for (const setCodes of createHandTemplate(random)) {
    const type = pickMeldType(random, setCodes, allowsCalls, rules);
    const codes = type && isKan({ type }) ? [...setCodes, setCodes[0]] : setCodes;
    const tiles = drawTiles(wall, codes);
    if (tiles.length < codes.length) {
      return null;
    }
    if (type) {
      melds.push({ type, tiles });
    } else {
      unmeldedTiles.push(...tiles);
    }
  }
  const [winTile] = unmeldedTiles.splice(random.nextInteger(unmeldedTiles.length), 1);
  const northCodes = new Array<TileCode>(canExtractNorth(rules) ? random.nextInteger(4) : 0).fill(
    'N',
  );
  return {
    concealed: unmeldedTiles,
    melds,
    winTile,
    northCount: drawTiles(wall, northCodes).length,
  };
}

function generateContext(
  random: Random,
  wall: Tile[],
  hand: Hand,
  rules: RuleSettings,
): WinContext {
  const kanCount = hand.melds.filter(isKan).length + (random.nextBoolean(0.1) ? 1 : 0);
  const indicatorCount = Math.min(1 + kanCount, MAX_INDICATOR_COUNT);
  let context = createContext({
    winType: random.pickItem(['ron', 'tsumo']),
    roundWind: random.pickItem(['E', 'S']),
    seatWind: random.pickItem(WINDS.slice(0, rules.players)),
    honba: random.nextInteger(3),
    riichiSticks: random.nextInteger(3),
    doraIndicators: wall.splice(0, indicatorCount),
    uraIndicators: wall.splice(0, indicatorCount),
  });
  for (const [situation, probability] of SITUATION_PROBABILITIES) {
    const candidate = { ...context, ...situation };
    if (
      random.nextBoolean(probability) &&
      findContextProblems(hand, candidate, rules).length === 0
    ) {
      context = candidate;
    }
  }
  return context.riichi === 'none' ? { ...context, uraIndicators: [] } : context;
}

function generateInput(random: Random, rules: RuleSettings): ScoringInput {
  const fullWall = createWall(random, rules);
  while (true) {
    const wall = [...fullWall];
    const hand = drawHand(random, wall, rules);
    if (hand) {
      return { hand, context: generateContext(random, wall, hand, rules), rules };
    }
  }
}

/**
 * Generates `count` complete hands, with and without a yaku, each with a possible context and
 * random rules. `ruleOverrides` fixes some of the rules.
 */
export function generateHands(
  seed: number,
  count: number,
  ruleOverrides: Partial<RuleSettings> = {},
): ScoringInput[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, () =>
    generateInput(random, { ...generateRules(random), ...ruleOverrides }),
  );
}
