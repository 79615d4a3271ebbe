import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Tile } from '../../../scoring/types';
import TileView from '../TileView/TileView';
import styles from './TilePalette.style';

export type PaletteKeyState = 'available' | 'wait' | 'disabled';

/** A context, so that muting every key renders its face but not its pressable. */
export const HasWaitsContext = createContext(false);

export interface KeyFaceProps {
  tile: Tile;
  tileWidth: number;
  state: PaletteKeyState;
}

export default function KeyFace({ tile, tileWidth, state }: KeyFaceProps): ReactElement {
  const isMuted = useContext(HasWaitsContext) && state === 'available';

  return (
    <View
      aria-hidden
      style={[isMuted && styles.mutedFace, state === 'disabled' && styles.disabledFace]}
    >
      <TileView
        tile={tile}
        width={tileWidth}
        emphasis={state === 'wait' ? 'highlighted' : undefined}
      />
    </View>
  );
}
