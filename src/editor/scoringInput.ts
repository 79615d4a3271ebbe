import { isOpenHand } from '../scoring/melds';
import type { Hand, RuleSettings, ScoringInput } from '../scoring/types';
import { canExtractNorth } from '../scoring/validation/handProblems';
import { findDraftProblems, getPartialHand, removeConfidence, type Draft } from './draft';
import { listMarkableMelds } from './meldEdits';
import { listPossibleContexts } from './winContext';
import { findRelevantWinds } from './windRelevance';

/** The answers without a default, in the order in which they are asked. */
const QUESTIONS = [
  'winType',
  'isDealer',
  'roundWind',
  'seatWind',
  'hasRiichi',
  'areCallsConfirmed',
  'northCount',
] as const;

export type Question = (typeof QUESTIONS)[number];

/** Returns null while the tiles of `draft` have a problem. */
export function getValidHand(draft: Draft, rules: RuleSettings): Hand | null {
  const { concealed, melds, winTile, northCount } = getPartialHand(draft, rules);
  if (!winTile || findDraftProblems(draft, rules).length > 0) {
    return null;
  }
  return {
    concealed: concealed.map(removeConfidence),
    melds: melds.map(({ type, tiles }) => ({ type, tiles: tiles.map(removeConfidence) })),
    winTile: removeConfidence(winTile),
    northCount,
  };
}

/** Returns the questions, answered or not, on which the score of the valid `hand` depends. */
export function listRequiredQuestions(draft: Draft, hand: Hand, rules: RuleSettings): Question[] {
  const relevantWinds = listPossibleContexts(draft, rules).map(context =>
    findRelevantWinds(hand, context, rules),
  );
  const isOpen = isOpenHand(hand);
  const mayHaveCalls = isOpen || draft.answers.hasRiichi === false;
  const isRequired: Record<Question, boolean> = {
    winType: true,
    isDealer: true,
    roundWind: relevantWinds.some(winds => winds.roundWind),
    seatWind: relevantWinds.some(winds => winds.seatWind),
    hasRiichi: !isOpen,
    areCallsConfirmed: mayHaveCalls && listMarkableMelds(draft, rules).length > 0,
    northCount: canExtractNorth(rules),
  };
  return QUESTIONS.filter(question => isRequired[question]);
}

export function isAnswered({ answers }: Draft, question: Question): boolean {
  return question === 'areCallsConfirmed' ? answers.areCallsConfirmed : answers[question] !== null;
}

/** Returns null while the hand is invalid, or a required answer is missing or impossible. */
export function getScoringInput(draft: Draft, rules: RuleSettings): ScoringInput | null {
  const hand = getValidHand(draft, rules);
  const [context] = listPossibleContexts(draft, rules);
  if (!hand || !context) {
    return null;
  }
  const questions = listRequiredQuestions(draft, hand, rules);
  return questions.every(question => isAnswered(draft, question)) ? { hand, context, rules } : null;
}
