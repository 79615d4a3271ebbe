import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listUnmeldedTiles } from '../../../editor/draft';
import { removeDuplicates } from '../../../editor/lists';
import { makeWinTile } from '../../../editor/tileEdits';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import { formatTile } from '../../../scoring/notation';
import { compareTiles } from '../../../scoring/tiles';
import type { Tile } from '../../../scoring/types';
import { useDraftStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import AppPressable from '../../ui/AppPressable/AppPressable';
import AppText from '../../ui/AppText/AppText';
import Button from '../../ui/Button/Button';
import type { OverlayControlProps } from '../../ui/Overlay/Overlay';
import Sheet from '../../ui/Sheet/Sheet';
import TileView from '../TileView/TileView';
import styles from './WinTileSheet.style';

const TILE_WIDTH = 44;

function WinTileChoices({ onClose }: Pick<OverlayControlProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const draft = useDraftStore(state => state.draft);
  const applyEdit = useDraftStore(state => state.applyEdit);
  const tiles = removeDuplicates(listUnmeldedTiles(draft), formatTile).sort(compareTiles);
  const isWinTile = (tile: Tile): boolean =>
    draft.winTile !== null && compareTiles(tile, draft.winTile) === 0;

  function chooseTile(tile: Tile): void {
    if (!isWinTile(tile)) {
      applyEdit(makeWinTile(draft, draft.concealed.indexOf(tile)));
    }
    onClose();
  }

  return (
    <>
      <AppText role="heading" variant="title" isCentered>
        {t('editor.winTileSheet.title')}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t('editor.winTileSheet.message')}
      </AppText>
      <View role="radiogroup" aria-label={t('editor.hand.winTile')} style={styles.tiles}>
        {tiles.map(tile => (
          <AppPressable
            key={formatTile(tile)}
            role="radio"
            aria-label={getTileName(tile, language)}
            aria-checked={isWinTile(tile)}
            onPress={() => chooseTile(tile)}
          >
            <View aria-hidden>
              <TileView
                tile={tile}
                width={TILE_WIDTH}
                emphasis={isWinTile(tile) ? 'highlighted' : undefined}
              />
            </View>
          </AppPressable>
        ))}
      </View>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

/** Asks which of the tiles outside the melds won the hand. */
function WinTileSheet({ isVisible, onClose }: OverlayControlProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <WinTileChoices onClose={onClose} />
    </Sheet>
  );
}

export default memo(WinTileSheet);
