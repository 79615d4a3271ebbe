import { DEFAULT_RULES } from '../scoring/defaults';
import { createExample } from './example';

it('sorts the winning tile into the group before it and lists melds last', () => {
  const { groups } = createExample({ hand: '234m 46p +5p 789s 55s pon:RRR' }, DEFAULT_RULES);

  expect(groups).toEqual([
    { meldType: null, tileIdx: [0, 1, 2] },
    { meldType: null, tileIdx: [3, 13, 4] },
    { meldType: null, tileIdx: [5, 6, 7] },
    { meldType: null, tileIdx: [8, 9] },
    { meldType: 'pon', tileIdx: [10, 11, 12] },
  ]);
});
