import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand';

import { dropImpossibleAnswers, setAnswers } from '../editor/answers';
import { createDraftFromInput, createDraftFromScan } from '../editor/createDraft';
import { EMPTY_DRAFT, type Answers, type Draft, type HandSource } from '../editor/draft';
import {
  AUTOMATIC_CURSOR,
  enterTile,
  hasUnplacedTile,
  pressSlot,
  type Cursor,
  type EditorState,
  type EntryMode,
} from '../editor/editorState';
import { isEmptyDraft, type Slot } from '../editor/slots';
import { clearSlot } from '../editor/tileEdits';
import type { RecognizedTile } from '../protocol/scan';
import type { RuleSettings, ScoringInput, Tile } from '../scoring/types';
import type { SettingsState } from './settingsStore';

const MAX_UNDO_COUNT = 100;

interface Snapshot {
  draft: Draft;
  /** Identifies one hand across its edits. */
  draftId: string;
  /** Whether the draft is unchanged since its score was shown. */
  isScored: boolean;
}

interface DraftData extends EditorState, Snapshot {
  undoStack: readonly Snapshot[];
}

export interface DraftState extends DraftData {
  startNewHand(): void;
  /** Keeps an unfinished hand, and starts a new one after a scored hand. */
  prepareManualEntry(): void;
  loadScan(tiles: readonly RecognizedTile[]): void;
  loadHand(input: ScoringInput, source: HandSource): void;
  enterTile(tile: Tile): void;
  pressSlot(slot: Slot): void;
  setEntryMode(mode: EntryMode): void;
  clearSlot(slot: Slot): void;
  /** Replaces the draft as one undoable edit. */
  applyEdit(editedDraft: Draft, cursor?: Cursor): void;
  undoEdit(): void;
  updateAnswers(changes: Partial<Answers>): void;
  markScored(): void;
}

export function hasUnfinishedHand({ draft, isScored }: DraftData): boolean {
  return !isScored && !isEmptyDraft(draft);
}

function createDraftData(draft: Draft, undoStack: readonly Snapshot[]): DraftData {
  return { draft, draftId: uuid.v4(), cursor: AUTOMATIC_CURSOR, undoStack, isScored: false };
}

function pushSnapshot({ undoStack, draft, draftId, isScored }: DraftData): Snapshot[] {
  return [...undoStack, { draft, draftId, isScored }].slice(-MAX_UNDO_COUNT);
}

/** Starts another hand. `undoEdit` restores the replaced one. */
function replaceHand(data: DraftData, draft: Draft): DraftData {
  return createDraftData(draft, isEmptyDraft(data.draft) ? data.undoStack : pushSnapshot(data));
}

/** Removes every snapshot of each hand whose last snapshot is scored. */
function removeScoredHands(undoStack: readonly Snapshot[]): Snapshot[] {
  const isScoredByDraftId = new Map(undoStack.map(({ draftId, isScored }) => [draftId, isScored]));
  return undoStack.filter(({ draftId }) => !isScoredByDraftId.get(draftId));
}

function popSnapshot({ undoStack, cursor }: DraftData, rules: RuleSettings): Partial<DraftData> {
  if (hasUnplacedTile(cursor) || undoStack.length === 0) {
    return { cursor: AUTOMATIC_CURSOR };
  }
  const { draft, draftId } = undoStack[undoStack.length - 1];
  return {
    draft: dropImpossibleAnswers(draft, rules),
    draftId,
    cursor: AUTOMATIC_CURSOR,
    undoStack: undoStack.slice(0, -1),
    isScored: false,
  };
}

/** Adds an undo step only if `draft` differs from the current one. */
function recordEdit(
  data: DraftData,
  { draft, cursor }: EditorState,
  rules: RuleSettings,
): Partial<DraftData> {
  if (draft === data.draft) {
    return { cursor };
  }
  return {
    draft: dropImpossibleAnswers(draft, rules),
    cursor,
    undoStack: pushSnapshot(data),
    isScored: false,
  };
}

/** Undo reverts only tile edits, so the snapshots of this hand receive the answers too. */
function recordAnswers(
  data: DraftData,
  changes: Partial<Answers>,
  rules: RuleSettings,
): Partial<DraftData> {
  return {
    draft: dropImpossibleAnswers(setAnswers(data.draft, changes), rules),
    cursor: AUTOMATIC_CURSOR,
    undoStack: data.undoStack.map(snapshot =>
      snapshot.draftId === data.draftId
        ? { ...snapshot, draft: setAnswers(snapshot.draft, changes) }
        : snapshot,
    ),
    isScored: false,
  };
}

export function createDraftStore(settingsStore: StoreApi<SettingsState>): StoreApi<DraftState> {
  const getRules = (): RuleSettings => settingsStore.getState().rules;

  const draftStore = createStore<DraftState>((set, get) => ({
    ...createDraftData(EMPTY_DRAFT, []),
    startNewHand: () => set(state => replaceHand(state, EMPTY_DRAFT)),
    prepareManualEntry() {
      if (get().isScored) {
        get().startNewHand();
      }
    },
    loadScan(tiles) {
      const data = replaceHand(get(), createDraftFromScan(tiles, getRules()));
      // Undoing a scan wastes quota, so only an unfinished hand stays restorable.
      set({ ...data, undoStack: removeScoredHands(data.undoStack) });
    },
    loadHand(input, source) {
      const draft = dropImpossibleAnswers(createDraftFromInput(input, source), getRules());
      set(state => ({ ...replaceHand(state, draft), isScored: true }));
    },
    enterTile(tile) {
      const nextState = enterTile(get(), tile, getRules());
      if (nextState) {
        get().applyEdit(nextState.draft, nextState.cursor);
      }
    },
    pressSlot(slot) {
      const { draft, cursor } = pressSlot(get(), slot, getRules());
      get().applyEdit(draft, cursor);
    },
    setEntryMode: mode =>
      set({ cursor: mode === 'tile' ? AUTOMATIC_CURSOR : { kind: 'call', callType: mode } }),
    clearSlot: slot => get().applyEdit(clearSlot(get().draft, slot)),
    applyEdit: (draft, cursor = AUTOMATIC_CURSOR) =>
      set(state => recordEdit(state, { draft, cursor }, getRules())),
    undoEdit: () => set(state => popSnapshot(state, getRules())),
    updateAnswers: changes => set(state => recordAnswers(state, changes, getRules())),
    markScored: () => set({ isScored: true, cursor: AUTOMATIC_CURSOR }),
  }));

  settingsStore.subscribe(({ rules }, previousSettings) => {
    if (rules !== previousSettings.rules) {
      draftStore.setState(({ draft }) => ({
        draft: dropImpossibleAnswers(draft, rules),
        cursor: AUTOMATIC_CURSOR,
      }));
    }
  });
  return draftStore;
}
