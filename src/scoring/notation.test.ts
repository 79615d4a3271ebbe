import { formatTile, parseHand, parseTile, parseTiles } from './notation';

it('reads 0 as a red five', () => {
  expect(parseTile('0p')).toEqual({ code: '5p', red: true });
});

it('distinguishes West from the white dragon', () => {
  expect(parseTiles('WWhW').map(tile => tile.code)).toEqual(['W', 'Wh', 'W']);
});

it('formats what it parses', () => {
  expect(parseTiles('405s Wh').map(formatTile)).toEqual(['4s', '0s', '5s', 'Wh']);
});

it('rejects digits without a suit', () => {
  expect(() => parseTiles('123m 45')).toThrow('notation "123m 45" has unexpected text "45"');
});

it('rejects two tiles where one is expected', () => {
  expect(() => parseTile('12m')).toThrow('notation "12m" has 2 tiles; expected 1');
});

it('separates concealed tiles, melds and the winning tile', () => {
  expect(parseHand('1m pon:EEE +2s', 2)).toMatchObject({
    concealed: [{ code: '1m' }],
    melds: [{ type: 'pon', tiles: [{ code: 'E' }, { code: 'E' }, { code: 'E' }] }],
    winTile: { code: '2s' },
    northCount: 2,
  });
});

it('rejects a hand without a winning tile', () => {
  expect(() => parseHand('123m')).toThrow('notation "123m" has 0 winning tiles; expected 1');
});
