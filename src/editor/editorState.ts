import type { RuleSettings, Tile } from '../scoring/types';
import type { Draft } from './draft';
import {
  addCall,
  canSupplyTiles,
  extendToKan,
  KAN_TYPES,
  type CallType,
  type KanType,
} from './meldEdits';
import {
  findLastSlot,
  findNextSlot,
  getAppendSlot,
  isSameSlot,
  isSlotFilled,
  type Slot,
} from './slots';
import { putTile } from './tileEdits';

export type EntryMode = 'tile' | CallType;

/** Determines what the next tap on the palette or on a slot does. */
export type Cursor =
  /** The tap fills the next empty slot. `addedMeldIndex` is set if the last edit added a meld. */
  | { kind: 'automatic'; addedMeldIndex?: number }
  | { kind: 'selection'; slot: Slot }
  | { kind: 'call'; callType: CallType }
  /** `tile` was tapped while no slot was active. It goes to the slot that is tapped next. */
  | { kind: 'pendingTile'; tile: Tile }
  /** `tile` is a fourth copy. It goes to `slot` unless the user answers that it makes a kan. */
  | { kind: 'kanQuestion'; tile: Tile; slot: Slot };

export const AUTOMATIC_CURSOR: Cursor = { kind: 'automatic' };

export interface EditorState {
  draft: Draft;
  cursor: Cursor;
}

/** Whether `cursor` holds a tapped tile that is not in the draft yet. */
export function hasUnplacedTile(cursor: Cursor): boolean {
  return cursor.kind === 'kanQuestion' || cursor.kind === 'pendingTile';
}

export function getActiveSlot({ draft, cursor }: EditorState, rules: RuleSettings): Slot | null {
  if (cursor.kind === 'selection') {
    return cursor.slot;
  }
  return cursor.kind === 'automatic' ? findNextSlot(draft, rules) : null;
}

/** Returns the slot that Remove empties: the selection, or else the latest entry. */
export function getRemovableSlot({ draft, cursor }: EditorState): Slot | null {
  if (cursor.kind === 'selection') {
    return isSlotFilled(draft, cursor.slot) ? cursor.slot : null;
  }
  if (cursor.kind === 'automatic' && cursor.addedMeldIndex !== undefined) {
    return { area: 'melds', index: cursor.addedMeldIndex };
  }
  return hasUnplacedTile(cursor) ? null : findLastSlot(draft);
}

function canPutTile(draft: Draft, slot: Slot, tile: Tile, rules: RuleSettings): boolean {
  const editedDraft = putTile(draft, slot, tile, rules);
  const addedTiles = slot.area === 'melds' ? editedDraft.melds[slot.index].tiles : [tile];
  return editedDraft !== draft && canSupplyTiles(editedDraft, addedTiles, rules);
}

export function listKanTypes(draft: Draft, fourthTile: Tile): KanType[] {
  return KAN_TYPES.filter(type => extendToKan(draft, type, fourthTile) !== null);
}

function enterCall(
  draft: Draft,
  callType: CallType,
  tile: Tile,
  rules: RuleSettings,
): EditorState | null {
  const editedDraft = addCall(draft, callType, tile, rules);
  if (!editedDraft) {
    return null;
  }
  const addedMeldIndex = editedDraft.melds.findIndex(meld => !draft.melds.includes(meld));
  return { draft: editedDraft, cursor: { kind: 'automatic', addedMeldIndex } };
}

/** Returns a predicate that is true for the tiles that `enterTile` accepts. */
export function createAvailabilityCheck(
  state: EditorState,
  rules: RuleSettings,
): (tile: Tile) => boolean {
  const { draft, cursor } = state;
  if (cursor.kind === 'call') {
    return tile => addCall(draft, cursor.callType, tile, rules) !== null;
  }
  const slot = getActiveSlot(state, rules) ?? getAppendSlot(draft);
  return tile => cursor.kind !== 'kanQuestion' && canPutTile(draft, slot, tile, rules);
}

/** Applies a palette tap. Returns null if `tile` is unavailable. */
export function enterTile(state: EditorState, tile: Tile, rules: RuleSettings): EditorState | null {
  const { draft, cursor } = state;
  if (cursor.kind === 'call') {
    return enterCall(draft, cursor.callType, tile, rules);
  }
  if (!createAvailabilityCheck(state, rules)(tile)) {
    return null;
  }
  const slot = getActiveSlot(state, rules);
  if (!slot) {
    return { draft, cursor: { kind: 'pendingTile', tile } };
  }
  const isAppending =
    cursor.kind === 'automatic' || (slot.area === 'concealed' && !isSlotFilled(draft, slot));
  if (isAppending && listKanTypes(draft, tile).length > 0) {
    return { draft, cursor: { kind: 'kanQuestion', tile, slot } };
  }
  return { draft: putTile(draft, slot, tile, rules), cursor: AUTOMATIC_CURSOR };
}

/** Applies a tap on `slot`: it receives the pending tile, or else its selection toggles. */
export function pressSlot(
  { draft, cursor }: EditorState,
  slot: Slot,
  rules: RuleSettings,
): EditorState {
  if (cursor.kind === 'selection' && isSameSlot(cursor.slot, slot)) {
    return { draft, cursor: AUTOMATIC_CURSOR };
  }
  const selectedState: EditorState = { draft, cursor: { kind: 'selection', slot } };
  if (cursor.kind === 'pendingTile') {
    return enterTile(selectedState, cursor.tile, rules) ?? selectedState;
  }
  return selectedState;
}

/** A null `kanType` means that the fourth copy is not part of a kan. */
export function answerKanQuestion(
  { draft, cursor }: EditorState,
  kanType: KanType | null,
  rules: RuleSettings,
): Draft {
  if (cursor.kind !== 'kanQuestion') {
    return draft;
  }
  const kanDraft = kanType && extendToKan(draft, kanType, cursor.tile);
  return kanDraft ?? putTile(draft, cursor.slot, cursor.tile, rules);
}
