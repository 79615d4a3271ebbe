import { TILE_INFO } from './tiles';
import type { Hand, Meld } from './types';
import { PATTERNS_BY_ORDINAL } from './winShapes';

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
  const ordinals = tiles.map(tile => TILE_INFO[tile.code].ordinal);
  const lowest = Math.min(...ordinals);
  return (
    PATTERNS_BY_ORDINAL[lowest].sequence !== null &&
    ordinals.includes(lowest + 1) &&
    ordinals.includes(lowest + 2)
  );
}

/** Returns the tile indexes of each meld, in the order of `melds`. */
export function listMeldTileIndexes({
  concealed,
  melds,
}: Pick<Hand, 'concealed' | 'melds'>): number[][] {
  let nextIndex = concealed.length;
  return melds.map(meld => meld.tiles.map(() => nextIndex++));
}
