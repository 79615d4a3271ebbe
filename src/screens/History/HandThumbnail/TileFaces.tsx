import type { ReactElement } from 'react';
import { Path, Text, TSpan } from 'react-native-svg';

import { getFacePaths, TILE_COLORS } from '../../../assets/tiles/tileArt';
import {
  calculateLabelLayout,
  getLabelText,
  LABEL_FONT,
  type FaceTransform,
} from '../../../components/mahjong/TileView/tileLabel';
import { useSettingsStore } from '../../../store/StoresContext';
import type { TilePosition } from './thumbnailLayout';

const IDENTITY_TRANSFORM: FaceTransform = { x: 0, y: 0, scale: 1 };

interface TileFacesProps {
  positions: readonly TilePosition[];
  /** In dp. */
  tileWidth: number;
}

export default function TileFaces({ positions, tileWidth }: TileFacesProps): ReactElement {
  const hasLabels = useSettingsStore(state => state.hasTileLabels);
  const { right, baseline, fontSize, faceTransform } = calculateLabelLayout(tileWidth);
  const { x: faceX, y: faceY, scale } = hasLabels ? faceTransform : IDENTITY_TRANSFORM;
  const paths = positions.flatMap(({ tile, x }) =>
    getFacePaths(tile).map(path => ({ ...path, x })),
  );

  return (
    <>
      {paths.map(({ d, fill, x }, index) => (
        // react-native-svg runs a translate, unlike a matrix, through its string parser.
        <Path key={index} d={d} fill={fill} transform={[scale, 0, 0, scale, x + faceX, faceY]} />
      ))}
      {hasLabels && (
        <Text textAnchor="end" {...LABEL_FONT} fontSize={fontSize} fill={TILE_COLORS.label}>
          {positions.map(({ tile, x }, index) => (
            <TSpan key={index} x={x + right} y={baseline}>
              {getLabelText(tile.code)}
            </TSpan>
          ))}
        </Text>
      )}
    </>
  );
}
