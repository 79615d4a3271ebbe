import type { Dragon, Hand, Rank, Suit, Tile, TileCode, Wind } from './types';

export const SUITS: readonly Suit[] = ['m', 'p', 's'];
export const RANKS: readonly Rank[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const WINDS: readonly Wind[] = ['E', 'S', 'W', 'N'];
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

/** Returns every tile of `hand` in tile index order. */
export function listHandTiles({ concealed, melds, winTile }: Hand): Tile[] {
  return [...concealed, ...melds.flatMap(meld => meld.tiles), winTile];
}
