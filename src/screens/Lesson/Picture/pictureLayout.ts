import { calculateHandLayout, SET_GAP } from '../../../components/mahjong/HandView/handLayout';
import { getTileHeight } from '../../../components/mahjong/TileView/tileSize';
import type { LessonPayment, LessonTileGroup } from '../../../data/lessons';
import { parseTiles } from '../../../scoring/notation';
import { splitIntoSticks } from '../../../scoring/sticks';

export const GROUP_GAP = 14;
export const ROW_GAP = 10;
export const LABEL_HEIGHT = 22;

const MAX_TILE_WIDTH = 84;
const MAX_GAPS_PER_ROW = 2;
/** The widest group is an open kan, whose sideways tile is about 1.5 tiles wide. */
const MAX_GROUP_WIDTH_IN_TILES = 4.5;
const ROW_COUNTS = [1, 2, 3];

const MIN_STICK_WIDTH = 64;
const MAX_STICK_WIDTH = 220;
const STICK_WIDTH_PER_ROW_HEIGHT = 4.5;
const PAYMENT_HEADING_HEIGHT = 62;

const MIN_STACKED_SEAT_TILE_WIDTH = 26;
const MAX_STACKED_SEAT_TILE_WIDTH = 64;
/** The names, labels and padding of the three rows of seats. */
const SEAT_TEXT_HEIGHT = 122;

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
  return Math.min(Math.max(...tileWidths), Math.floor(width / MAX_GROUP_WIDTH_IN_TILES));
}

/** Returns undefined if `height` is too small for tiles above the seat names. */
export function fitStackedSeatTileWidth(height: number): number | undefined {
  const tileWidth = fitTileWidthToHeight(height - SEAT_TEXT_HEIGHT, 3);
  return tileWidth < MIN_STACKED_SEAT_TILE_WIDTH
    ? undefined
    : Math.min(tileWidth, MAX_STACKED_SEAT_TILE_WIDTH);
}

/** Returns the largest stick width at which each payment fits in its own column of `size`. */
export function fitStickWidth(payments: readonly LessonPayment[], size: PictureSize): number {
  const widthsByHeight = payments.map(({ amount }) => {
    const stackSizes = Object.values(splitIntoSticks(amount)).filter(count => count > 0);
    const stickCount = stackSizes.reduce((sum, count) => sum + count, 0);
    const height = size.height - PAYMENT_HEADING_HEIGHT - stackSizes.length * LABEL_HEIGHT;
    return Math.max(MIN_STICK_WIDTH, (height / stickCount) * STICK_WIDTH_PER_ROW_HEIGHT);
  });
  return Math.min(MAX_STICK_WIDTH, size.width / payments.length - GROUP_GAP, ...widthsByHeight);
}
