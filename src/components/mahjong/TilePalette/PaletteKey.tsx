import { memo, type ReactElement } from 'react';

import type { Tile } from '../../../scoring/types';
import AppPressable from '../../ui/AppPressable/AppPressable';
import KeyFace, { type KeyFaceProps } from './KeyFace';
import styles from './TilePalette.style';

interface PaletteKeyProps extends KeyFaceProps {
  /** The accessible name. */
  label: string;
  onPress(tile: Tile): void;
}

function PaletteKey({ tile, tileWidth, state, label, onPress }: PaletteKeyProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={state === 'disabled'}
      style={styles.key}
      onPress={() => onPress(tile)}
    >
      <KeyFace tile={tile} tileWidth={tileWidth} state={state} />
    </AppPressable>
  );
}

export default memo(PaletteKey);
