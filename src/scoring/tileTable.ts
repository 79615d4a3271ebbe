import {
  COPIES_PER_TILE,
  createZeroCounts,
  listHandTiles,
  TILE_INFO,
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
  /** The counts of the concealed tiles and the winning tile alone. */
  looseCounts: TileCounts;
  /** The indexes of the red `tiles`. */
  redIndexes: number[];
}

export const NO_TILE = -1;

/** One copy too many is enough to report any larger `northCount`. */
const NORTH_TILES = Array.from({ length: COPIES_PER_TILE + 1 }, (): Tile => ({
  code: 'N',
  red: false,
}));

export function createTileTable(
  hand: PartialHand,
  { doraIndicators, uraIndicators }: Indicators,
): TileTable {
  const tiles = listHandTiles(hand);
  const handTileCount = tiles.length;
  tiles.push(...doraIndicators);
  tiles.push(...uraIndicators);
  if (hand.northCount > 0) {
    tiles.push(...NORTH_TILES.slice(0, hand.northCount));
  }
  const counts = createZeroCounts();
  const redIndexes: number[] = [];
  const ordinals = tiles.map((tile, index) => {
    const ordinal = TILE_INFO[tile.code]?.ordinal;
    if (ordinal === undefined) {
      return NO_TILE;
    }
    counts[ordinal] += 1;
    if (tile.red) {
      redIndexes.push(index);
    }
    return ordinal;
  });
  const looseCounts = counts.slice();
  const winTileIndex = hand.winTile ? handTileCount - 1 : NO_TILE;
  for (let index = hand.concealed.length; index < ordinals.length; index += 1) {
    if (index !== winTileIndex) {
      looseCounts[ordinals[index]] -= 1;
    }
  }
  const handOrdinals = ordinals.slice(0, handTileCount);
  return { tiles, ordinals, handOrdinals, counts, looseCounts, redIndexes };
}
