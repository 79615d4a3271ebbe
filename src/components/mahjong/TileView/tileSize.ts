import { TILE_CORNER_RADIUS, TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';

export function getTileHeight(tileWidth: number): number {
  return (tileWidth * TILE_VIEW_BOX.height) / TILE_VIEW_BOX.width;
}

export function getTileRadius(tileWidth: number): number {
  return (tileWidth * TILE_CORNER_RADIUS) / TILE_VIEW_BOX.width;
}
