import { parseTiles } from './notation';
import type { Tile } from './types';

/** The 37 tile faces: one row per suit, with its red five last, then the honors. */
export const TILE_ROWS: Tile[][] = [
  '1234567890m',
  '1234567890p',
  '1234567890s',
  'E S W N Wh G R',
].map(parseTiles);
