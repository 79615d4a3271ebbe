import Camera from 'lucide-react-native/icons/camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import WinTileSheet from '../../components/mahjong/WinTileSheet/WinTileSheet';
import IconButton from '../../components/ui/IconButton/IconButton';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import { findDraftProblems } from '../../editor/draft';
import { getActiveSlot } from '../../editor/editorState';
import { getGuidance } from '../../editor/guidance';
import type { RouteProps } from '../../navigation/routes';
import { useDraftStore, useSettingsStore } from '../../store/StoresContext';
import ClearButton from './ClearButton';
import DraftArea from './DraftArea';
import EntryPanel from './EntryPanel/EntryPanel';
import GuidanceBar from './GuidanceBar/GuidanceBar';

/** Pick tiles, and Tile Review when the draft comes from a scan. */
export default function Editor({ navigation }: RouteProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const rules = useSettingsStore(state => state.rules);
  const draft = useDraftStore(state => state.draft);
  const cursor = useDraftStore(state => state.cursor);
  const hasEdits = useDraftStore(state => state.undoStack.length > 0);
  const undoEdit = useDraftStore(state => state.undoEdit);
  const [isWinTileSheetVisible, setIsWinTileSheetVisible] = useState(false);
  const openWinTileSheet = (): void => setIsWinTileSheetVisible(true);

  const editorState = { draft, cursor };
  const problems = findDraftProblems(draft, rules);
  const isScanned = draft.source === 'camera';

  return (
    <Screen>
      <ScreenHeader
        title={t(isScanned ? 'editor.reviewTitle' : 'common.pickTiles')}
        actions={
          <>
            <IconButton
              icon={Undo2}
              label={t('editor.undo')}
              disabled={!hasEdits && cursor.kind !== 'kanQuestion'}
              onPress={undoEdit}
            />
            {isScanned ? (
              <IconButton
                icon={Camera}
                label={t('editor.retake')}
                onPress={() => navigation.replace('Camera')}
              />
            ) : (
              <ClearButton />
            )}
          </>
        }
      />
      <DraftArea
        draft={draft}
        activeSlot={getActiveSlot(editorState, rules)}
        problems={problems}
        onChooseWinTile={openWinTileSheet}
      />
      <GuidanceBar
        guidance={getGuidance(editorState, problems, rules)}
        onChooseWinTile={openWinTileSheet}
      />
      <EntryPanel
        editorState={editorState}
        problems={problems}
        onNext={() => navigation.navigate('Questions')}
      />
      <WinTileSheet
        isVisible={isWinTileSheetVisible}
        onClose={() => setIsWinTileSheetVisible(false)}
      />
    </Screen>
  );
}
