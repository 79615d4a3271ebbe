import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import WinTileSheet from '../../components/mahjong/WinTileSheet/WinTileSheet';
import Screen from '../../components/ui/Screen/Screen';
import { findDraftProblems, type Draft } from '../../editor/draft';
import { getActiveSlot } from '../../editor/editorState';
import { getGuidance } from '../../editor/guidance';
import { useDraftStore, useSettingsStore } from '../../store/StoresContext';
import DraftArea from './DraftArea';
import styles from './Editor.style';
import EditorHeader from './EditorHeader';
import EntryPanel from './EntryPanel/EntryPanel';
import GuidanceBar from './GuidanceBar/GuidanceBar';
import { useEditorLayout } from './useEditorLayout';

interface EditorViewProps {
  draft: Draft;
}

function EditorView({ draft }: EditorViewProps): ReactElement {
  const navigation = useNavigation();
  const { hasTwoPanes, paneWidth } = useEditorLayout();
  const rules = useSettingsStore(state => state.rules);
  const cursor = useDraftStore(state => state.cursor);
  const [isWinTileSheetVisible, setIsWinTileSheetVisible] = useState(false);
  const openWinTileSheet = (): void => setIsWinTileSheetVisible(true);
  const closeWinTileSheet = useCallback(() => setIsWinTileSheetVisible(false), []);

  const editorState = { draft, cursor };
  const problems = findDraftProblems(draft, rules);

  return (
    <Screen isFullWidth={hasTwoPanes}>
      <View style={[styles.panes, hasTwoPanes && styles.twoPanes]}>
        <View style={[styles.handPane, { maxWidth: paneWidth }]}>
          <EditorHeader />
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
        </View>
        <EntryPanel
          editorState={editorState}
          problems={problems}
          onNext={() => navigation.navigate('Questions')}
        />
      </View>
      <WinTileSheet isVisible={isWinTileSheetVisible} onClose={closeWinTileSheet} />
    </Screen>
  );
}

export default memo(EditorView);
