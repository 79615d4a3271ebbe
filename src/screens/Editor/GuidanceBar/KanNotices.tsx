import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileChoice from '../../../components/mahjong/TileChoice/TileChoice';
import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import { answerKanQuestion, listKanTypes } from '../../../editor/editorState';
import { acceptKanOffer, completeKanTiles } from '../../../editor/kanOffers';
import { KAN_TYPES, type KanType } from '../../../editor/meldEdits';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import { listHandTiles } from '../../../scoring/tiles';
import type { Tile } from '../../../scoring/types';
import { useDraftStore } from '../../../store/StoresContext';
import styles, { NOTICE_TILE_WIDTH } from './GuidanceBar.style';
import Notice from './Notice';
import NoticeButton from './NoticeButton';

interface KanNoticeProps {
  copies: readonly Tile[];
  kanTypes: readonly KanType[];
  onAccept(kanType: KanType): void;
  onDecline?(): void;
}

function KanNotice({ copies, kanTypes, onAccept, onDecline }: KanNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="accent"
      title={t('editor.kan.title')}
      accessory={<TileGroup tiles={copies} tileWidth={NOTICE_TILE_WIDTH} />}
    >
      {kanTypes.map(kanType => (
        <NoticeButton
          key={kanType}
          label={t(`editor.kan.${kanType}`)}
          onPress={() => onAccept(kanType)}
        />
      ))}
      {onDecline && (
        <NoticeButton label={t('editor.kan.decline')} variant="secondary" onPress={onDecline} />
      )}
    </Notice>
  );
}

/** Follows a palette tap on the fourth copy of `tile`. */
export function KanQuestion({ tile }: { tile: Tile }): ReactElement {
  const { draft, rules, applyEdit } = useDraftEditing();
  const cursor = useDraftStore(state => state.cursor);
  const applyAnswer = (kanType: KanType | null): void =>
    applyEdit(answerKanQuestion({ draft, cursor }, kanType, rules));

  return (
    <KanNotice
      copies={[...listHandTiles(draft).filter(({ code }) => code === tile.code), tile]}
      kanTypes={listKanTypes(draft, tile)}
      onAccept={applyAnswer}
      onDecline={() => applyAnswer(null)}
    />
  );
}

export function QuadOffer({ copies }: { copies: Tile[] }): ReactElement {
  const { draft, rules, applyEdit } = useDraftEditing();

  return (
    <KanNotice
      copies={copies}
      kanTypes={KAN_TYPES}
      onAccept={kanType => applyEdit(acceptKanOffer(draft, copies, kanType, rules))}
    />
  );
}

export function PairOffer({ pairs }: { pairs: Tile[][] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { draft, rules, applyEdit } = useDraftEditing();

  return (
    <Notice
      tone="accent"
      title={t('editor.closedKan.title')}
      message={t('editor.closedKan.message')}
    >
      {pairs.map(copies => (
        <TileChoice
          key={copies[0].code}
          label={t('editor.closedKan.accept', { name: getTileName(copies[0], language) })}
          style={styles.action}
          onPress={() => applyEdit(acceptKanOffer(draft, copies, 'kan_closed', rules))}
        >
          <TileGroup
            tiles={completeKanTiles(copies, rules)}
            tileWidth={NOTICE_TILE_WIDTH}
            meldType="kan_closed"
          />
        </TileChoice>
      ))}
    </Notice>
  );
}
