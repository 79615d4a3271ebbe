import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaletteKeyState } from '../../../components/mahjong/TilePalette/KeyFace';
import TilePalette from '../../../components/mahjong/TilePalette/TilePalette';
import {
  createAvailabilityCheck,
  getRemovableSlot,
  type EditorState,
} from '../../../editor/editorState';
import { findActiveWaits } from '../../../editor/guidance';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { Tile } from '../../../scoring/types';
import type { HandProblem } from '../../../scoring/validation/problemTypes';
import { useDraftStore, useSettingsStore } from '../../../store/StoresContext';
import ClearButton from '../ClearButton';
import { useEditorLayout } from '../useEditorLayout';
import styles, { PANEL_PADDING } from './EntryPanel.style';
import ModeTabs from './ModeTabs';
import NextButton from './NextButton';

interface EntryPanelProps {
  editorState: EditorState;
  problems: readonly HandProblem[];
  onNext(): void;
}

/** Has a constant height at the bottom of the screen, so that no key moves between taps. */
export default function EntryPanel({
  editorState,
  problems,
  onNext,
}: EntryPanelProps): ReactElement {
  const { isCompactHeight } = useScreenLayout();
  const { paneWidth } = useEditorLayout();
  const rules = useSettingsStore(state => state.rules);
  const enterTile = useDraftStore(state => state.enterTile);
  const clearSlot = useDraftStore(state => state.clearSlot);
  const removableSlot = getRemovableSlot(editorState);
  const isAvailable = createAvailabilityCheck(editorState, rules);
  const waits = findActiveWaits(editorState, rules);

  function getKeyState(tile: Tile): PaletteKeyState {
    if (!isAvailable(tile)) {
      return 'disabled';
    }
    return waits.includes(tile.code) ? 'wait' : 'available';
  }

  return (
    <View style={[styles.panel, isCompactHeight && styles.compactPanel, { width: paneWidth }]}>
      <ModeTabs />
      <TilePalette
        width={paneWidth - 2 * PANEL_PADDING}
        hasWaits={waits.length > 0}
        getKeyState={getKeyState}
        onPressTile={enterTile}
        onRemove={removableSlot && (() => clearSlot(removableSlot))}
      />
      <View style={styles.footer}>
        {/* After a scan, Retake takes the position of Clear in the header. */}
        {editorState.draft.source === 'camera' && <ClearButton />}
        <NextButton editorState={editorState} problems={problems} onPress={onNext} />
      </View>
    </View>
  );
}
