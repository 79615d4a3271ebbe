import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import type { Tile } from '../../../scoring/types';
import AppPressable from '../../ui/AppPressable/AppPressable';
import TileView from '../TileView/TileView';
import styles, { keyStateStyles } from './TilePalette.style';

/** A `muted` key is not a wait, but it can still be chosen. */
export type PaletteKeyState = 'available' | 'wait' | 'muted' | 'disabled';

interface PaletteKeyProps {
  tile: Tile;
  tileWidth: number;
  state: PaletteKeyState;
  onPress(tile: Tile): void;
}

function PaletteKey({ tile, tileWidth, state, onPress }: PaletteKeyProps): ReactElement {
  const { t } = useTranslation();
  const name = getTileName(tile, useLanguage());

  return (
    <AppPressable
      aria-label={state === 'wait' ? t('editor.palette.wait', { name }) : name}
      disabled={state === 'disabled'}
      style={styles.key}
      onPress={() => onPress(tile)}
    >
      <View aria-hidden style={keyStateStyles[state]}>
        <TileView
          tile={tile}
          width={tileWidth}
          emphasis={state === 'wait' ? 'highlighted' : undefined}
        />
      </View>
    </AppPressable>
  );
}

export default memo(PaletteKey);
