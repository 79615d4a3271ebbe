import { isKan, isOpenHand } from '../melds';
import type { PartialHand, RuleSettings, WinContext } from '../types';
import type { ContextProblem, ContextProblemId } from './problemTypes';
import { listVisibleTiles } from './tileProblems';

const REQUIREMENTS: Record<ContextProblemId, string> = {
  dealerSeatMismatch: 'isDealer must be true exactly when seatWind is "E"',
  northSeatWithThreePlayers: 'seatWind "N" requires players 4',
  riichiWithOpenHand: 'riichi must be "none" when melds has a called set',
  ippatsuWithoutRiichi: 'ippatsu requires riichi "riichi" or "double"',
  ippatsuWithRinshan: 'ippatsu and rinshan cannot both be true',
  rinshanWithRon: 'rinshan requires winType "tsumo"',
  rinshanWithoutKan: 'rinshan requires a kan in melds or northCount above 0',
  chankanWithTsumo: 'chankan requires winType "ron"',
  chankanWithVisibleCopy: 'chankan requires that winTile has no other visible copy',
  haiteiWithRinshan: 'haitei and rinshan cannot both be true',
  haiteiWithChankan: 'haitei and chankan cannot both be true',
  firstDrawWithRon: 'firstDraw requires winType "tsumo"',
  firstDrawWithMeld: 'firstDraw requires empty melds',
  firstDrawWithRiichi: 'firstDraw requires riichi "none"',
  firstDrawWithNorth: 'firstDraw requires northCount 0',
  firstDrawWithHaitei: 'firstDraw and haitei cannot both be true',
};

/** A robbed kan holds the other three copies of the winning tile. */
function hasOtherWinTileCopy(hand: PartialHand, context: WinContext): boolean {
  return (
    listVisibleTiles(hand, context).filter(tile => tile.code === hand.winTile?.code).length > 1
  );
}

/** Returns the reasons why `context` cannot occur with `hand`; empty when it can. */
export function findContextProblems(
  hand: PartialHand,
  context: WinContext,
  rules: RuleSettings,
): ContextProblem[] {
  const { winType, seatWind, ippatsu, haitei, rinshan, chankan, firstDraw } = context;
  const hasRiichi = context.riichi !== 'none';
  const problems: ContextProblem[] = [];

  function reportProblemIf(isViolated: boolean, id: ContextProblemId): void {
    if (isViolated) {
      problems.push({ id, requirement: REQUIREMENTS[id] });
    }
  }

  reportProblemIf(context.isDealer !== (seatWind === 'E'), 'dealerSeatMismatch');
  reportProblemIf(seatWind === 'N' && rules.players === 3, 'northSeatWithThreePlayers');
  reportProblemIf(hasRiichi && isOpenHand(hand), 'riichiWithOpenHand');
  if (ippatsu) {
    reportProblemIf(!hasRiichi, 'ippatsuWithoutRiichi');
    reportProblemIf(rinshan, 'ippatsuWithRinshan');
  }
  if (rinshan) {
    reportProblemIf(winType === 'ron', 'rinshanWithRon');
    reportProblemIf(!hand.melds.some(isKan) && hand.northCount === 0, 'rinshanWithoutKan');
    reportProblemIf(haitei, 'haiteiWithRinshan');
  }
  if (chankan) {
    reportProblemIf(winType === 'tsumo', 'chankanWithTsumo');
    reportProblemIf(hasOtherWinTileCopy(hand, context), 'chankanWithVisibleCopy');
    reportProblemIf(haitei, 'haiteiWithChankan');
  }
  if (firstDraw) {
    reportProblemIf(winType === 'ron', 'firstDrawWithRon');
    reportProblemIf(hand.melds.length > 0, 'firstDrawWithMeld');
    reportProblemIf(hasRiichi, 'firstDrawWithRiichi');
    reportProblemIf(hand.northCount > 0, 'firstDrawWithNorth');
    reportProblemIf(haitei, 'firstDrawWithHaitei');
  }
  return problems;
}
