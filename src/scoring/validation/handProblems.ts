import { isWellFormedMeld, listMeldTileIndexes } from '../melds';
import { createTileTable, type TileTable } from '../tileTable';
import type { Hand, Indicators, PartialHand, RuleSettings } from '../types';
import { HAND_SIZE, hasWinningShape } from '../winShapes';
import { findLeftoverTiles } from './leftoverTiles';
import type { HandProblem, HandProblemDetail, ProblemLocation } from './problemTypes';
import { findTileProblems } from './tileProblems';

export const MAX_INDICATOR_COUNT = 5;

export function canExtractNorth({ players, northDora }: RuleSettings): boolean {
  return players === 3 && northDora;
}

function createProblem(
  detail: HandProblemDetail,
  location: Partial<ProblemLocation> = {},
): HandProblem {
  return { ...detail, tileIdx: [], doraIndicatorIdx: [], uraIndicatorIdx: [], ...location };
}

function listIndexRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function findMeldProblems(hand: PartialHand, rules: RuleSettings): HandProblem[] {
  const problems: HandProblem[] = [];
  hand.melds.forEach((meld, meldIndex) => {
    const isExcludedChi = meld.type === 'chi' && rules.players === 3;
    if (isExcludedChi || !isWellFormedMeld(meld)) {
      const id = isExcludedChi ? 'chiWithThreePlayers' : 'malformedMeld';
      const tileIdx = listMeldTileIndexes(hand)[meldIndex];
      problems.push(createProblem({ id, meldIndex }, { tileIdx }));
    }
  });
  return problems;
}

function findIndicatorProblems({ doraIndicators, uraIndicators }: Indicators): HandProblem[] {
  const doraCount = doraIndicators.length;
  const uraCount = uraIndicators.length;
  const problems: HandProblem[] = [];
  if (doraCount > MAX_INDICATOR_COUNT) {
    problems.push(
      createProblem(
        { id: 'tooManyDoraIndicators', count: doraCount, maxCount: MAX_INDICATOR_COUNT },
        { doraIndicatorIdx: listIndexRange(MAX_INDICATOR_COUNT, doraCount) },
      ),
    );
  }
  if (uraCount > doraCount) {
    problems.push(
      createProblem(
        { id: 'tooManyUraIndicators', count: uraCount, maxCount: doraCount },
        { uraIndicatorIdx: listIndexRange(doraCount, uraCount) },
      ),
    );
  }
  return problems;
}

function findSizeProblems({ concealed, melds, winTile }: PartialHand): HandProblem[] {
  const size = concealed.length + 3 * melds.length + (winTile ? 1 : 0);
  if (size !== HAND_SIZE) {
    const id = size < HAND_SIZE ? 'missingTiles' : 'extraTiles';
    return [createProblem({ id, count: Math.abs(HAND_SIZE - size) })];
  }
  return winTile ? [] : [createProblem({ id: 'missingWinTile' })];
}

/** Returns every hand problem except `noWinningShape`. */
export function findCompositionProblems(
  hand: PartialHand,
  indicators: Indicators,
  rules: RuleSettings,
  table: TileTable,
): HandProblem[] {
  const problems = findTileProblems(hand, indicators, rules, table);
  if (hand.northCount > 0 && !canExtractNorth(rules)) {
    problems.push(createProblem({ id: 'northExtractionDisabled', count: hand.northCount }));
  }
  problems.push(...findMeldProblems(hand, rules));
  problems.push(...findIndicatorProblems(indicators));
  problems.push(...findSizeProblems(hand));
  return problems;
}

export function createShapeProblem(hand: Hand): HandProblem {
  return createProblem({ id: 'noWinningShape' }, { tileIdx: findLeftoverTiles(hand) });
}

/**
 * Returns what keeps `hand`, which may have any number of tiles, from being scored. Invalid tiles
 * come before the tile count, and the shape is checked only when nothing else is wrong.
 */
export function findHandProblems(
  hand: PartialHand,
  indicators: Indicators,
  rules: RuleSettings,
): HandProblem[] {
  const problems = findCompositionProblems(
    hand,
    indicators,
    rules,
    createTileTable(hand, indicators),
  );
  if (problems.length > 0 || !hand.winTile) {
    return problems;
  }
  const completeHand = { ...hand, winTile: hand.winTile };
  return hasWinningShape(completeHand) ? [] : [createShapeProblem(completeHand)];
}
