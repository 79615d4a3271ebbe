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
import { YAKUMAN_HAN } from './yaku/yakuDefinition';

/** The score of one decomposition. `han`, `fuCount` and `value` apply only with a yaku. */
export interface Evaluation {
  decomposition: Decomposition;
  isOpen: boolean;
  yaku: ScoredYaku[];
  dora: ScoredDora[];
  doraHan: number;
  han: number;
  yakumanCount: number;
  fuCount: FuCount;
  value: HandValue;
}

const NO_FU: FuCount = { fu: 0, unroundedFu: 0, fuItems: [] };

/** Basic points stand for the payment, which always rises with them. */
function selectBetterEvaluation(first: Evaluation, second: Evaluation): Evaluation {
  const difference =
    Math.sign(first.yaku.length) - Math.sign(second.yaku.length) ||
    first.value.basicPoints - second.value.basicPoints ||
    first.yakumanCount - second.yakumanCount ||
    first.han - second.han ||
    first.fuCount.unroundedFu - second.fuCount.unroundedFu;
  return difference >= 0 ? first : second;
}

function evaluateDecomposition(
  decomposition: Decomposition,
  isOpen: boolean,
  input: ScoringInput,
  table: TileTable,
): Evaluation {
  const { context, rules } = input;
  const features = extractFeatures(decomposition, isOpen, table);
  const yaku = findYaku(features, context, rules);
  const isYakuman = yaku[0]?.han === YAKUMAN_HAN;
  const yakumanCount = isYakuman ? yaku.length : 0;
  const dora = isYakuman ? [] : findDora(input, table);
  const doraHan = sumHan(dora);
  const han = sumHan(yaku) + doraHan;
  const fuCount = isYakuman ? NO_FU : calculateFu(features, context);
  const value = isYakuman
    ? calculateYakumanValue(yakumanCount)
    : calculateHandValue(han, fuCount.fu, rules);
  return { decomposition, isOpen, yaku, dora, doraHan, han, yakumanCount, fuCount, value };
}

/** Scores the best decomposition of validated `input`. Returns null without a winning shape. */
export function evaluateHand(
  input: ScoringInput,
  table: TileTable = createTileTable(input.hand, input.context),
): Evaluation | null {
  const decompositions = decomposeHand(input.hand, table);
  const isOpen = isOpenHand(input.hand);
  let best: Evaluation | null = null;
  for (let index = 0; index < decompositions.length; index += 1) {
    const evaluation = evaluateDecomposition(decompositions[index], isOpen, input, table);
    best = best ? selectBetterEvaluation(best, evaluation) : evaluation;
  }
  return best;
}
