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

const NO_FU: FuCount = { fu: 0, unroundedFu: 0, fuItems: [] };

function evaluateYakuman(decomposition: Decomposition, yaku: ScoredYaku[]): Evaluation {
  const yakumanCount = yaku.length;
  const value = calculateYakumanValue(yakumanCount);
  return { decomposition, yaku, dora: [], han: sumHan(yaku), yakumanCount, fuCount: NO_FU, value };
}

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

/** Scores the best decomposition of validated `input`. Returns null without a winning shape. */
export function evaluateHand(
  input: ScoringInput,
  table: TileTable = createTileTable(input.hand, input.context),
): Evaluation | null {
  const { hand, context, rules } = input;
  const isOpen = isOpenHand(hand);
  const dora = findDora(input, table);
  const doraHan = sumHan(dora);

  function evaluateDecomposition(decomposition: Decomposition): Evaluation {
    const features = extractFeatures(decomposition, isOpen, context.winType);
    const yaku = findYaku(features, context, rules);
    if (yaku[0]?.han === YAKUMAN_HAN) {
      return evaluateYakuman(decomposition, yaku);
    }
    const han = sumHan(yaku) + doraHan;
    const fuCount = calculateFu(features, context);
    const value = calculateHandValue(han, fuCount.fu, rules);
    return { decomposition, yaku, dora, han, yakumanCount: 0, fuCount, value };
  }

  const evaluations = decomposeHand(hand, table).map(evaluateDecomposition);
  return evaluations.length > 0 ? evaluations.reduce(selectBetterEvaluation) : null;
}
