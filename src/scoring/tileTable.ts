import {
  createZeroCounts,
  FIVE_ORDINALS,
  NORTH_ORDINAL,
  TILE_INFO,
  type TileCounts,
} from './tiles';
import type { Indicators, PartialHand, Tile } from './types';

/** Every visible tile as a number. It is built once, then read by validation, sets and dora. */
export interface TileTable {
  /** The ordinals of the hand in tile index order. */
  handOrdinals: number[];
  /** The counts of the hand, the indicators and the extracted Norths. */
  counts: TileCounts;
  /** The counts of the concealed tiles and the winning tile alone. */
  unmeldedCounts: TileCounts;
  /** The ordinals of the red fives in the hand and among the indicators. */
  redOrdinals: number[];
  /** The tile indexes of the red fives in the hand. */
  redTileIdx: number[];
  /** A tile with an unknown code, or a red tile other than a five. It invalidates the table. */
  malformedTile: Tile | null;
}

const UNKNOWN_ORDINAL = -1;

export function createTileTable(hand: PartialHand, indicators: Indicators): TileTable {
  const counts = createZeroCounts();
  const redOrdinals: number[] = [];
  const redIndexes: number[] = [];
  let malformedTile: Tile | null = null;
  let handOrdinals: number[] = [];

  /** `offset` is the position of `tile` after the tiles that `handOrdinals` already holds. */
  function countTile(tile: Tile, offset: number): number {
    const ordinal = TILE_INFO[tile.code]?.ordinal;
    if (ordinal === undefined) {
      malformedTile = tile;
      return UNKNOWN_ORDINAL;
    }
    if (tile.red) {
      redOrdinals.push(ordinal);
      redIndexes.push(handOrdinals.length + offset);
      if (!FIVE_ORDINALS.includes(ordinal)) {
        malformedTile = tile;
      }
    }
    counts[ordinal] += 1;
    return ordinal;
  }

  handOrdinals = hand.concealed.map(countTile);
  const unmeldedCounts = counts.slice();
  hand.melds.forEach(meld => handOrdinals.push(...meld.tiles.map(countTile)));
  if (hand.winTile) {
    const winOrdinal = countTile(hand.winTile, 0);
    handOrdinals.push(winOrdinal);
    unmeldedCounts[winOrdinal] += 1;
  }
  const redTileIdx = redIndexes.slice();
  indicators.doraIndicators.forEach(countTile);
  indicators.uraIndicators.forEach(countTile);
  counts[NORTH_ORDINAL] += hand.northCount;
  return { handOrdinals, counts, unmeldedCounts, redOrdinals, redTileIdx, malformedTile };
}
