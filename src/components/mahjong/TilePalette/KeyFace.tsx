import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Tile } from '../../../scoring/types';
import { useSettingsStore } from '../../../store/StoresContext';
import TileGraphic from '../TileView/TileGraphic';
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
  const hasLabel = useSettingsStore(settings => settings.hasTileLabels);
  const isMuted = useContext(HasWaitsContext) && state === 'available';

  return (
    <View
      aria-hidden
      style={[isMuted && styles.mutedFace, state === 'disabled' && styles.disabledFace]}
    >
      {state === 'wait' ? (
        <TileView tile={tile} width={tileWidth} emphasis="highlighted" />
      ) : (
        <TileGraphic {...tile} width={tileWidth} hasLabel={hasLabel} />
      )}
    </View>
  );
}
