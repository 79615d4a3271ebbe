import { calculateHandLayout, SET_GAP } from '../../../components/mahjong/HandView/handLayout';
import { getTileHeight } from '../../../components/mahjong/TileView/tileSize';
import type { LessonTileGroup } from '../../../data/lessons';
import { parseTiles } from '../../../scoring/notation';

export const GROUP_GAP = 14;
export const ROW_GAP = 10;
export const LABEL_HEIGHT = 22;

const MAX_TILE_WIDTH = 84;
const MAX_GAPS_PER_ROW = 2;
const ROW_COUNTS = [1, 2, 3];

export interface PictureSize {
  width: number;
  height: number;
}

/** Returns the largest tile width at which `rowCount` rows of tiles fit in `height`. */
export function fitTileWidthToHeight(height: number, rowCount: number): number {
  const rowHeight = (height - (rowCount - 1) * ROW_GAP) / rowCount;
  return Math.min(MAX_TILE_WIDTH, Math.floor(rowHeight / getTileHeight(1)));
}

/** Returns the largest tile width at which whole groups and their labels wrap inside `size`. */
export function fitTileWidthToGroups(
  groups: readonly LessonTileGroup[],
  size: PictureSize,
): number {
  const sets = groups.map(({ tiles, meldType }) => ({
    tileIdx: [...parseTiles(tiles).keys()],
    meldType,
  }));
  const width = size.width - MAX_GAPS_PER_ROW * (GROUP_GAP - SET_GAP);
  const tileWidths = ROW_COUNTS.map(rowCount => {
    const maxTileWidth = fitTileWidthToHeight(size.height - rowCount * LABEL_HEIGHT, rowCount);
    return calculateHandLayout(sets, { width, maxTileWidth, preferredRowCount: rowCount })
      .tileWidth;
  });
  return Math.max(...tileWidths);
}
