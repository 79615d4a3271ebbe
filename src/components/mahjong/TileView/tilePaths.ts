import {
  getFacePaths,
  TILE_BODY_LAYERS,
  TILE_COLORS,
  TILE_CORNER_RADIUS,
  TILE_VIEW_BOX,
  type FacePath,
} from '../../../assets/tiles/tileArt';
import type { Tile } from '../../../scoring/types';
import { createRoundedRectPath } from '../../../styles/roundedRectPath';
import { calculateLabelLayout, getLabelPath, type PathTransform } from './tileLabel';

export interface TilePosition {
  tile: Tile;
  /** The left edge, in the units of `TILE_VIEW_BOX`. */
  x: number;
}

interface TilePath extends FacePath {
  /** A matrix, because react-native-svg runs other transforms through its string parser. */
  transform?: [number, number, number, number, number, number];
}

interface BodyLayer {
  y: number;
  height: number;
  fill: string;
}

function createBodyPath({ y, height, fill }: BodyLayer): FacePath {
  const rect = { x: 0, y, width: TILE_VIEW_BOX.width, height };
  return { d: createRoundedRectPath(rect, TILE_CORNER_RADIUS), fill };
}

const BODY_PATHS = TILE_BODY_LAYERS.map(createBodyPath);

export const FACE_DOWN_PATHS = [
  { y: 8, height: 78, fill: TILE_COLORS.face },
  { y: 2, height: 80, fill: TILE_COLORS.back },
  { y: 0, height: 80, fill: TILE_COLORS.backHighlight },
].map(createBodyPath);

function getLabelPaths({ code }: Tile): FacePath[] {
  return [{ d: getLabelPath(code), fill: TILE_COLORS.label }];
}

/** Joins the relative paths of all `positions` by fill. `transform` applies within each tile. */
function mergePaths(
  positions: readonly TilePosition[],
  getPaths: (tile: Tile) => FacePath[],
  transform?: PathTransform,
): TilePath[] {
  const scale = transform?.scale ?? 1;
  const commandsByFill: Record<string, string> = {};
  for (const { tile, x } of positions) {
    for (const { d, fill } of getPaths(tile)) {
      commandsByFill[fill] = `${commandsByFill[fill] ?? ''}M${x / scale} 0${d}`;
    }
  }
  return Object.entries(commandsByFill).map(([fill, d]) => ({
    d,
    fill,
    transform: transform && [scale, 0, 0, scale, transform.x, transform.y],
  }));
}

/**
 * Returns at most seven paths, in paint order, for any number of tiles: each path is a native
 * view. `tileWidth` is in dp.
 */
export function createTilePaths(
  positions: readonly TilePosition[],
  tileWidth: number,
  hasLabels: boolean,
): TilePath[] {
  const layout = hasLabels ? calculateLabelLayout(tileWidth) : null;
  return [
    ...mergePaths(positions, () => BODY_PATHS),
    ...mergePaths(positions, getFacePaths, layout?.faceTransform),
    ...(layout ? mergePaths(positions, getLabelPaths, layout.labelTransform) : []),
  ];
}
