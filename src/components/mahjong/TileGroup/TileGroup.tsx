import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MeldType, Tile } from '../../../scoring/types';
import TileView, { type TileEmphasis } from '../TileView/TileView';
import styles from './TileGroup.style';
import { getTilePose } from './tileGroupLayout';

interface TileGroupProps {
  tiles: readonly Tile[];
  tileWidth: number;
  meldType?: MeldType | null;
  /** One entry per tile of `tiles`. */
  emphases?: readonly (TileEmphasis | undefined)[];
}

/** Returns indexes of `tiles` from left to right. A closed kan keeps its red five face up. */
function getDisplayOrder(tiles: readonly Tile[], meldType?: MeldType | null): number[] {
  const isRedFiveHidden = tiles.some(
    (tile, index) => tile.red && getTilePose(index, meldType) === 'faceDown',
  );
  return isRedFiveHidden ? [1, 0, 3, 2] : [...tiles.keys()];
}

export default function TileGroup({
  tiles,
  tileWidth,
  meldType,
  emphases,
}: TileGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {getDisplayOrder(tiles, meldType).map((index, position) => (
        <TileView
          key={index}
          tile={tiles[index]}
          width={tileWidth}
          emphasis={emphases?.[index]}
          pose={getTilePose(position, meldType)}
        />
      ))}
    </View>
  );
}
