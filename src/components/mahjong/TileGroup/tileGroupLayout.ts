import type { MeldType } from '../../../scoring/types';
import { getTileHeight } from '../TileView/tileSize';

export const TILE_GAP = 1;

export type TilePose = 'upright' | 'sideways' | 'faceDown';

/** A called set has one sideways tile, and a closed kan has its outer tiles face down. */
export function getTilePose(position: number, meldType?: MeldType | null): TilePose {
  if (meldType === 'kan_closed') {
    return position === 0 || position === 3 ? 'faceDown' : 'upright';
  }
  return meldType && position === 0 ? 'sideways' : 'upright';
}

export function getGroupWidth(
  tileCount: number,
  tileWidth: number,
  meldType?: MeldType | null,
): number {
  const firstTileWidth =
    getTilePose(0, meldType) === 'sideways' ? getTileHeight(tileWidth) : tileWidth;
  return firstTileWidth + (tileCount - 1) * (tileWidth + TILE_GAP);
}
