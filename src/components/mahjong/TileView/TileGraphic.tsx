import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import type { Tile } from '../../../scoring/types';
import { createTilePaths, FACE_DOWN_PATHS } from './tilePaths';
import { getTileHeight } from './tileSize';

const VIEW_BOX = `0 0 ${TILE_VIEW_BOX.width} ${TILE_VIEW_BOX.height}`;

interface TileGraphicProps extends Tile {
  width: number;
  hasLabel?: boolean;
  isFaceDown?: boolean;
}

function TileGraphic({
  code,
  red,
  width,
  hasLabel = false,
  isFaceDown,
}: TileGraphicProps): ReactElement {
  const paths = isFaceDown
    ? FACE_DOWN_PATHS
    : createTilePaths([{ tile: { code, red }, x: 0 }], width, hasLabel);

  return (
    <Svg width={width} height={getTileHeight(width)} viewBox={VIEW_BOX}>
      {paths.map(path => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
}

// The props are primitives, so a new Tile object or a new emphasis does not render the SVG again.
export default memo(TileGraphic);
