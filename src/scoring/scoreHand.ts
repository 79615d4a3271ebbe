import { evaluateHand, type Evaluation } from './evaluateHand';
import { analyzeNoYaku } from './noYaku/analyzeNoYaku';
import { calculatePayments } from './payments';
import type { ScoreResult, WinResult } from './resultTypes';
import { createTileTable } from './tileTable';
import type { Hand, RuleSettings, WinContext } from './types';
import { createShapeProblem } from './validation/handProblems';
import { findInputProblems } from './validation/inputProblems';
import { InvalidHandError } from './validation/InvalidHandError';

const RIICHI_STICK_POINTS = 1000;

function createWinResult(
  evaluation: Evaluation,
  context: WinContext,
  rules: RuleSettings,
): WinResult {
  const { decomposition, fuCount, value } = evaluation;
  const { payments, points } = calculatePayments(value.basicPoints, context, rules);
  const honbaPoints = payments.length * payments[0].honbaBonus;
  const riichiStickPoints = context.riichiSticks * RIICHI_STICK_POINTS;
  return {
    valid: true,
    isOpen: evaluation.isOpen,
    shape: decomposition.shape,
    sets: decomposition.sets,
    winSetIndex: decomposition.winSetIndex,
    wait: decomposition.wait,
    yaku: evaluation.yaku,
    dora: evaluation.dora,
    doraHan: evaluation.doraHan,
    han: evaluation.han,
    fu: fuCount.fu,
    fuItems: fuCount.fuItems,
    yakumanCount: evaluation.yakumanCount,
    basicPoints: value.basicPoints,
    limit: value.limit,
    isKiriage: value.isKiriage,
    points,
    payments,
    riichiStickPoints,
    total: points + honbaPoints + riichiStickPoints,
  };
}

/**
 * Scores a complete hand, or explains why it has no yaku.
 *
 * @throws {InvalidHandError} if an argument is malformed or the win cannot occur under `rules`.
 */
export function scoreHand(hand: Hand, context: WinContext, rules: RuleSettings): ScoreResult {
  const input = { hand, context, rules };
  const table = createTileTable(hand, context);
  const problems = findInputProblems(input, table);
  if (problems.length > 0) {
    throw new InvalidHandError(problems);
  }
  const evaluation = evaluateHand(input, table);
  if (!evaluation) {
    throw new InvalidHandError([createShapeProblem(hand)]);
  }
  return evaluation.yaku.length > 0
    ? createWinResult(evaluation, context, rules)
    : analyzeNoYaku(input, evaluation);
}
