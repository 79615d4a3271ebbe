import { TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import tileLabels from '../../../assets/tiles/tileLabels.json';
import { isHonorCode, splitSuitedCode } from '../../../scoring/tiles';
import type { TileCode } from '../../../scoring/types';

/** Relative SVG paths of each label in Nunito Black. The origin is the right end of the baseline. */
const LABEL_PATHS: Record<string, string> = tileLabels;
const UNITS_PER_EM = 1000;

/** In dp. A small tile enlarges its label to this size and shrinks its face to make room. */
const MIN_LABEL_SIZE = 8;
const DEFAULT_FONT_SIZE = 14;
const SMALL_TILE_WIDTH = 30;
const TINY_TILE_WIDTH = 20;

/** A translation followed by a scale. */
export interface PathTransform {
  x: number;
  y: number;
  scale: number;
}

/** All lengths are in the units of `TILE_VIEW_BOX`. */
interface LabelLayout {
  labelTransform: PathTransform;
  faceTransform: PathTransform;
}

function getFaceTransform(tileWidth: number): PathTransform {
  if (tileWidth < TINY_TILE_WIDTH) {
    return { x: 4, y: 20, scale: 0.75 };
  }
  return tileWidth < SMALL_TILE_WIDTH
    ? { x: 2.5, y: 14.5, scale: 0.81 }
    : { x: 2.5, y: 9.5, scale: 0.87 };
}

/** `tileWidth` is in dp. */
export function calculateLabelLayout(tileWidth: number): LabelLayout {
  const fontSize = Math.max(DEFAULT_FONT_SIZE, (MIN_LABEL_SIZE * TILE_VIEW_BOX.width) / tileWidth);
  return {
    labelTransform: { x: 56.5, y: 2.5 + 0.72 * fontSize, scale: fontSize / UNITS_PER_EM },
    faceTransform: getFaceTransform(tileWidth),
  };
}

export function getLabelPath(code: TileCode): string {
  return LABEL_PATHS[isHonorCode(code) ? code : splitSuitedCode(code).rank];
}
