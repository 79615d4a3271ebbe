import type { ScoringInput } from '../types';
import { findContextProblems } from './contextProblems';
import { findCompositionProblems } from './handProblems';
import type { InputProblem } from './problemTypes';
import { findValueProblems } from './valueProblems';

/** Returns every problem except `noWinningShape`, which scoring detects when it decomposes. */
export function findInputProblems(input: ScoringInput): InputProblem[] {
  const valueProblems = findValueProblems(input);
  if (valueProblems.length > 0) {
    return valueProblems;
  }
  const { hand, context, rules } = input;
  return [
    ...findCompositionProblems(hand, context, rules),
    ...findContextProblems(hand, context, rules),
  ];
}
