import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import {
  getFacePaths,
  TILE_BODY_LAYERS,
  TILE_COLORS,
  TILE_CORNER_RADIUS,
  TILE_VIEW_BOX,
} from '../../../assets/tiles/tileArt';
import { isHonorCode, splitSuitedCode } from '../../../scoring/tiles';
import type { Tile } from '../../../scoring/types';
import { fontFamilies } from '../../../styles/typography';
import { getTileHeight } from './tileSize';

const VIEW_BOX = `0 0 ${TILE_VIEW_BOX.width} ${TILE_VIEW_BOX.height}`;
const FACE_DOWN_LAYERS = [
  { y: 8, height: 78, fill: TILE_COLORS.face },
  { y: 2, height: 80, fill: TILE_COLORS.back },
  { y: 0, height: 80, fill: TILE_COLORS.backHighlight },
];

/** In dp. A small tile enlarges its label to this size and shrinks its face to make room. */
const MIN_LABEL_SIZE = 8;
const SMALL_TILE_WIDTH = 30;
const DEFAULT_LABEL_FONT_SIZE = 14;
const LABELLED_FACE_TRANSFORM = 'translate(2.5 9.5) scale(0.87)';
const SMALL_LABELLED_FACE_TRANSFORM = 'translate(2.5 14.5) scale(0.81)';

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
  const fontSize = Math.max(
    DEFAULT_LABEL_FONT_SIZE,
    (MIN_LABEL_SIZE * TILE_VIEW_BOX.width) / width,
  );

  return (
    <>
      <G
        transform={
          width < SMALL_TILE_WIDTH ? SMALL_LABELLED_FACE_TRANSFORM : LABELLED_FACE_TRANSFORM
        }
      >
        {paths}
      </G>
      <Text
        x={56.5}
        y={2.5 + 0.72 * fontSize}
        textAnchor="end"
        fontFamily={fontFamilies[900]}
        fontSize={fontSize}
        fill={TILE_COLORS.label}
      >
        {isHonorCode(code) ? code : splitSuitedCode(code).rank}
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
