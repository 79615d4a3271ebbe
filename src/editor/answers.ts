import { isOpenHand } from '../scoring/melds';
import { COPIES_PER_TILE } from '../scoring/tiles';
import type { RuleSettings, Wind } from '../scoring/types';
import { listVisibleTiles } from '../scoring/validation/tileProblems';
import { SITUATIONS, type Answers, type Draft, type Situation } from './draft';
import { listPossibleContexts } from './winContext';
import { listSeatWinds } from './windRelevance';

/** Choosing a seat also answers the dealer question. */
export function setAnswers(draft: Draft, changes: Partial<Answers>): Draft {
  const impliedChanges = changes.seatWind ? { isDealer: changes.seatWind === 'E' } : {};
  return { ...draft, answers: { ...draft.answers, ...changes, ...impliedChanges } };
}

export function getMaxNorthCount(draft: Draft): number {
  const visibleTiles = listVisibleTiles({ ...draft, northCount: 0 }, draft);
  return Math.max(0, COPIES_PER_TILE - visibleTiles.filter(tile => tile.code === 'N').length);
}

function addSituation(draft: Draft, situation: Situation): Draft {
  return setAnswers(draft, { situations: [...draft.answers.situations, situation] });
}

function isSituationPossible(draft: Draft, situation: Situation, rules: RuleSettings): boolean {
  const isRiichiDetail = situation === 'doubleRiichi' || situation === 'ippatsu';
  if (isRiichiDetail && !draft.answers.hasRiichi) {
    return false;
  }
  return listPossibleContexts(addSituation(draft, situation), rules).length > 0;
}

/** Returns the chosen situations and those that can be added to them. */
export function listPossibleSituations(draft: Draft, rules: RuleSettings): Situation[] {
  return SITUATIONS.filter(situation => isSituationPossible(draft, situation, rules));
}

function getPossibleSeatWind({ isDealer, seatWind }: Answers, rules: RuleSettings): Wind | null {
  if (isDealer) {
    return 'E';
  }
  return listSeatWinds(false, rules).find(wind => wind === seatWind) ?? null;
}

/** Resets each answer that the hand, `rules` or a more basic answer contradicts. */
export function dropImpossibleAnswers(draft: Draft, rules: RuleSettings): Draft {
  const { answers } = draft;
  const hasRiichi = answers.hasRiichi && isOpenHand(draft) ? null : answers.hasRiichi;
  const baseDraft = setAnswers(
    { ...draft, uraIndicators: hasRiichi ? draft.uraIndicators : [] },
    {
      hasRiichi,
      seatWind: getPossibleSeatWind(answers, rules),
      northCount: (answers.northCount ?? 0) > getMaxNorthCount(draft) ? null : answers.northCount,
      situations: [],
    },
  );
  return answers.situations.reduce(
    (current, situation) =>
      isSituationPossible(current, situation, rules) ? addSituation(current, situation) : current,
    baseDraft,
  );
}
