import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseTiles } from '../../../scoring/notation';
import TileGraphic from '../TileView/TileGraphic';
import { getTileRadius } from '../TileView/tileSize';
import styles from './TileFan.style';

const OVERLAP_RATIO = 0.18;
const SIDE_OFFSET_RATIO = 0.2;

interface TileFanProps {
  /** Three tiles, from left to right. */
  notation: string;
  tileWidth: number;
}

/** A decorative picture of three overlapping tiles. */
export default function TileFan({ notation, tileWidth }: TileFanProps): ReactElement {
  const sideOffset = { marginTop: tileWidth * SIDE_OFFSET_RATIO };
  const positionStyles = [
    [styles.left, sideOffset],
    [styles.center, { marginHorizontal: -tileWidth * OVERLAP_RATIO }],
    [styles.right, sideOffset],
  ];

  return (
    <View style={styles.fan} aria-hidden>
      {parseTiles(notation).map((tile, index) => (
        <View
          key={index}
          style={[styles.tile, { borderRadius: getTileRadius(tileWidth) }, positionStyles[index]]}
        >
          <TileGraphic {...tile} width={tileWidth} />
        </View>
      ))}
    </View>
  );
}
