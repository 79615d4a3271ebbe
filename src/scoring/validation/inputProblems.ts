import { createTileTable, type TileTable } from '../tileTable';
import type { ScoringInput } from '../types';
import { findContextProblems } from './contextProblems';
import { findCompositionProblems } from './handProblems';
import type { InputProblem } from './problemTypes';
import { findMalformedTile, findValueProblems } from './valueProblems';

interface Validation {
  /** Every problem except `noWinningShape`, which scoring detects when it decomposes. */
  problems: InputProblem[];
  /** Null unless `problems` is empty. */
  table: TileTable | null;
}

export function validateInput(input: ScoringInput): Validation {
  const valueProblems = findValueProblems(input);
  if (valueProblems.length > 0) {
    return { problems: valueProblems, table: null };
  }
  const { hand, context, rules } = input;
  const table = createTileTable(hand, context);
  const malformedTile = findMalformedTile(table);
  if (malformedTile) {
    return { problems: [malformedTile], table: null };
  }
  const problems: InputProblem[] = findCompositionProblems(hand, context, rules, table);
  problems.push(...findContextProblems(hand, context, rules));
  return { problems, table: problems.length === 0 ? table : null };
}

export function findInputProblems(input: ScoringInput): InputProblem[] {
  return validateInput(input).problems;
}
