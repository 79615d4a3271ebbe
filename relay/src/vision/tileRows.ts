import { parseTiles } from '../../../src/scoring/notation';
import type { Tile } from '../../../src/scoring/types';

/** The 37 faces that the model may report, as the rows of the reference sheet. */
export const TILE_ROWS: Tile[][] = [
  '1234567890m',
  '1234567890p',
  '1234567890s',
  'E S W N Wh G R',
].map(parseTiles);
