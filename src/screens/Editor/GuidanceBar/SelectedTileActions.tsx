import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileChoice from '../../../components/mahjong/TileChoice/TileChoice';
import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import AppText from '../../../components/ui/AppText/AppText';
import { listMarkableMelds, type MeldOption } from '../../../editor/meldEdits';
import { makeWinTile } from '../../../editor/tileEdits';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useLanguage } from '../../../localization/LanguageContext';
import { getMeldName } from '../../../localization/meldNames';
import { isKan } from '../../../scoring/melds';
import { useDraftStore } from '../../../store/StoresContext';
import styles, { NOTICE_TILE_WIDTH } from './GuidanceBar.style';
import Notice from './Notice';
import NoticeButton from './NoticeButton';

function MeldOptionList({ options }: { options: readonly MeldOption[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const applyEdit = useDraftStore(state => state.applyEdit);

  return (
    <Notice tone="neutral" message={t('editor.tile.chooseSet')}>
      {options.map(({ meld, editedDraft }, index) => (
        <TileChoice
          key={index}
          label={getMeldName(meld, language)}
          style={styles.action}
          onPress={() => applyEdit(editedDraft)}
        >
          <TileGroup tiles={meld.tiles} tileWidth={NOTICE_TILE_WIDTH} meldType={meld.type} />
          {isKan(meld) && (
            <AppText variant="captionStrong">
              {t(meld.type === 'kan_closed' ? 'editor.tile.closed' : 'editor.tile.open')}
            </AppText>
          )}
        </TileChoice>
      ))}
    </Notice>
  );
}

interface SelectedTileActionsProps {
  concealedIndex: number;
}

export default function SelectedTileActions({
  concealedIndex,
}: SelectedTileActionsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, rules, applyEdit } = useDraftEditing();
  const [isChoosingSet, setIsChoosingSet] = useState(false);
  const { code } = draft.concealed[concealedIndex];
  const options = listMarkableMelds(draft, rules).filter(({ meld }) =>
    meld.tiles.some(tile => tile.code === code),
  );

  if (isChoosingSet) {
    return <MeldOptionList options={options} />;
  }
  return (
    <Notice tone="neutral" message={t('editor.hints.replace')}>
      <NoticeButton
        label={t('editor.tile.makeWinTile')}
        onPress={() => applyEdit(makeWinTile(draft, concealedIndex))}
      />
      {options.length === 1 && (
        <NoticeButton
          label={t(options[0].meld.type === 'chi' ? 'editor.tile.markChi' : 'editor.tile.markPon')}
          onPress={() => applyEdit(options[0].editedDraft)}
        />
      )}
      {options.length > 1 && (
        <NoticeButton label={t('editor.tile.markSet')} onPress={() => setIsChoosingSet(true)} />
      )}
    </Notice>
  );
}
