import { scoreNotation } from '../../../dev/hands/scoreNotation';

const HAND = '123m 456p 789s 23s 55p +4s';

it('is named, and carries the problems as data', () => {
  expect(() => scoreNotation('123m +4s')).toThrow(
    expect.objectContaining({
      name: 'InvalidHandError',
      problems: [expect.objectContaining({ id: 'missingTiles', count: 10 })],
    }),
  );
});

it('is thrown for 14 tiles without a winning shape', () => {
  expect(() => scoreNotation('123m 457p 789s 23s EE +4s')).toThrow(
    'noWinningShape: the tiles of hand at indexes 3, 4, 5 fit no set',
  );
});

it.each([
  ['honba is -1; expected a non-negative integer', { honba: -1 }],
  ['honba is 1.5; expected a non-negative integer', { honba: 1.5 }],
  ['riichiSticks is NaN; expected a non-negative integer', { riichiSticks: NaN }],
  ['northCount is -1; expected a non-negative integer', { northCount: -1 }],
  ['roundWind is "W"; expected one of ["E","S"]', { roundWind: 'W' }],
  ['players is 2; expected one of [3,4]', { rules: { players: 2 } }],
  ['tile is {"code":"0z","red":false}', { doraIndicators: [{ code: '0z', red: false }] }],
  ['tile is {"code":"toString"', { doraIndicators: [{ code: 'toString', red: false }] }],
  ['tile is {"code":"4m","red":true}', { doraIndicators: [{ code: '4m', red: true }] }],
  ['doraIndicators has 6 tiles; expected at most 5', { dora: 'E S W N G R' }],
  ['ippatsu requires riichi "riichi" or "double"', { ippatsu: true }],
])('says: %s', (expected, situation) => {
  expect(() => scoreNotation(HAND, situation)).toThrow(expected);
});
