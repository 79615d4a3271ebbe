import { COPIES_PER_TILE, FIVE_ORDINALS, listOrdinals, listHandTiles, TILE_CODES } from '../tiles';
import { createTileTable, type TileTable } from '../tileTable';
import type { Indicators, PartialHand, RuleSettings, Tile, TileCode } from '../types';
import type { HandProblem, TileProblemId } from './problemTypes';

const FOUR_PLAYER_ORDINALS = listOrdinals(({ minPlayers }) => minPlayers === 4);

/** Returns the tiles of the hand, the indicators and the extracted Norths. */
export function listVisibleTiles(
  hand: PartialHand,
  { doraIndicators, uraIndicators }: Indicators,
): Tile[] {
  const northTiles = Array.from(
    { length: Math.min(hand.northCount, COPIES_PER_TILE) },
    (): Tile => ({ code: 'N', red: false }),
  );
  return [...listHandTiles(hand), ...doraIndicators, ...uraIndicators, ...northTiles];
}

function findTileIndexes(tiles: readonly Tile[], predicate: (tile: Tile) => boolean): number[] {
  const indexes: number[] = [];
  tiles.forEach((tile, index) => {
    if (predicate(tile)) {
      indexes.push(index);
    }
  });
  return indexes;
}

function createProblem(
  id: TileProblemId,
  code: TileCode,
  hand: PartialHand,
  { doraIndicators, uraIndicators }: Indicators,
): HandProblem {
  const concernsRedOnly = id === 'redFiveDisabled' || id === 'tooManyRedFives';
  const isAffected = (tile: Tile): boolean => tile.code === code && (tile.red || !concernsRedOnly);
  return {
    id,
    code,
    tileIdx: findTileIndexes(listHandTiles(hand), isAffected),
    doraIndicatorIdx: findTileIndexes(doraIndicators, isAffected),
    uraIndicatorIdx: findTileIndexes(uraIndicators, isAffected),
  };
}

/** Returns at most one problem for each tile kind that the tile set of `rules` cannot supply. */
export function findTileProblems(
  hand: PartialHand,
  indicators: Indicators,
  rules: RuleSettings,
  table: TileTable = createTileTable(hand, indicators),
): HandProblem[] {
  const { counts, redOrdinals } = table;
  const maxCount = Math.max(...counts);
  const problems: HandProblem[] = [];

  function reportProblem(id: TileProblemId, ordinal: number): void {
    const code = TILE_CODES[ordinal];
    if (!problems.some(problem => 'code' in problem && problem.code === code)) {
      problems.push(createProblem(id, code, hand, indicators));
    }
  }

  if (rules.players === 3) {
    FOUR_PLAYER_ORDINALS.forEach(ordinal => {
      if (counts[ordinal] > 0) {
        reportProblem('tileNotInPlay', ordinal);
      }
    });
  }
  if (maxCount > COPIES_PER_TILE) {
    counts.forEach((count, ordinal) => {
      if (count > COPIES_PER_TILE) {
        reportProblem('tooManyCopies', ordinal);
      }
    });
  }
  redOrdinals.forEach((ordinal, index) => {
    if (!rules.redDora) {
      reportProblem('redFiveDisabled', ordinal);
    } else if (redOrdinals.includes(ordinal, index + 1)) {
      reportProblem('tooManyRedFives', ordinal);
    }
  });
  if (rules.redDora && maxCount >= COPIES_PER_TILE) {
    FIVE_ORDINALS.forEach(ordinal => {
      if (counts[ordinal] === COPIES_PER_TILE && !redOrdinals.includes(ordinal)) {
        reportProblem('tooManyPlainFives', ordinal);
      }
    });
  }
  return problems;
}
