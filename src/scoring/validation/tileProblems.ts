import {
  COPIES_PER_TILE,
  countTiles,
  findTileIndexes,
  isCodeInPlay,
  listHandTiles,
  TILE_CODES,
  TILE_INFO,
} from '../tiles';
import type { Indicators, PartialHand, RuleSettings, Tile, TileCode } from '../types';
import type { HandProblem, TileProblemId } from './problemTypes';

/** Returns the tiles of the hand and the indicators. Extracted Norths are not included. */
export function listVisibleTiles(
  hand: PartialHand,
  { doraIndicators, uraIndicators }: Indicators,
): Tile[] {
  const tiles = listHandTiles(hand);
  tiles.push(...doraIndicators, ...uraIndicators);
  return tiles;
}

function checkSupply(
  code: TileCode,
  count: number,
  redCount: number,
  rules: RuleSettings,
): TileProblemId | null {
  if (!isCodeInPlay(code, rules)) {
    return 'tileNotInPlay';
  }
  if (count > COPIES_PER_TILE) {
    return 'tooManyCopies';
  }
  if (!rules.redDora) {
    return redCount > 0 ? 'redFiveDisabled' : null;
  }
  if (redCount > 1) {
    return 'tooManyRedFives';
  }
  const plainCount = count - redCount;
  return plainCount === COPIES_PER_TILE && TILE_INFO[code].rank === 5 ? 'tooManyPlainFives' : null;
}

/** Returns at most one problem for each tile kind that the tile set of `rules` cannot supply. */
export function findTileProblems(
  hand: PartialHand,
  indicators: Indicators,
  rules: RuleSettings,
): HandProblem[] {
  const visibleTiles = listVisibleTiles(hand, indicators);
  const redCounts = countTiles(visibleTiles.filter(tile => tile.red));
  const counts = countTiles(visibleTiles);
  counts[TILE_INFO.N.ordinal] += hand.northCount;

  function createProblem(id: TileProblemId, code: TileCode): HandProblem {
    const concernsRedOnly = id === 'redFiveDisabled' || id === 'tooManyRedFives';
    const isAffected = (tile: Tile): boolean =>
      tile.code === code && (tile.red || !concernsRedOnly);
    return {
      id,
      code,
      tileIdx: findTileIndexes(listHandTiles(hand), isAffected),
      doraIndicatorIdx: findTileIndexes(indicators.doraIndicators, isAffected),
      uraIndicatorIdx: findTileIndexes(indicators.uraIndicators, isAffected),
    };
  }

  const problems: HandProblem[] = [];
  counts.forEach((count, ordinal) => {
    const id = count > 0 && checkSupply(TILE_CODES[ordinal], count, redCounts[ordinal], rules);
    if (id) {
      problems.push(createProblem(id, TILE_CODES[ordinal]));
    }
  });
  return problems;
}
