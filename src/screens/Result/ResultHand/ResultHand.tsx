import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import HandView from '../../../components/mahjong/HandView/HandView';
import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import type { TileEmphasis } from '../../../components/mahjong/TileView/TileView';
import AppText from '../../../components/ui/AppText/AppText';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import type { HandSet } from '../../../scoring/resultTypes';
import { listHandTiles } from '../../../scoring/tiles';
import type { Hand, Tile } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import styles from './ResultHand.style';

const NORTH_TILE: Tile = { code: 'N', red: false };
const NORTH_TILE_WIDTH = 20;
/** Keeps a hand that needs two rows from covering the steps below it. */
const MIN_TILES_PER_ROW = 14;

interface ResultHandProps {
  hand: Hand;
  sets: readonly HandSet[];
  /** The tiles to emphasize. Without it, the winning tile is outlined. */
  selection?: { tileIdx?: readonly number[]; includesNorths?: boolean };
  selectionEmphasis?: TileEmphasis;
}

export default function ResultHand({
  hand,
  sets,
  selection,
  selectionEmphasis = 'highlighted',
}: ResultHandProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { contentWidth } = useScreenLayout();
  const { tileIdx = [], includesNorths = false } = selection ?? {};
  const tiles = listHandTiles(hand);
  const norths = Array.from({ length: hand.northCount }, () => NORTH_TILE);
  const selectedTiles = [...tileIdx.map(index => tiles[index]), ...(includesNorths ? norths : [])];
  const unselectedEmphasis = selectedTiles.length > 0 ? 'dimmed' : undefined;

  function getEmphasis(tileIndex: number): TileEmphasis | undefined {
    if (!selection) {
      return tileIndex === tiles.length - 1 ? 'highlighted' : undefined;
    }
    return tileIdx.includes(tileIndex) ? selectionEmphasis : unselectedEmphasis;
  }

  function formatTileNames(namedTiles: Tile[]): string {
    return namedTiles.map(tile => getTileName(tile, language)).join(t('result.listSeparator'));
  }

  const description =
    selectedTiles.length > 0
      ? t('result.hand.highlighted', { tiles: formatTileNames(selectedTiles) })
      : t('result.hand.description', {
          tiles: formatTileNames(tiles.slice(0, -1)),
          winTile: getTileName(hand.winTile, language),
        });
  useVoiceOverAnnouncement(description);

  return (
    <View accessible role="img" aria-label={description} aria-live="polite">
      <View aria-hidden>
        <HandView
          hand={hand}
          sets={sets}
          width={contentWidth}
          maxTileWidth={Math.floor(contentWidth / MIN_TILES_PER_ROW)}
          getEmphasis={getEmphasis}
        />
        {norths.length > 0 && (
          <View style={styles.norths}>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('result.hand.norths')}
            </AppText>
            <TileGroup
              tiles={norths}
              tileWidth={NORTH_TILE_WIDTH}
              emphases={norths.map(() => (includesNorths ? selectionEmphasis : unselectedEmphasis))}
            />
          </View>
        )}
      </View>
    </View>
  );
}
