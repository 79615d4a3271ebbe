import type { TFunction } from 'i18next';

import { listHandTiles, WINDS } from '../../../scoring/tiles';
import type { ScoringInput, WinContext } from '../../../scoring/types';

const SITUATION_FLAGS = ['ippatsu', 'haitei', 'rinshan', 'firstDraw'] as const;

/** The winds decide whether a wind triplet is a yaku, and give fu to a pair that matches them. */
function areWindsRelevant({ hand, context }: ScoringInput): boolean {
  const tiles = listHandTiles(hand);
  return WINDS.some(wind => {
    const tileCount = tiles.filter(tile => tile.code === wind).length;
    const isValueWind = wind === context.seatWind || wind === context.roundWind;
    return tileCount >= (isValueWind ? 2 : 3);
  });
}

export function formatWinType({ winType, chankan }: WinContext, t: TFunction): string {
  return chankan ? t('learn.example.situations.chankan') : t(`learn.example.winTypes.${winType}`);
}

/** Lists the facts, other than the win type, that the tiles do not show and that affect the score. */
export function listSituationLabels(example: ScoringInput, t: TFunction): string[] {
  const { context } = example;
  const hasWinds = areWindsRelevant(example);
  const seatLabel = context.isDealer
    ? t('learn.example.situations.dealer')
    : t('learn.example.situations.seat', { seat: t(`common.seats.${context.seatWind}`) });
  return [
    context.riichi !== 'none' && t(`learn.example.situations.${context.riichi}`),
    ...SITUATION_FLAGS.map(flag => context[flag] && t(`learn.example.situations.${flag}`)),
    hasWinds && t(`common.rounds.${context.roundWind}`),
    (hasWinds || context.isDealer || context.firstDraw) && seatLabel,
  ].filter(label => label !== false);
}
