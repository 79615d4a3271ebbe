import { parseHand } from './notation';
import { hasWinningShape } from './winShapes';

it.each([
  ['four sets and a pair', '123m 456p 789s 23s 55p +4s'],
  ['four melds and a pair', '5p chi:123m pon:EEE kan_open:2222s kan_closed:9999s +5p'],
  ['four equal tiles that are not a kan', '111123m 456p 789s E +E'],
  ['seven pairs', '1144m 2277p 3399s E +E'],
  ['thirteen orphans', '119m 19p 19s E S W N Wh G +R'],
])('accepts %s', (_description, notation) => {
  expect(hasWinningShape(parseHand(notation))).toBe(true);
});

it.each([
  ['seven pairs with a repeated pair', '1111m 2277p 3399s E +E'],
  ['a sequence across suits', '89m 1p 456p 789s 23s 55p +4s'],
  ['a sequence of honors', 'E S W 456p 789s 23s 55p +4s'],
  ['thirteen orphans with a simple', '19m 19p 19s E S W N Wh G R +5m'],
  ['three sets and a pair', '123m 456p 23s 55p +4s'],
])('rejects %s', (_description, notation) => {
  expect(hasWinningShape(parseHand(notation))).toBe(false);
});
