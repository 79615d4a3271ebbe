import { getGroupWidth } from '../../../components/mahjong/TileGroup/tileGroupLayout';
import { fitStackedSeatTileWidth, fitStickWidth, fitTileWidthToGroups } from './pictureLayout';

const HAND_GROUPS = ['234m', '567p', '789s', 'RRR', '22p'].map(tiles => ({ tiles }));

it('keeps an open kan inside a tall picture', () => {
  const groups = [{ tiles: '8888m', meldType: 'kan_open' }];

  const tileWidth = fitTileWidthToGroups(groups, { width: 298, height: 400 });

  expect(getGroupWidth(4, tileWidth, 'kan_open')).toBeLessThanOrEqual(298);
});

it.each([
  [170, 36.5],
  [316, 50],
])('fits a hand in a height of %d dp with %d dp tiles', (height, expectedWidth) => {
  expect(fitTileWidthToGroups(HAND_GROUPS, { width: 328, height })).toBe(expectedWidth);
});

it('enlarges the seat tiles in a tall picture', () => {
  expect(fitStackedSeatTileWidth(316)).toBe(40);
});

it('does not stack the seats in a short picture', () => {
  expect(fitStackedSeatTileWidth(210)).toBeUndefined();
});

it('narrows the sticks of a payment that needs many of them', () => {
  expect(fitStickWidth([{ amount: 2600 }], { width: 328, height: 266 })).toBe(90);
});
