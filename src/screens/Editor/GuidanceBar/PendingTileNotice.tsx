import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileView from '../../../components/mahjong/TileView/TileView';
import Button from '../../../components/ui/Button/Button';
import type { Tile } from '../../../scoring/types';
import { useDraftStore } from '../../../store/StoresContext';
import { NOTICE_TILE_WIDTH } from './GuidanceBar.style';
import Notice from './Notice';

interface PendingTileNoticeProps {
  tile: Tile;
}

export default function PendingTileNotice({ tile }: PendingTileNoticeProps): ReactElement {
  const { t } = useTranslation();
  const setEntryMode = useDraftStore(state => state.setEntryMode);

  return (
    <Notice
      tone="accent"
      title={t('editor.pendingTile.title')}
      message={t('editor.pendingTile.message')}
      accessory={
        <>
          <TileView tile={tile} width={NOTICE_TILE_WIDTH} />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isCompact
            onPress={() => setEntryMode('tile')}
          />
        </>
      }
    />
  );
}
