import { sumHan } from './arithmetic';
import { evaluateHand, type Evaluation } from './evaluateHand';
import { isOpenHand } from './melds';
import { analyzeNoYaku } from './noYaku/analyzeNoYaku';
import { calculatePayments } from './payments';
import type { ScoreResult, WinResult } from './resultTypes';
import type { Hand, RuleSettings, ScoringInput, WinContext } from './types';
import { createShapeProblem } from './validation/handProblems';
import { validateInput } from './validation/inputProblems';
import { InvalidHandError } from './validation/InvalidHandError';

const RIICHI_STICK_POINTS = 1000;

function createWinResult(
  { hand, context, rules }: ScoringInput,
  evaluation: Evaluation,
): WinResult {
  const { decomposition, yaku, dora, han, yakumanCount, fuCount, value } = evaluation;
  const { payments, points } = calculatePayments(value.basicPoints, context, rules);
  const riichiStickPoints = context.riichiSticks * RIICHI_STICK_POINTS;
  return {
    valid: true,
    isOpen: isOpenHand(hand),
    shape: decomposition.shape,
    sets: decomposition.sets,
    winSetIndex: decomposition.winSetIndex,
    wait: decomposition.wait,
    yaku,
    dora,
    doraHan: sumHan(dora),
    han,
    fu: fuCount.fu,
    fuItems: fuCount.fuItems,
    yakumanCount,
    basicPoints: value.basicPoints,
    limit: value.limit,
    isKiriage: value.isKiriage,
    points,
    payments,
    riichiStickPoints,
    total: payments.reduce((sum, payment) => sum + payment.amount, riichiStickPoints),
  };
}

/**
 * Scores a complete hand, or explains why it has no yaku.
 *
 * @throws {InvalidHandError} if an argument is malformed or the win cannot occur under `rules`.
 */
export function scoreHand(hand: Hand, context: WinContext, rules: RuleSettings): ScoreResult {
  const input = { hand, context, rules };
  const { problems, table } = validateInput(input);
  if (!table) {
    throw new InvalidHandError(problems);
  }
  const evaluation = evaluateHand(input, table);
  if (!evaluation) {
    throw new InvalidHandError([createShapeProblem(hand)]);
  }
  return evaluation.yaku.length > 0
    ? createWinResult(input, evaluation)
    : analyzeNoYaku(input, evaluation);
}
