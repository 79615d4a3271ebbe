import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptySlot from '../../../components/mahjong/EmptySlot/EmptySlot';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import type { Draft } from '../../../editor/draft';
import { isSlotFilled, WIN_TILE_SLOT, type Slot } from '../../../editor/slots';
import type { TileWarning } from '../../../editor/tileWarnings';
import { getHandSize, HAND_SIZE } from '../../../scoring/winShapes';
import { useDraftStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import styles from './HandCard.style';
import HandTile from './HandTile';

const WIN_TILE_EXTRA_WIDTH = 6;

interface WinTileColumnProps {
  draft: Draft;
  /** The width of the other tiles of the hand. */
  tileWidth: number;
  warning: TileWarning;
  activeSlot: Slot | null;
  onChooseWinTile(): void;
}

export default function WinTileColumn({
  draft,
  tileWidth,
  warning,
  activeSlot,
  onChooseWinTile,
}: WinTileColumnProps): ReactElement {
  const { t } = useTranslation();
  const pressSlot = useDraftStore(state => state.pressSlot);
  const { winTile, answers, source } = draft;
  const isActive = activeSlot?.area === 'winTile';
  // A selected tile has the same outline, and two outlines would make the selection ambiguous.
  const isAnyTileSelected = activeSlot !== null && isSlotFilled(draft, activeSlot);
  const width = tileWidth + WIN_TILE_EXTRA_WIDTH;
  // A full hand already contains its winning tile, so the palette cannot supply it.
  const isHandFull = getHandSize(draft) >= HAND_SIZE;
  const scannedWinType = source === 'camera' && winTile ? answers.winType : null;

  return (
    <View style={styles.winColumn}>
      {winTile ? (
        <HandTile
          area="winTile"
          index={0}
          tile={winTile}
          width={width}
          warning={warning}
          isSelected={isActive}
          isOutlined={!isAnyTileSelected}
        />
      ) : (
        <AppPressable
          aria-label={t('editor.hand.addWinTile')}
          aria-selected={isActive}
          style={styles.emptyWinSlot}
          onPress={isHandFull ? onChooseWinTile : () => pressSlot(WIN_TILE_SLOT)}
        >
          <EmptySlot width={width} variant={isActive || isHandFull ? 'active' : 'inactive'} />
        </AppPressable>
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.winLabel}>
        {t(scannedWinType ? `editor.hand.winTypes.${scannedWinType}` : 'editor.hand.winTile')}
      </AppText>
    </View>
  );
}
