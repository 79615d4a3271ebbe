import { listHandTiles, ROUND_WINDS } from '../scoring/tiles';
import type { RuleSettings, WinContext, Wind, WinType } from '../scoring/types';
import { findContextProblems } from '../scoring/validation/contextProblems';
import { getPartialHand, type Draft } from './draft';
import { listSeatWinds } from './windRelevance';

/** Prefers a wind that the hand lacks, so that no fu item cites a wind that nobody stated. */
function selectPlaceholderWind<Candidate extends Wind>(
  draft: Draft,
  winds: readonly Candidate[],
): Candidate {
  const tiles = listHandTiles(draft);
  return winds.find(wind => tiles.every(tile => tile.code !== wind)) ?? winds[0];
}

function createWinContext(
  draft: Draft,
  { winType, isDealer, riichi }: Pick<WinContext, 'winType' | 'isDealer' | 'riichi'>,
  rules: RuleSettings,
): WinContext {
  const { roundWind, seatWind, situations, honba, riichiSticks } = draft.answers;
  return {
    winType,
    isDealer,
    roundWind: roundWind ?? selectPlaceholderWind(draft, ROUND_WINDS),
    seatWind: seatWind ?? selectPlaceholderWind(draft, listSeatWinds(isDealer, rules)),
    riichi,
    ippatsu: situations.includes('ippatsu'),
    haitei: situations.includes('haitei'),
    rinshan: situations.includes('rinshan'),
    chankan: situations.includes('chankan'),
    firstDraw: situations.includes('firstDraw'),
    honba,
    riichiSticks,
    doraIndicators: draft.doraIndicators,
    uraIndicators: draft.uraIndicators,
  };
}

function listCandidates<Value>(answer: Value | null, values: Value[]): Value[] {
  return answer === null ? values : [answer];
}

/**
 * Returns the valid contexts that the answers still allow: one per combination of the unanswered
 * win type, dealer and riichi questions. It is empty when the answers contradict the hand.
 */
export function listPossibleContexts(draft: Draft, rules: RuleSettings): WinContext[] {
  const { answers } = draft;
  const hand = getPartialHand(draft, rules);
  const declaredRiichi = answers.situations.includes('doubleRiichi') ? 'double' : 'riichi';
  const contexts: WinContext[] = [];
  for (const winType of listCandidates<WinType>(answers.winType, ['tsumo', 'ron'])) {
    for (const isDealer of listCandidates(answers.isDealer, [true, false])) {
      for (const hasRiichi of listCandidates(answers.hasRiichi, [true, false])) {
        const riichi = hasRiichi ? declaredRiichi : 'none';
        contexts.push(createWinContext(draft, { winType, isDealer, riichi }, rules));
      }
    }
  }
  return contexts.filter(context => findContextProblems(hand, context, rules).length === 0);
}
