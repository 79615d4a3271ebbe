import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import { formatTile } from '../../../scoring/notation';
import { TILE_ROWS } from '../../../scoring/tileRows';
import { SUITS } from '../../../scoring/tiles';
import type { Tile } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import AppPressable from '../../ui/AppPressable/AppPressable';
import AppText from '../../ui/AppText/AppText';
import Icon from '../../ui/Icon/Icon';
import { HasWaitsContext, type PaletteKeyState } from './KeyFace';
import PaletteKey from './PaletteKey';
import styles, { KEY_PADDING } from './TilePalette.style';

const SUIT_ROWS = TILE_ROWS.slice(0, SUITS.length);
const HONOR_ROW = TILE_ROWS[SUITS.length];
const COLUMN_COUNT = SUIT_ROWS[0].length;
/** The narrowest tile whose key is still a full touch target high. */
const COMPACT_TILE_WIDTH = 29;

interface TilePaletteProps {
  width: number;
  /** Mutes the `available` keys, which can still be chosen. */
  hasWaits?: boolean;
  getKeyState(tile: Tile): PaletteKeyState;
  /** A stable function lets a tap skip the keys whose state did not change. */
  onPressTile(tile: Tile): void;
  /** Null disables the Remove key. */
  onRemove: (() => void) | null;
}

export default function TilePalette({
  width,
  hasWaits = false,
  getKeyState,
  onPressTile,
  onRemove,
}: TilePaletteProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCompactHeight } = useScreenLayout();
  const fittedWidth = Math.floor(width / COLUMN_COUNT - 2 * KEY_PADDING);
  const tileWidth = isCompactHeight ? Math.min(fittedWidth, COMPACT_TILE_WIDTH) : fittedWidth;
  const removeColor = onRemove ? colors.text : colors.slotBorder;

  function renderKey(tile: Tile): ReactElement {
    const state = getKeyState(tile);
    const name = getTileName(tile, language);
    return (
      <PaletteKey
        key={formatTile(tile)}
        tile={tile}
        tileWidth={tileWidth}
        state={state}
        label={state === 'wait' ? t('editor.palette.wait', { name }) : name}
        onPress={onPressTile}
      />
    );
  }

  return (
    <HasWaitsContext value={hasWaits}>
      <View role="group" aria-label={t('editor.palette.label')} style={[styles.palette, { width }]}>
        {SUIT_ROWS.map((tiles, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {tiles.map(renderKey)}
          </View>
        ))}
        <View style={styles.row}>
          {HONOR_ROW.map(renderKey)}
          <AppPressable disabled={!onRemove} style={styles.removeKey} onPress={() => onRemove?.()}>
            <View style={styles.removeFace}>
              <Icon icon={Delete} size={18} color={removeColor} />
              <AppText variant="captionStrong" color={removeColor}>
                {t('editor.palette.remove')}
              </AppText>
            </View>
          </AppPressable>
        </View>
      </View>
    </HasWaitsContext>
  );
}
