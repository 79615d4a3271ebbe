import { isWellFormedMeld, listMeldTileIndexes } from '../melds';
import { createTileTable, type TileTable } from '../tileTable';
import type { Hand, Indicators, PartialHand, RuleSettings } from '../types';
import { getHandSize, HAND_SIZE, hasWinningShape } from '../winShapes';
import type { HandProblem, HandProblemDetail, ProblemLocation } from './problemTypes';
import { findTileProblems } from './tileProblems';
import { findUnmatchedTiles } from './unmatchedTiles';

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

function addMeldProblems(problems: HandProblem[], hand: PartialHand, rules: RuleSettings): void {
  for (let meldIndex = 0; meldIndex < hand.melds.length; meldIndex += 1) {
    const meld = hand.melds[meldIndex];
    const isExcludedChi = rules.players === 3 && meld.type === 'chi';
    if (isExcludedChi || !isWellFormedMeld(meld)) {
      const id = isExcludedChi ? 'chiWithThreePlayers' : 'malformedMeld';
      const tileIdx = listMeldTileIndexes(hand)[meldIndex];
      problems.push(createProblem({ id, meldIndex }, { tileIdx }));
    }
  }
}

function addIndicatorProblems(problems: HandProblem[], indicators: Indicators): void {
  const doraCount = indicators.doraIndicators.length;
  const uraCount = indicators.uraIndicators.length;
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
}

function addSizeProblem(problems: HandProblem[], hand: PartialHand): void {
  const size = getHandSize(hand);
  if (size !== HAND_SIZE) {
    const id = size < HAND_SIZE ? 'missingTiles' : 'extraTiles';
    problems.push(createProblem({ id, count: Math.abs(HAND_SIZE - size) }));
  } else if (!hand.winTile) {
    problems.push(createProblem({ id: 'missingWinTile' }));
  }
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
  addMeldProblems(problems, hand, rules);
  addIndicatorProblems(problems, indicators);
  addSizeProblem(problems, hand);
  return problems;
}

export function createShapeProblem(hand: Hand): HandProblem {
  return createProblem({ id: 'noWinningShape' }, { tileIdx: findUnmatchedTiles(hand) });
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
