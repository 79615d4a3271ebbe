import { TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import { compareTiles } from '../../../scoring/tiles';
import type { Hand, Tile } from '../../../scoring/types';

// All lengths are in the units of TILE_VIEW_BOX.
const TILE_GAP = 3;
const GROUP_GAP = 15;

export interface TilePosition {
  tile: Tile;
  x: number;
}

interface ThumbnailLayout {
  positions: TilePosition[];
  viewBoxWidth: number;
}

/** Lays out one row: the concealed tiles, each meld, then the winning tile. */
export function calculateThumbnailLayout({ concealed, melds, winTile }: Hand): ThumbnailLayout {
  const positions: TilePosition[] = [];
  let x = 0;
  for (const group of [concealed, ...melds.map(meld => meld.tiles), [winTile]]) {
    for (const tile of [...group].sort(compareTiles)) {
      positions.push({ tile, x });
      x += TILE_VIEW_BOX.width + TILE_GAP;
    }
    x += GROUP_GAP - TILE_GAP;
  }
  return { positions, viewBoxWidth: x - GROUP_GAP };
}
