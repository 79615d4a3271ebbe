import { createContext, createRules } from '../defaults';
import { parseHand, parseTiles } from '../notation';
import { findContextProblems } from './contextProblems';

const CLOSED = '123p 456p 789s 23s 99m +4s';
const OPEN = '456p 789s 23s 99m pon:RRR +4s';
const CLOSED_KAN = '456p 789s 23s 99m kan_closed:RRRR +4s';
const TSUMO = { winType: 'tsumo' };
const ONE_NORTH = { players: 3, northCount: 1 };

function listProblemIds(notation, { players = 4, northCount = 0, ...context }) {
  const hand = parseHand(notation, northCount);
  const problems = findContextProblems(hand, createContext(context), createRules({ players }));
  return problems.map(problem => problem.id);
}

it.each([
  ['dealerSeatMismatch', CLOSED, { isDealer: true }],
  ['northSeatWithThreePlayers', CLOSED, { seatWind: 'N', players: 3 }],
  ['riichiWithOpenHand', OPEN, { riichi: 'double' }],
  ['ippatsuWithoutRiichi', CLOSED, { ippatsu: true }],
  ['ippatsuWithRinshan', CLOSED_KAN, { ...TSUMO, riichi: 'riichi', ippatsu: true, rinshan: true }],
  ['rinshanWithRon', CLOSED_KAN, { rinshan: true }],
  ['rinshanWithoutKan', OPEN, { ...TSUMO, rinshan: true }],
  ['chankanWithTsumo', CLOSED, { ...TSUMO, chankan: true }],
  ['chankanWithVisibleCopy', '123p 456p 456s 23s 99m +4s', { chankan: true }],
  ['chankanWithVisibleCopy', CLOSED, { chankan: true, doraIndicators: parseTiles('4s') }],
  ['chankanWithVisibleCopy', '119m 19p 19s E S W Wh G R +N', { chankan: true, ...ONE_NORTH }],
  ['haiteiWithRinshan', CLOSED_KAN, { ...TSUMO, haitei: true, rinshan: true }],
  ['haiteiWithChankan', CLOSED, { haitei: true, chankan: true }],
  ['firstDrawWithRon', CLOSED, { firstDraw: true }],
  ['firstDrawWithMeld', CLOSED_KAN, { ...TSUMO, firstDraw: true }],
  ['firstDrawWithRiichi', CLOSED, { ...TSUMO, firstDraw: true, riichi: 'double' }],
  ['firstDrawWithNorth', CLOSED, { ...TSUMO, firstDraw: true, ...ONE_NORTH }],
  ['firstDrawWithHaitei', CLOSED, { ...TSUMO, firstDraw: true, haitei: true }],
])('reports %s for %s', (expected, notation, situation) => {
  expect(listProblemIds(notation, situation)).toEqual([expected]);
});

it('allows rinshan after an extracted North', () => {
  expect(listProblemIds(CLOSED, { ...TSUMO, rinshan: true, ...ONE_NORTH })).toEqual([]);
});
