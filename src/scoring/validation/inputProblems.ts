import { createTileTable, type TileTable } from '../tileTable';
import type { ScoringInput } from '../types';
import { findContextProblems } from './contextProblems';
import { findCompositionProblems } from './handProblems';
import type { InputProblem } from './problemTypes';
import { createMalformedTileProblem, findValueProblem } from './valueProblems';

/** Returns every problem except `noWinningShape`, which scoring detects when it decomposes. */
export function findInputProblems(
  { hand, context, rules }: ScoringInput,
  table: TileTable = createTileTable(hand, context),
): InputProblem[] {
  const valueProblem = findValueProblem(hand, context, rules);
  if (valueProblem) {
    return [valueProblem];
  }
  if (table.malformedTile) {
    return [createMalformedTileProblem(table.malformedTile)];
  }
  const problems: InputProblem[] = findCompositionProblems(hand, context, rules, table);
  problems.push(...findContextProblems(hand, context, rules));
  return problems;
}
