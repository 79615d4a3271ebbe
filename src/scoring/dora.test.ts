import { scoreWin } from '../../dev/hands/scoreNotation';
import { getDoraCode } from './dora';

const PINFU = '123p 456p 789s 23s 99m +4s';

it.each([
  ['3p', '4p'],
  ['9s', '1s'],
  ['E', 'S'],
  ['N', 'E'],
  ['Wh', 'G'],
  ['R', 'Wh'],
])('selects with indicator %s the dora %s', (indicator, expected) => {
  expect(getDoraCode(indicator, { players: 4 })).toBe(expected);
});

it('counts a tile again for a repeated indicator, and marks it once', () => {
  expect(scoreWin(PINFU, { dora: '1p 1p' }).dora).toEqual([{ kind: 'dora', han: 2, tileIdx: [1] }]);
});

it('counts all four tiles of a kan', () => {
  expect(scoreWin('123m 789s 23s 55p kan_open:RRRR +4s', { dora: 'G' }).doraHan).toBe(4);
});

it('ignores ura indicators without riichi', () => {
  expect(scoreWin(PINFU, { dora: 'E', ura: '1p' }).dora).toEqual([]);
});

it('does not count a red five that is an indicator', () => {
  expect(scoreWin(PINFU, { dora: '0m' }).dora).toEqual([]);
});

it('reports each kind of dora separately', () => {
  const situation = {
    riichi: 'riichi',
    dora: '1p',
    ura: 'W',
    northCount: 2,
    rules: { players: 3 },
  };

  expect(scoreWin('123p 406p 789s 23s 99m +4s', situation).dora).toEqual([
    { kind: 'dora', han: 1, tileIdx: [1] },
    { kind: 'ura', han: 2, tileIdx: [] },
    { kind: 'red', han: 1, tileIdx: [4] },
    { kind: 'north', han: 2, tileIdx: [] },
  ]);
});
