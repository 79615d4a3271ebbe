import { CLIENT_TIMEOUT_MS } from '../../src/protocol/http';
import type { RecognizedTile, TileZone } from '../../src/protocol/scan';
import { parseTile, parseTiles } from '../../src/scoring/notation';
import type { Tile } from '../../src/scoring/types';
import type { RelayClientError } from '../../src/services/relayClient/RelayClientError';

const HIGH_CONFIDENCE = 0.98;
const LOW_CONFIDENCE = 0.42;

/** The tiles on the table, by zone and in tile notation, and what the fake tile reader reports. */
export interface Reading extends Partial<Record<TileZone, string>> {
  /** The tile that is reported in place of the one at each index. */
  misreadTiles?: Record<number, string>;
  uncertainIndexes?: number[];
  /** These tiles are not reported. */
  faceDownIndexes?: number[];
  delayMs?: number;
  errorCode?: RelayClientError['code'];
}

const RIICHI_HAND = { hand: '123m 567m 345p 22s 67s', draw: '8s' };

export const READINGS = {
  correct: RIICHI_HAND,
  discardWin: { hand: '234m 406p 678s 23s 88p', discard: '4s' },
  misread: { ...RIICHI_HAND, misreadTiles: { 2: '2m' }, uncertainIndexes: [2] },
  severalUncertain: { ...RIICHI_HAND, misreadTiles: { 7: '5p' }, uncertainIndexes: [4, 7, 8, 12] },
  noWinningTile: { hand: '123m 567m 345p 22s 678s' },
  oneKan: { hand: '234m 55p 678s 34s RRRR', discard: '5s' },
  twoKans: { hand: '234m 55p 34s 9999p RRRR', draw: '5s' },
  threeKans: { hand: '55p 34s 2222m 9999p RRRR', discard: '5s' },
  fourKans: { hand: '5p 7777s 2222m 9999p RRRR', draw: '5p' },
  closedKan: { hand: '234m 55p 678s 34s GGGG', draw: '5s', faceDownIndexes: [10, 13] },
  oneTile: { hand: '1s' },
  thirtyTiles: { hand: '123456789m 123456789p 123456789s ES', draw: 'R' },
  slow: { ...RIICHI_HAND, delayMs: 10_000 },
  timeout: { ...RIICHI_HAND, delayMs: CLIENT_TIMEOUT_MS, errorCode: 'timeout' },
  failure: { ...RIICHI_HAND, errorCode: 'vision_failed' },
  noTiles: { errorCode: 'no_tiles_found' },
  quotaExhausted: { ...RIICHI_HAND, errorCode: 'quota_exhausted' },
} satisfies Record<string, Reading>;

export interface TableTile {
  tile: Tile;
  zone: TileZone;
  isFaceDown: boolean;
}

/** The indexes of a Reading refer to this list: the row from left to right, then the winning tile. */
export function listTableTiles(reading: Reading): TableTile[] {
  return (['hand', 'draw', 'discard'] as const)
    .flatMap(zone => parseTiles(reading[zone] ?? '').map(tile => ({ tile, zone })))
    .map((tableTile, index) => ({
      ...tableTile,
      isFaceDown: reading.faceDownIndexes?.includes(index) ?? false,
    }));
}

export function recognizeTiles(reading: Reading): RecognizedTile[] {
  const { misreadTiles = {}, uncertainIndexes = [] } = reading;
  const tableTiles = listTableTiles(reading);
  const boxWidth = 1 / tableTiles.length;

  return tableTiles
    .map(({ tile, zone }, index) => ({
      tile: index in misreadTiles ? parseTile(misreadTiles[index]) : tile,
      confidence: uncertainIndexes.includes(index) ? LOW_CONFIDENCE : HIGH_CONFIDENCE,
      box: { x: index * boxWidth, y: zone === 'discard' ? 0.25 : 0.5, w: boxWidth, h: 0.14 },
      zone,
    }))
    .filter((_, index) => !tableTiles[index].isFaceDown);
}
