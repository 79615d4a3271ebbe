import { calculateHandValue, LIMIT_TIERS, type LimitTier } from '../scoring/handValue';
import { calculatePayments } from '../scoring/payments';
import type { HandValue, Settlement } from '../scoring/resultTypes';
import type { RuleSettings, WinContext } from '../scoring/types';
import { findInputProblems } from '../scoring/validation/inputProblems';
import { createExample, type Example, type ExampleSource } from './example';
import { getEntryById } from './getEntryById';
import examplesJson from './scoreTableExamples.json';

export const HAN_ROWS: readonly number[] = [1, 2, 3, 4];

/** Every fu value, in grids of at most three columns, which is what fits a 360 dp screen. */
export const FU_GRIDS = {
  low: [20, 25],
  common: [30, 40, 50],
  high: [60, 70, 80],
  highest: [90, 100, 110],
} as const;

export interface LimitRow extends LimitTier {
  /** Null for yakuman. */
  maxHan: number | null;
}

/** Mangan first. */
export const LIMIT_ROWS: readonly LimitRow[] = LIMIT_TIERS.map((tier, index) => ({
  ...tier,
  maxHan: index === 0 ? null : LIMIT_TIERS[index - 1].minHan - 1,
})).reverse();

export interface HanFuCell {
  han: number;
  fu: number;
}

export type ScoreTableCell = HanFuCell | LimitRow;

/** Selects the tab and the half of a cell. */
type ScoreTableWin = Pick<WinContext, 'isDealer' | 'winType'>;

type ImpossibleReason =
  /** 20 fu on ron: a closed hand adds 10 fu, and an open hand is raised to 30. */
  | 'ronMinimumFu'
  /** 1 han 20 fu on tsumo: only pinfu has 20 fu, and menzen tsumo adds a second han. */
  | 'pinfuTsumoMinimumHan'
  /** 1 han 25 fu: only seven pairs has 25 fu, and it is 2 han. */
  | 'sevenPairsMinimumHan'
  /** 2 han 25 fu on tsumo: menzen tsumo adds a third han to seven pairs. */
  | 'sevenPairsTsumoMinimumHan'
  /** 1 han 110 fu on tsumo: that takes three kans or three concealed triplets, each 2 han. */
  | 'highFuTsumoMinimumHan';

export type CellScore =
  ({ isPossible: true } & HandValue & Settlement) | { isPossible: false; reason: ImpossibleReason };

interface ExampleEntry {
  id: string;
  /** In order of preference. Between them they cover both tabs and every rule setting. */
  candidates: ExampleSource[];
}

const EXAMPLE_ENTRIES = examplesJson as readonly ExampleEntry[];

function findImpossibleReason(
  { han, fu }: HanFuCell,
  { winType }: ScoreTableWin,
): ImpossibleReason | null {
  if (fu === 25 && han === 1) {
    return 'sevenPairsMinimumHan';
  }
  if (winType === 'ron') {
    return fu === 20 ? 'ronMinimumFu' : null;
  }
  if (fu === 20 && han === 1) {
    return 'pinfuTsumoMinimumHan';
  }
  if (fu === 25 && han === 2) {
    return 'sevenPairsTsumoMinimumHan';
  }
  return fu === 110 && han === 1 ? 'highFuTsumoMinimumHan' : null;
}

/** Scores no hand, so it is cheap enough to call for every cell in a render. */
export function calculateCellScore(
  cell: ScoreTableCell,
  win: ScoreTableWin,
  rules: RuleSettings,
): CellScore {
  const reason = 'limit' in cell ? null : findImpossibleReason(cell, win);
  if (reason) {
    return { isPossible: false, reason };
  }
  const value: HandValue =
    'limit' in cell
      ? { limit: cell.limit, basicPoints: cell.basicPoints, isKiriage: false }
      : calculateHandValue(cell.han, cell.fu, rules);
  const settlement = calculatePayments(value.basicPoints, { ...win, honba: 0 }, rules);
  return { isPossible: true, ...value, ...settlement };
}

/**
 * Returns a hand that scores exactly as `cell` does. It is always legal under `rules`, so no rule
 * of an example differs from the settings.
 *
 * @throws {RangeError} if `calculateCellScore` reports the cell as impossible for `win`.
 */
export function getCellExample(
  cell: ScoreTableCell,
  { isDealer, winType }: ScoreTableWin,
  rules: RuleSettings,
): Example {
  const cellId = 'limit' in cell ? cell.limit : `${cell.han}han-${cell.fu}fu`;
  const { id, candidates } = getEntryById(EXAMPLE_ENTRIES, `${cellId}-${winType}`);
  const seatWind = isDealer ? 'E' : 'S';
  // A candidate that names its own seat wind fails validation on the other tab.
  const example = candidates
    .map(({ hand, context }) =>
      createExample({ hand, context: { isDealer, winType, seatWind, ...context } }, rules),
    )
    .find(candidate => findInputProblems(candidate).length === 0);
  if (!example) {
    throw new RangeError(`example "${id}" has no candidate for rules ${JSON.stringify(rules)}`);
  }
  return example;
}
