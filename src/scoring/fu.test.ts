import { scoreWin } from '../../dev/hands/scoreNotation';

function formatFuItems(notation, situation) {
  return scoreWin(notation, situation)
    .fuItems.map(({ id, fu }) => `${id} ${fu}`)
    .join(', ');
}

it.each([
  ['pon:222p', 2],
  ['pon:999p', 4],
  ['222p', 4],
  ['WWW', 8],
  ['kan_open:2222p', 8],
  ['kan_added:2222p', 8],
  ['kan_open:WWWW', 16],
  ['kan_closed:2222p', 16],
  ['kan_closed:9999p', 32],
])('gives %s %i fu', (set, expected) => {
  const { fuItems } = scoreWin(`123m 789s 23s 55p ${set} +4s`, { haitei: true });

  expect(fuItems.find(({ id }) => id === 'triplet' || id === 'kan').fu).toBe(expected);
});

it('counts a triplet completed by ron as open, while the hand stays closed', () => {
  const { fuItems } = scoreWin('123m 789s 234s 55p RR +R');

  expect(fuItems).toMatchObject([
    { id: 'base', fu: 20 },
    { id: 'closedRon', fu: 10, tileIdx: [13] },
    { id: 'triplet', fu: 4, isConcealed: false, isCompletedByRon: true, tileIdx: [11, 12, 13] },
    { id: 'rounding', fu: 6, unroundedFu: 34 },
  ]);
});

it('replaces the tsumo fu of pinfu with a 0-fu item', () => {
  expect(formatFuItems('123m 456p 789s 23s 55p +4s', { winType: 'tsumo' })).toBe(
    'base 20, pinfu 0',
  );
});

it('raises an open ron without other fu to 30', () => {
  expect(formatFuItems('456p 678s 23s 55p chi:234m +4s')).toBe('base 20, openMinimum 10');
});

it('fixes seven pairs at 25 fu', () => {
  expect(formatFuItems('1144m 2277p 3399s R +R', { winType: 'tsumo' })).toBe('sevenPairs 25');
});

it('gives a double wind pair 2 fu for each wind', () => {
  const items = formatFuItems('123m 456p 789s 23s EE +4s', { riichi: 'riichi', seatWind: 'E' });

  expect(items).toBe('base 20, closedRon 10, valuePair 2, valuePair 2, rounding 6');
});

it('keeps the tsumo fu with rinshan', () => {
  const situation = { winType: 'tsumo', rinshan: true };

  expect(formatFuItems('123m 789s 23s 55p kan_open:2222p +4s', situation)).toBe(
    'base 20, tsumo 2, kan 8',
  );
});

it('gives a single wait 2 fu', () => {
  expect(formatFuItems('456p 678s 234s 2p chi:345m +2p')).toBe('base 20, wait 2, rounding 8');
});
