import type { TFunction } from 'i18next';

import {
  calculateCellScore,
  type CellScore,
  type LimitRow,
  type ScoreTableCell,
} from '../../data/scoreTable';
import { formatPoints } from '../../localization/formatPoints';
import type { RuleSettings } from '../../scoring/types';

const IMPOSSIBLE_MARK = '–';

/** Everything, other than the cell, that the figures depend on. */
export interface TableSettings {
  isDealer: boolean;
  rules: RuleSettings;
}

interface CellLabels {
  ron: string;
  tsumo: string;
  accessibleName: string;
}

function formatScore(score: CellScore, t: TFunction): string | null {
  if (!score.isPossible) {
    return null;
  }
  // Players announce the non-dealer's payment first.
  const amounts = [...new Set(score.payments.map(({ amount }) => formatPoints(amount)))].reverse();
  const isSharedEqually = score.payments.every(({ payer }) => payer === 'nonDealer');
  return isSharedEqually ? t('learn.scoreTable.each', { amount: amounts[0] }) : amounts.join(' / ');
}

export function formatCellName(cell: ScoreTableCell, t: TFunction): string {
  return 'limit' in cell
    ? t(`common.limits.${cell.limit}`)
    : t('learn.scoreTable.cellName', { han: cell.han, fu: cell.fu });
}

export function formatHanRange({ minHan, maxHan }: LimitRow, t: TFunction): string {
  if (maxHan === null) {
    return t('learn.scoreTable.minHan', { minHan });
  }
  return minHan === maxHan
    ? t('common.han', { han: minHan })
    : t('learn.scoreTable.hanRange', { minHan, maxHan });
}

export function formatCellLabels(
  cell: ScoreTableCell,
  { isDealer, rules }: TableSettings,
  t: TFunction,
): CellLabels {
  const ron = formatScore(calculateCellScore(cell, { isDealer, winType: 'ron' }, rules), t);
  const tsumo = formatScore(calculateCellScore(cell, { isDealer, winType: 'tsumo' }, rules), t);
  const name = formatCellName(cell, t);
  return {
    ron: ron ?? IMPOSSIBLE_MARK,
    tsumo: tsumo ?? IMPOSSIBLE_MARK,
    accessibleName: t('learn.scoreTable.cellLabel', {
      name: 'limit' in cell ? `${name} ${formatHanRange(cell, t)}` : name,
      ron: ron ?? t('learn.scoreTable.impossible'),
      tsumo: tsumo ?? t('learn.scoreTable.impossible'),
    }),
  };
}
