import { calculateHandLayout } from './handLayout';

const SEQUENCE = { tileIdx: [0, 1, 2] };
const PAIR = { tileIdx: [0, 1] };
const OPEN_KAN = { tileIdx: [0, 1, 2, 3], meldType: 'kan_open' };

it('fits a 14-tile hand in one row on a 360 dp phone', () => {
  const layout = calculateHandLayout([SEQUENCE, SEQUENCE, SEQUENCE, SEQUENCE, PAIR], {
    width: 328,
    maxTileWidth: 30,
    preferredRowCount: 1,
  });

  expect(layout).toEqual({ tileWidth: 21, rows: [[SEQUENCE, SEQUENCE, SEQUENCE, SEQUENCE, PAIR]] });
});

it('wraps an 18-tile hand by whole sets when one row would be too small to read', () => {
  const sets = [OPEN_KAN, OPEN_KAN, OPEN_KAN, OPEN_KAN, PAIR];

  const { rows } = calculateHandLayout(sets, {
    width: 328,
    maxTileWidth: 26,
    preferredRowCount: 1,
  });

  expect(rows).toEqual([
    [OPEN_KAN, OPEN_KAN],
    [OPEN_KAN, OPEN_KAN, PAIR],
  ]);
});

it('limits the tile width to maxTileWidth on a wide screen', () => {
  const { tileWidth } = calculateHandLayout([SEQUENCE, PAIR], {
    width: 568,
    maxTileWidth: 36,
    preferredRowCount: 1,
  });

  expect(tileWidth).toBe(36);
});

it('shrinks the tiles until the 12 unpaired tiles of thirteen orphans fit in one row', () => {
  const orphans = { tileIdx: [...Array(12).keys()] };

  const { tileWidth } = calculateHandLayout([orphans, PAIR], {
    width: 300,
    maxTileWidth: 36,
    preferredRowCount: 2,
  });

  expect(tileWidth).toBe(24);
});
