import { isKan, isOpenHand } from '../melds';
import type { PartialHand, RuleSettings, WinContext } from '../types';
import type { ContextProblem } from './problemTypes';
import { listVisibleTiles } from './tileProblems';

interface ContextConstraint extends ContextProblem {
  isViolated(context: WinContext, hand: PartialHand, rules: RuleSettings): boolean;
}

/** A robbed kan holds the other three copies of the winning tile. */
function hasOtherWinTileCopy(hand: PartialHand, context: WinContext): boolean {
  const winCode = hand.winTile?.code;
  const copies = listVisibleTiles(hand, context).filter(tile => tile.code === winCode);
  return copies.length > 1 || (winCode === 'N' && hand.northCount > 0);
}

const CONTEXT_CONSTRAINTS: readonly ContextConstraint[] = [
  {
    id: 'dealerSeatMismatch',
    requirement: 'isDealer must be true exactly when seatWind is "E"',
    isViolated: ({ isDealer, seatWind }) => isDealer !== (seatWind === 'E'),
  },
  {
    id: 'northSeatWithThreePlayers',
    requirement: 'seatWind "N" requires players 4',
    isViolated: ({ seatWind }, _hand, { players }) => seatWind === 'N' && players === 3,
  },
  {
    id: 'riichiWithOpenHand',
    requirement: 'riichi must be "none" when melds has a called set',
    isViolated: ({ riichi }, hand) => riichi !== 'none' && isOpenHand(hand),
  },
  {
    id: 'ippatsuWithoutRiichi',
    requirement: 'ippatsu requires riichi "riichi" or "double"',
    isViolated: ({ ippatsu, riichi }) => ippatsu && riichi === 'none',
  },
  {
    id: 'ippatsuWithRinshan',
    requirement: 'ippatsu and rinshan cannot both be true',
    isViolated: ({ ippatsu, rinshan }) => ippatsu && rinshan,
  },
  {
    id: 'rinshanWithRon',
    requirement: 'rinshan requires winType "tsumo"',
    isViolated: ({ rinshan, winType }) => rinshan && winType === 'ron',
  },
  {
    id: 'rinshanWithoutKan',
    requirement: 'rinshan requires a kan in melds or northCount above 0',
    isViolated: ({ rinshan }, hand) => rinshan && !hand.melds.some(isKan) && hand.northCount === 0,
  },
  {
    id: 'chankanWithTsumo',
    requirement: 'chankan requires winType "ron"',
    isViolated: ({ chankan, winType }) => chankan && winType === 'tsumo',
  },
  {
    id: 'chankanWithVisibleCopy',
    requirement: 'chankan requires that winTile has no other visible copy',
    isViolated: (context, hand) => context.chankan && hasOtherWinTileCopy(hand, context),
  },
  {
    id: 'haiteiWithRinshan',
    requirement: 'haitei and rinshan cannot both be true',
    isViolated: ({ haitei, rinshan }) => haitei && rinshan,
  },
  {
    id: 'haiteiWithChankan',
    requirement: 'haitei and chankan cannot both be true',
    isViolated: ({ haitei, chankan }) => haitei && chankan,
  },
  {
    id: 'firstDrawWithRon',
    requirement: 'firstDraw requires winType "tsumo"',
    isViolated: ({ firstDraw, winType }) => firstDraw && winType === 'ron',
  },
  {
    id: 'firstDrawWithMeld',
    requirement: 'firstDraw requires empty melds',
    isViolated: ({ firstDraw }, hand) => firstDraw && hand.melds.length > 0,
  },
  {
    id: 'firstDrawWithRiichi',
    requirement: 'firstDraw requires riichi "none"',
    isViolated: ({ firstDraw, riichi }) => firstDraw && riichi !== 'none',
  },
  {
    id: 'firstDrawWithNorth',
    requirement: 'firstDraw requires northCount 0',
    isViolated: ({ firstDraw }, hand) => firstDraw && hand.northCount > 0,
  },
  {
    id: 'firstDrawWithHaitei',
    requirement: 'firstDraw and haitei cannot both be true',
    isViolated: ({ firstDraw, haitei }) => firstDraw && haitei,
  },
];

/** Returns the reasons why `context` cannot occur with `hand`; empty when it can. */
export function findContextProblems(
  hand: PartialHand,
  context: WinContext,
  rules: RuleSettings,
): ContextProblem[] {
  return CONTEXT_CONSTRAINTS.filter(constraint => constraint.isViolated(context, hand, rules)).map(
    ({ id, requirement }) => ({ id, requirement }),
  );
}
