import { sumHan } from './arithmetic';
import { decomposeHand } from './decomposeHand';
import { findDora } from './dora';
import { calculateFu, type FuCount } from './fu';
import { extractFeatures } from './handFeatures';
import { calculateHandValue, calculateYakumanValue } from './handValue';
import { isOpenHand } from './melds';
import type { Decomposition, HandValue, ScoredDora, ScoredYaku } from './resultTypes';
import { createTileTable, type TileTable } from './tileTable';
import type { ScoringInput } from './types';
import { findYaku } from './yaku/findYaku';

/** The score of one decomposition. Only `decomposition` and `dora` apply if `yaku` is empty. */
export interface Evaluation {
  decomposition: Decomposition;
  yaku: ScoredYaku[];
  dora: ScoredDora[];
  han: number;
  yakumanCount: number;
  fuCount: FuCount;
  value: HandValue;
}

function evaluateDecomposition(
  decomposition: Decomposition,
  dora: ScoredDora[],
  { hand, context, rules }: ScoringInput,
): Evaluation {
  const features = extractFeatures(decomposition, isOpenHand(hand), context.winType);
  const { ordinaryYaku, yakuman } = findYaku(features, context, rules);
  if (yakuman.length > 0) {
    return {
      decomposition,
      yaku: yakuman,
      dora: [],
      han: sumHan(yakuman),
      yakumanCount: yakuman.length,
      fuCount: { fu: 0, unroundedFu: 0, fuItems: [] },
      value: calculateYakumanValue(yakuman.length),
    };
  }
  const han = sumHan(ordinaryYaku) + sumHan(dora);
  const fuCount = calculateFu(features, context);
  const value = calculateHandValue(han, fuCount.fu, rules);
  return { decomposition, yaku: ordinaryYaku, dora, han, yakumanCount: 0, fuCount, value };
}

/** Positive when `first` is the better score. More basic points always mean a higher payment. */
function compareEvaluations(first: Evaluation, second: Evaluation): number {
  return (
    Math.sign(first.yaku.length) - Math.sign(second.yaku.length) ||
    first.value.basicPoints - second.value.basicPoints ||
    first.yakumanCount - second.yakumanCount ||
    first.han - second.han ||
    first.fuCount.unroundedFu - second.fuCount.unroundedFu
  );
}

/** Scores the best decomposition of validated `input`. Returns null without a winning shape. */
export function evaluateHand(
  input: ScoringInput,
  table: TileTable = createTileTable(input.hand, input.context),
): Evaluation | null {
  const decompositions = decomposeHand(input.hand, table);
  if (decompositions.length === 0) {
    return null;
  }
  const dora = findDora(input, table);
  return decompositions
    .map(decomposition => evaluateDecomposition(decomposition, dora, input))
    .reduce((best, evaluation) => (compareEvaluations(evaluation, best) > 0 ? evaluation : best));
}
