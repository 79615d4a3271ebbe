import { evaluateHand } from '../scoring/evaluateHand';
import { listHandTiles, ROUND_WINDS, TILE_INFO, WINDS } from '../scoring/tiles';
import type { Hand, RuleSettings, ScoringInput, WinContext, Wind } from '../scoring/types';

interface RelevantWinds {
  roundWind: boolean;
  seatWind: boolean;
}

export function listSeatWinds(isDealer: boolean, { players }: RuleSettings): Wind[] {
  return isDealer ? ['E'] : WINDS.slice(1, players);
}

/** Inputs with equal keys have the same han, fu and payments. */
function getScoreKey(input: ScoringInput): string {
  const evaluation = evaluateHand(input);
  if (!evaluation || evaluation.yaku.length === 0) {
    return 'noYaku';
  }
  return `${evaluation.han}:${evaluation.fuCount.fu}:${evaluation.value.basicPoints}`;
}

/**
 * Returns which winds can change the score of a valid hand. The result does not depend on the winds
 * in `context`. The dealer has only one possible seat, so `seatWind` is false for the dealer.
 */
export function findRelevantWinds(
  hand: Hand,
  context: WinContext,
  rules: RuleSettings,
): RelevantWinds {
  if (!listHandTiles(hand).some(tile => TILE_INFO[tile.code].category === 'wind')) {
    return { roundWind: false, seatWind: false };
  }
  const keysByRound = ROUND_WINDS.map(roundWind =>
    listSeatWinds(context.isDealer, rules).map(seatWind =>
      getScoreKey({ hand, context: { ...context, roundWind, seatWind }, rules }),
    ),
  );
  const [eastKeys, southKeys] = keysByRound;
  return {
    roundWind: eastKeys.some((key, seatIndex) => key !== southKeys[seatIndex]),
    seatWind: keysByRound.some(keys => new Set(keys).size > 1),
  };
}
