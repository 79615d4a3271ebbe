import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listHandTiles } from '../../../scoring/tiles';
import type { Hand } from '../../../scoring/types';
import TileGroup from '../TileGroup/TileGroup';
import type { TileEmphasis } from '../TileView/TileView';
import { calculateHandLayout, SET_GAP, type DisplayedSet } from './handLayout';
import styles from './HandView.style';

interface HandViewProps {
  hand: Hand;
  sets: readonly DisplayedSet[];
  /** The available width in dp; see `useScreenLayout`. */
  width: number;
  maxTileWidth?: number;
  preferredRowCount?: number;
  setGap?: number;
  getEmphasis?(tileIndex: number): TileEmphasis | undefined;
}

/** A complete hand, grouped into its sets. */
export default function HandView({
  hand,
  sets,
  width,
  maxTileWidth = 34,
  preferredRowCount = 1,
  setGap = SET_GAP,
  getEmphasis,
}: HandViewProps): ReactElement {
  const tiles = listHandTiles(hand);
  const { tileWidth, rows } = calculateHandLayout(sets, {
    width,
    maxTileWidth,
    preferredRowCount,
    setGap,
  });

  return (
    <View style={styles.hand}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: setGap }]}>
          {row.map(({ tileIdx, meldType }, setIndex) => (
            <TileGroup
              key={setIndex}
              tiles={tileIdx.map(tileIndex => tiles[tileIndex])}
              tileWidth={tileWidth}
              meldType={meldType}
              emphases={getEmphasis && tileIdx.map(getEmphasis)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
