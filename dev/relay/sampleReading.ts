import type { RecognizedTile, TileZone } from '../../src/protocol/scan';
import { parseTile, parseTiles } from '../../src/scoring/notation';
import type { Tile } from '../../src/scoring/types';

// Thousandths of the photo's width, which survive the vision protocol's rounding.
const ROW_LEFT = 105;
const TILE_PITCH = 54;
const DRAWN_TILE_LEFT = 893;

function createRecognizedTile(tile: Tile, left: number, zone: TileZone): RecognizedTile {
  return { tile, confidence: 0.98, box: { x: left / 1000, y: 0.503, w: 0.051, h: 0.136 }, zone };
}

/** A correct reading of 123m 567m 345p 22s 67s with a self-drawn 8s. */
export const SAMPLE_READING: RecognizedTile[] = [
  ...parseTiles('123m 567m 345p 22s 67s').map((tile, index) =>
    createRecognizedTile(tile, ROW_LEFT + index * TILE_PITCH, 'hand'),
  ),
  createRecognizedTile(parseTile('8s'), DRAWN_TILE_LEFT, 'draw'),
];
