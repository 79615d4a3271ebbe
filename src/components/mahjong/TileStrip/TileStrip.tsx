import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import type { Tile } from '../../../scoring/types';
import { createTilePaths, type TilePosition } from '../TileView/tilePaths';

// In the units of TILE_VIEW_BOX.
const TILE_GAP = 3;
const GROUP_GAP = 15;

type TileGroups = readonly (readonly Tile[])[];

function calculateStripLayout(groups: TileGroups): {
  positions: TilePosition[];
  viewBoxWidth: number;
} {
  const positions: TilePosition[] = [];
  let x = 0;
  for (const group of groups) {
    for (const tile of group) {
      positions.push({ tile, x });
      x += TILE_VIEW_BOX.width + TILE_GAP;
    }
    x += GROUP_GAP - TILE_GAP;
  }
  return { positions, viewBoxWidth: x - GROUP_GAP };
}

interface TileStripProps {
  groups: TileGroups;
  /** The width of the whole strip, in dp. */
  width: number;
  hasLabels?: boolean;
}

/** A decorative row of tiles in one SVG, for list rows, where a view per tile is too slow. */
export default function TileStrip({
  groups,
  width,
  hasLabels = false,
}: TileStripProps): ReactElement {
  const { positions, viewBoxWidth } = calculateStripLayout(groups);
  const { height } = TILE_VIEW_BOX;
  const scale = width / viewBoxWidth;

  return (
    <Svg width={width} height={height * scale} viewBox={`0 0 ${viewBoxWidth} ${height}`}>
      {createTilePaths(positions, TILE_VIEW_BOX.width * scale, hasLabels).map(path => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
}
