import { evaluateHand } from '../evaluateHand';
import { calculatePayments } from '../payments';
import type { InputChange, NearYaku, NearYakuCause } from '../resultTypes';
import { createTileTable } from '../tileTable';
import type { ScoringInput } from '../types';
import { findInputProblems } from '../validation/inputProblems';
import type { YakuId } from '../yaku/yakuIds';
import { applyInputChange } from './inputChange';

/** A change that might give one of `yakuIds`, and the explanation to show if it does. */
export interface Candidate {
  yakuIds: readonly YakuId[];
  change: InputChange;
  explanation: NearYakuCause;
  tileIdx: number[];
}

/** Scores the changed input, and returns a near yaku for each of `yakuIds` that it really has. */
export function verifyCandidate(
  input: ScoringInput,
  { yakuIds, change, explanation, tileIdx }: Candidate,
): NearYaku[] {
  const changedInput = applyInputChange(input, change);
  const { hand, context, rules } = changedInput;
  const table = createTileTable(hand, context);
  const isPossible = findInputProblems(changedInput, table).length === 0;
  const evaluation = isPossible && evaluateHand(changedInput, table);
  if (!evaluation) {
    return [];
  }
  const { points } = calculatePayments(evaluation.value.basicPoints, context, rules);
  return evaluation.yaku
    .filter(({ id }) => yakuIds.includes(id))
    .map(({ id }) => ({ id, ...explanation, tileIdx, change, points }));
}
