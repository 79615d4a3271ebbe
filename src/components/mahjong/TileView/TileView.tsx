import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import type { Tile } from '../../../scoring/types';
import { useSettingsStore } from '../../../store/StoresContext';
import type { TilePose } from '../TileGroup/tileGroupLayout';
import TileGraphic from './TileGraphic';
import { getTileHeight, getTileRadius } from './tileSize';
import styles, { OUTLINE_WIDTH } from './TileView.style';

export type TileEmphasis = 'highlighted' | 'invalid' | 'uncertain' | 'dimmed';

interface TileViewProps {
  tile: Tile;
  /** The width of the upright tile, in dp. */
  width: number;
  emphasis?: TileEmphasis;
  pose?: TilePose;
}

function TileView({ tile, width, emphasis, pose = 'upright' }: TileViewProps): ReactElement {
  const language = useLanguage();
  const hasLabel = useSettingsStore(state => state.hasTileLabels);
  const height = getTileHeight(width);
  const isSideways = pose === 'sideways';
  const hasOutline = emphasis !== undefined && emphasis !== 'dimmed';
  const graphic = (
    <TileGraphic
      code={tile.code}
      red={tile.red}
      width={width}
      hasLabel={hasLabel}
      isFaceDown={pose === 'faceDown'}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={getTileName(tile, language)}
      style={[
        styles.tile,
        isSideways ? { width: height, height: width } : { width, height },
        emphasis === 'dimmed' && styles.dimmed,
        hasOutline && styles.outlined,
      ]}
    >
      {isSideways ? <View style={styles.sideways}>{graphic}</View> : graphic}
      {hasOutline && (
        <View
          style={[
            styles.outline,
            styles[emphasis],
            { borderRadius: getTileRadius(width) + OUTLINE_WIDTH },
          ]}
        />
      )}
    </View>
  );
}

export default memo(TileView);
