import {
  COPIES_PER_TILE,
  createZeroCounts,
  listHandTiles,
  TILE_CODES,
  type TileCounts,
} from './tiles';
import type { Indicators, PartialHand, Tile } from './types';

/** Every visible tile as a number. It is built once, then read by validation, sets and dora. */
export interface TileTable {
  /** The hand in tile index order, then the indicators and the extracted Norths. */
  tiles: Tile[];
  /** The ordinal of each of `tiles`, or `NO_TILE` for an unknown code. */
  ordinals: number[];
  /** The leading part of `ordinals` that belongs to the hand. */
  handOrdinals: number[];
  counts: TileCounts;
  /** The indexes of the `tiles` whose `red` is not false. */
  redIndexes: number[];
}

export const NO_TILE = -1;

const ORDINALS = new Map(TILE_CODES.map((code, ordinal) => [code, ordinal]));

/** One copy too many is enough to report any larger `northCount`. */
const NORTH_TILES = Array.from({ length: COPIES_PER_TILE + 1 }, (): Tile => ({
  code: 'N',
  red: false,
}));

export function createTileTable(
  hand: PartialHand,
  { doraIndicators, uraIndicators }: Indicators,
): TileTable {
  const handTiles = listHandTiles(hand);
  const tiles = handTiles.concat(
    doraIndicators,
    uraIndicators,
    NORTH_TILES.slice(0, hand.northCount),
  );
  const counts = createZeroCounts();
  const redIndexes: number[] = [];
  const ordinals = tiles.map((tile, index) => {
    const ordinal = ORDINALS.get(tile?.code);
    if (ordinal === undefined) {
      return NO_TILE;
    }
    counts[ordinal] += 1;
    if (tile.red !== false) {
      redIndexes.push(index);
    }
    return ordinal;
  });
  return { tiles, ordinals, handOrdinals: ordinals.slice(0, handTiles.length), counts, redIndexes };
}
