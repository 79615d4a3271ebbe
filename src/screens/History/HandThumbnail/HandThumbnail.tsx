import { memo, useDeferredValue, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TILE_BODY_LAYERS, TILE_CORNER_RADIUS, TILE_VIEW_BOX } from '../../../assets/tiles/tileArt';
import type { Hand } from '../../../scoring/types';
import { calculateThumbnailLayout } from './thumbnailLayout';
import TileFaces from './TileFaces';

function getBodyPath(x: number, { y, height }: { y: number; height: number }): string {
  const radius = TILE_CORNER_RADIUS;
  const edgeWidth = TILE_VIEW_BOX.width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `h${edgeWidth} ${arc} ${radius} ${radius}`,
    `v${edgeHeight} ${arc} ${-radius} ${radius}`,
    `h${-edgeWidth} ${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight} ${arc} ${radius} ${-radius}z`,
  ].join('');
}

interface HandThumbnailProps {
  hand: Hand;
  width: number;
}

/**
 * Draws the whole hand in one SVG, with one path per body layer. HandView mounts about five times
 * as many views, which is too slow for a list of hands.
 */
function HandThumbnail({ hand, width }: HandThumbnailProps): ReactElement {
  const { positions, viewBoxWidth } = calculateThumbnailLayout(hand);
  const { height } = TILE_VIEW_BOX;
  const scale = width / viewBoxWidth;
  // The faces are most of a row's cost, so a new row mounts them after its first frame.
  const hasFaces = useDeferredValue(true, false);

  return (
    <Svg width={width} height={height * scale} viewBox={`0 0 ${viewBoxWidth} ${height}`}>
      {TILE_BODY_LAYERS.map(layer => (
        <Path
          key={layer.y}
          d={positions.map(({ x }) => getBodyPath(x, layer)).join('')}
          fill={layer.fill}
        />
      ))}
      {hasFaces && <TileFaces positions={positions} tileWidth={TILE_VIEW_BOX.width * scale} />}
    </Svg>
  );
}

export default memo(HandThumbnail);
