import { calculateHandValue } from './handValue';

it.each([
  [1, 30, 240, 'none'],
  [3, 60, 1920, 'none'],
  [3, 70, 2000, 'mangan'],
  [4, 40, 2000, 'mangan'],
  [5, 20, 2000, 'mangan'],
  [6, 30, 3000, 'haneman'],
  [7, 30, 3000, 'haneman'],
  [8, 30, 4000, 'baiman'],
  [10, 30, 4000, 'baiman'],
  [11, 30, 6000, 'sanbaiman'],
  [12, 30, 6000, 'sanbaiman'],
  [13, 30, 8000, 'yakuman'],
  [26, 30, 8000, 'yakuman'],
])('values %i han %i fu at %i basic points with limit %s', (han, fu, basicPoints, limit) => {
  const value = calculateHandValue(han, fu, { kiriageMangan: false });

  expect(value).toEqual({ basicPoints, limit, isKiriage: false });
});

it.each([
  [3, 60, { basicPoints: 2000, limit: 'mangan', isKiriage: true }],
  [4, 40, { basicPoints: 2000, limit: 'mangan', isKiriage: false }],
  [4, 25, { basicPoints: 1600, limit: 'none', isKiriage: false }],
])('values %i han %i fu with kiriageMangan as %j', (han, fu, expected) => {
  expect(calculateHandValue(han, fu, { kiriageMangan: true })).toEqual(expected);
});
