import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import {
  getFacePaths,
  TILE_BODY_LAYERS,
  TILE_COLORS,
  TILE_CORNER_RADIUS,
  TILE_VIEW_BOX,
} from '../../../assets/tiles/tileArt';
import type { Tile } from '../../../scoring/types';
import { calculateLabelLayout, getLabelText, LABEL_FONT } from './tileLabel';
import { getTileHeight } from './tileSize';

const VIEW_BOX = `0 0 ${TILE_VIEW_BOX.width} ${TILE_VIEW_BOX.height}`;
const FACE_DOWN_LAYERS = [
  { y: 8, height: 78, fill: TILE_COLORS.face },
  { y: 2, height: 80, fill: TILE_COLORS.back },
  { y: 0, height: 80, fill: TILE_COLORS.backHighlight },
];

interface TileGraphicProps extends Tile {
  width: number;
  hasLabel?: boolean;
  isFaceDown?: boolean;
}

function TileFace({ code, red, width, hasLabel }: TileGraphicProps): ReactElement {
  const paths = getFacePaths({ code, red }).map(path => <Path key={path.fill} {...path} />);
  if (!hasLabel) {
    return <G>{paths}</G>;
  }
  const { right, baseline, fontSize, faceTransform } = calculateLabelLayout(width);
  const { x, y, scale } = faceTransform;

  return (
    <>
      <G transform={[scale, 0, 0, scale, x, y]}>{paths}</G>
      <Text
        x={right}
        y={baseline}
        textAnchor="end"
        {...LABEL_FONT}
        fontSize={fontSize}
        fill={TILE_COLORS.label}
      >
        {getLabelText(code)}
      </Text>
    </>
  );
}

function TileGraphic({ code, red, width, hasLabel, isFaceDown }: TileGraphicProps): ReactElement {
  return (
    <Svg width={width} height={getTileHeight(width)} viewBox={VIEW_BOX}>
      {(isFaceDown ? FACE_DOWN_LAYERS : TILE_BODY_LAYERS).map(layer => (
        <Rect key={layer.y} width={TILE_VIEW_BOX.width} rx={TILE_CORNER_RADIUS} {...layer} />
      ))}
      {!isFaceDown && <TileFace code={code} red={red} width={width} hasLabel={hasLabel} />}
    </Svg>
  );
}

// The props are primitives, so a new Tile object or a new emphasis does not render the SVG again.
export default memo(TileGraphic);
