import type { TFunction } from 'i18next';

import { findRelevantWinds } from '../../../editor/windRelevance';
import type { ScoringInput, WinContext } from '../../../scoring/types';

const SITUATION_FLAGS = ['ippatsu', 'haitei', 'rinshan', 'firstDraw'] as const;

export function formatWinType({ winType, chankan }: WinContext, t: TFunction): string {
  return t(`learn.example.winTypes.${chankan ? 'chankan' : winType}`);
}

/** Lists the facts, other than the win type, that give a yaku and that the tiles do not show. */
export function listSituationLabels(context: WinContext, t: TFunction): string[] {
  return [
    context.riichi !== 'none' && t(`learn.example.situations.${context.riichi}`),
    ...SITUATION_FLAGS.map(flag => context[flag] && t(`learn.example.situations.${flag}`)),
  ].filter(label => label !== false);
}

/** Lists the round and the seat, each only if it affects the score. */
export function listWindLabels({ hand, context, rules }: ScoringInput, t: TFunction): string[] {
  const relevantWinds = findRelevantWinds(hand, context, rules);
  const seatLabel = context.isDealer
    ? t('learn.example.situations.dealer')
    : t('result.situation.seat', { seat: t(`common.seats.${context.seatWind}`) });
  return [
    relevantWinds.roundWind && t(`common.rounds.${context.roundWind}`),
    (relevantWinds.seatWind || context.isDealer || context.firstDraw) && seatLabel,
  ].filter(label => label !== false);
}
