import type {
  Dragon,
  PartialHand,
  Rank,
  RuleSettings,
  Suit,
  Tile,
  TileCode,
  WinContext,
  Wind,
} from './types';

export const SUITS: readonly Suit[] = ['m', 'p', 's'];
export const RANKS: readonly Rank[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const WINDS: readonly Wind[] = ['E', 'S', 'W', 'N'];
export const ROUND_WINDS: readonly WinContext['roundWind'][] = ['E', 'S'];
export const DRAGONS: readonly Dragon[] = ['Wh', 'G', 'R'];

/** The 34 tile kinds in sort order. */
export const TILE_CODES: readonly TileCode[] = [
  ...SUITS.flatMap(suit => RANKS.map((rank): TileCode => `${rank}${suit}`)),
  ...WINDS,
  ...DRAGONS,
];

export function isHonorCode(code: TileCode): code is Wind | Dragon {
  return !/^\d/.test(code);
}

export function splitSuitedCode(code: `${Rank}${Suit}`): { rank: Rank; suit: Suit } {
  return { rank: Number(code[0]) as Rank, suit: code[1] as Suit };
}

type TileCategory = 'simple' | 'terminal' | 'wind' | 'dragon';

interface TileInfo {
  /** The index of the code in `TILE_CODES`. */
  ordinal: number;
  category: TileCategory;
  /** Null for an honor. */
  suit: Suit | null;
  /** Null for an honor. */
  rank: Rank | null;
  /** Three-player play removes 2m to 8m. */
  minPlayers: RuleSettings['players'];
}

function createTileInfo(code: TileCode, ordinal: number): TileInfo {
  if (isHonorCode(code)) {
    const category = WINDS.some(wind => wind === code) ? 'wind' : 'dragon';
    return { ordinal, category, suit: null, rank: null, minPlayers: 3 };
  }
  const { rank, suit } = splitSuitedCode(code);
  const category = rank === 1 || rank === 9 ? 'terminal' : 'simple';
  const minPlayers = suit === 'm' && category === 'simple' ? 4 : 3;
  return { ordinal, category, suit, rank, minPlayers };
}

export const TILE_INFO = Object.fromEntries(
  TILE_CODES.map((code, ordinal) => [code, createTileInfo(code, ordinal)]),
) as Readonly<Record<TileCode, TileInfo>>;

export function listOrdinals(predicate: (info: TileInfo) => boolean): number[] {
  return Object.values(TILE_INFO)
    .filter(predicate)
    .map(info => info.ordinal);
}

export const FIVE_ORDINALS: readonly number[] = listOrdinals(({ rank }) => rank === 5);

export const NORTH_ORDINAL = TILE_INFO.N.ordinal;

export const COPIES_PER_TILE = 4;

/** The number of tiles of each kind, indexed by ordinal. */
export type TileCounts = number[];

const ZERO_COUNTS: readonly number[] = TILE_CODES.map(() => 0);

export function createZeroCounts(): TileCounts {
  return ZERO_COUNTS.slice();
}

export function countTiles(tiles: readonly Tile[]): TileCounts {
  const counts = createZeroCounts();
  for (let index = 0; index < tiles.length; index += 1) {
    counts[TILE_INFO[tiles[index].code].ordinal] += 1;
  }
  return counts;
}

/** Orders tiles as `TILE_CODES` does, with a red five before the plain fives. */
export function compareTiles(first: Tile, second: Tile): number {
  const ordinalDifference = TILE_INFO[first.code].ordinal - TILE_INFO[second.code].ordinal;
  return ordinalDifference || Number(second.red) - Number(first.red);
}

export function isCodeInPlay(code: TileCode, { players }: Pick<RuleSettings, 'players'>): boolean {
  return players >= TILE_INFO[code].minPlayers;
}

/** Returns every tile of `hand` in tile index order. */
export function listHandTiles({
  concealed,
  melds,
  winTile,
}: Omit<PartialHand, 'northCount'>): Tile[] {
  const tiles = concealed.slice();
  melds.forEach(meld => tiles.push(...meld.tiles));
  if (winTile) {
    tiles.push(winTile);
  }
  return tiles;
}
