import { parseTiles } from './notation';
import { findWaits } from './waits';

function formatWaits(notation, { melds = [], players = 4 } = {}) {
  return findWaits({ concealed: parseTiles(notation), melds }, { players }).join(' ');
}

it.each([
  ['123m 456p 789s 23s 55p', '1s 4s'],
  ['1112345678999p', '1p 2p 3p 4p 5p 6p 7p 8p 9p'],
  ['1144m 2277p 3399s E', 'E'],
  ['19m 19p 19s E S W N Wh G R', '1m 9m 1p 9p 1s 9s E S W N Wh G R'],
])('finds that %s waits on %s', (notation, expected) => {
  expect(formatWaits(notation)).toBe(expected);
});

it('finds no wait for a hand that is two tiles from complete', () => {
  expect(formatWaits('123m 456p 789s 2s E 55p')).toBe('');
});

it('finds no wait for ten tiles', () => {
  expect(formatWaits('123m 456p 23s 55p')).toBe('');
});

it('omits a tile whose four copies are in a kan', () => {
  const melds = [{ type: 'kan_open', tiles: parseTiles('1111s') }];

  expect(formatWaits('123m 456p 23s 55p', { melds })).toBe('4s');
});

it('omits a tile that three-player play removes', () => {
  expect(formatWaits('23m 456p 789s 234s 55p', { players: 3 })).toBe('1m');
});
