import { TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import { isHonorCode, splitSuitedCode } from '../../../scoring/tiles';
import type { TileCode } from '../../../scoring/types';
import { fontFamilies } from '../../../styles/typography';

/** Without the weight, react-native-svg on iOS selects the lightest face of the Nunito family. */
export const LABEL_FONT = { fontFamily: fontFamilies[900], fontWeight: '900' } as const;

/** In dp. A small tile enlarges its label to this size and shrinks its face to make room. */
const MIN_LABEL_SIZE = 8;
const DEFAULT_FONT_SIZE = 14;
const SMALL_TILE_WIDTH = 30;
const TINY_TILE_WIDTH = 20;

/** A translation followed by a scale. */
export interface FaceTransform {
  x: number;
  y: number;
  scale: number;
}

/** All lengths are in the units of `TILE_VIEW_BOX`. */
interface LabelLayout {
  right: number;
  baseline: number;
  fontSize: number;
  faceTransform: FaceTransform;
}

function getFaceTransform(tileWidth: number): FaceTransform {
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
    right: 56.5,
    baseline: 2.5 + 0.72 * fontSize,
    fontSize,
    faceTransform: getFaceTransform(tileWidth),
  };
}

export function getLabelText(code: TileCode): string {
  return isHonorCode(code) ? code : String(splitSuitedCode(code).rank);
}
