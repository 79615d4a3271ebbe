import { compareTiles, TILE_INFO } from './tiles';
import type { Hand, Meld } from './types';

export function isKan({ type }: Pick<Meld, 'type'>): boolean {
  return type !== 'chi' && type !== 'pon';
}

/** Every meld but a closed kan takes a tile from another player. */
export function isCalledMeld({ type }: Pick<Meld, 'type'>): boolean {
  return type !== 'kan_closed';
}

export function isOpenHand({ melds }: Pick<Hand, 'melds'>): boolean {
  return melds.some(isCalledMeld);
}

/** Whether the tiles of `meld`, in any order, form the set that its type names. */
export function isWellFormedMeld(meld: Meld): boolean {
  const { type, tiles } = meld;
  if (tiles.length !== (isKan(meld) ? 4 : 3)) {
    return false;
  }
  if (type !== 'chi') {
    return tiles.every(tile => tile.code === tiles[0].code);
  }
  const [low, middle, high] = [...tiles].sort(compareTiles).map(tile => TILE_INFO[tile.code]);
  const isConsecutive = middle.ordinal === low.ordinal + 1 && high.ordinal === low.ordinal + 2;
  return isConsecutive && low.suit !== null && low.suit === high.suit;
}

/** Returns the tile indexes of each meld, in the order of `melds`. */
export function listMeldTileIndexes({
  concealed,
  melds,
}: Pick<Hand, 'concealed' | 'melds'>): number[][] {
  let nextIndex = concealed.length;
  return melds.map(meld => meld.tiles.map(() => nextIndex++));
}
