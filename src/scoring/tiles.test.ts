import { formatTile, parseHand, parseTiles } from './notation';
import { compareTiles, isCodeInPlay, listHandTiles, TILE_CODES } from './tiles';

it('sorts by suit and rank, a red five first, then winds and dragons', () => {
  const tiles = parseTiles('R Wh N E 1s 5p 0p 9m 1m').sort(compareTiles);

  expect(tiles.map(formatTile).join(' ')).toBe('1m 9m 0p 5p 1s E N Wh R');
});

it('indexes concealed tiles, then melds, then the winning tile', () => {
  const tiles = listHandTiles(parseHand('+2s chi:123p 9m'));

  expect(tiles.map(formatTile).join(' ')).toBe('9m 1p 2p 3p 2s');
});

it('removes 2m to 8m from three-player play', () => {
  const removedCodes = TILE_CODES.filter(code => !isCodeInPlay(code, { players: 3 }));

  expect(removedCodes.join(' ')).toBe('2m 3m 4m 5m 6m 7m 8m');
});
