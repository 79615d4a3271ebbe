import { listHandTiles } from '../scoring/tiles';
import type { RuleSettings, Tile, TileCode } from '../scoring/types';
import type { HandProblem } from '../scoring/validation/problemTypes';
import { findWaits } from '../scoring/waits';
import { getHandSize, hasWaitingSize } from '../scoring/winShapes';
import { suggestCorrections, type Correction } from './corrections';
import { isUncertainTile, type Draft } from './draft';
import { getActiveSlot, type EditorState } from './editorState';
import { findKanOffers } from './kanOffers';
import { canToggleRedFive, type CallType } from './meldEdits';
import { isSlotFilled, type Slot } from './slots';

export type HintId =
  | CallType
  | 'start'
  | 'hand'
  | 'winTile'
  | 'waits'
  | 'noWaits'
  | 'dora'
  | 'kanDora'
  | 'ura'
  | 'replace'
  | 'uncertain'
  | 'ready';

/** The one message, with its actions, that the editor shows above the palette. */
export type Guidance =
  | { kind: 'hint'; id: HintId }
  | { kind: 'kanQuestion' | 'pendingTile'; tile: Tile }
  | { kind: 'selectedTile' | 'selectedMeld' | 'redFiveQuestion'; index: number }
  | { kind: 'quadOffer'; copies: Tile[] }
  | { kind: 'pairOffer'; pairs: Tile[][] }
  | { kind: 'corrections'; corrections: Correction[] }
  | { kind: 'problem'; problem: HandProblem };

/** Returns the tiles to highlight in the palette: the waits, while the winning tile is entered. */
export function findActiveWaits(state: EditorState, rules: RuleSettings): TileCode[] {
  return getActiveSlot(state, rules)?.area === 'winTile' ? findWaits(state.draft, rules) : [];
}

function getEmptySlotHint(draft: Draft, { area, index }: Slot, rules: RuleSettings): HintId {
  switch (area) {
    case 'winTile':
      if (!hasWaitingSize(draft)) {
        return 'winTile';
      }
      return findWaits(draft, rules).length > 0 ? 'waits' : 'noWaits';
    case 'doraIndicators':
      return index === 0 ? 'dora' : 'kanDora';
    case 'uraIndicators':
      return 'ura';
    default:
      return getHandSize(draft) === 0 ? 'start' : 'hand';
  }
}

function getSelectionGuidance(draft: Draft, slot: Slot, rules: RuleSettings): Guidance {
  if (!isSlotFilled(draft, slot)) {
    return { kind: 'hint', id: getEmptySlotHint(draft, slot, rules) };
  }
  switch (slot.area) {
    case 'concealed':
      return { kind: 'selectedTile', index: slot.index };
    case 'melds':
      return { kind: 'selectedMeld', index: slot.index };
    default:
      return { kind: 'hint', id: 'replace' };
  }
}

function getCursorGuidance({ draft, cursor }: EditorState, rules: RuleSettings): Guidance | null {
  switch (cursor.kind) {
    case 'kanQuestion':
    case 'pendingTile':
      return { kind: cursor.kind, tile: cursor.tile };
    case 'call':
      return { kind: 'hint', id: cursor.callType };
    case 'selection':
      return getSelectionGuidance(draft, cursor.slot, rules);
    case 'automatic': {
      const index = cursor.addedMeldIndex;
      const hasFive = index !== undefined && canToggleRedFive(draft, index, rules);
      return hasFive ? { kind: 'redFiveQuestion', index } : null;
    }
  }
}

function findKanGuidance(draft: Draft, rules: RuleSettings): Guidance | null {
  const { quads, pairs } = findKanOffers(draft, rules);
  if (quads.length > 0) {
    return { kind: 'quadOffer', copies: quads[0] };
  }
  return pairs.length > 0 ? { kind: 'pairOffer', pairs } : null;
}

/** Whether a rule setting, rather than the game itself, excludes the tiles of `problem`. */
export function isRuleProblem({ id }: HandProblem): boolean {
  return ['tooManyPlainFives', 'redFiveDisabled', 'tileNotInPlay', 'chiWithThreePlayers'].includes(
    id,
  );
}

/** In order of likelihood: an uncertain tile, a rule setting, a kan, any other misread tile. */
function findEditSuggestion(
  draft: Draft,
  problem: HandProblem,
  rules: RuleSettings,
): Guidance | null {
  const corrections = draft.source === 'camera' ? suggestCorrections(draft, rules) : [];
  if (corrections.some(({ scannedTile }) => isUncertainTile(scannedTile))) {
    return { kind: 'corrections', corrections };
  }
  if (isRuleProblem(problem)) {
    return null;
  }
  return (
    findKanGuidance(draft, rules) ??
    (corrections.length > 0 ? { kind: 'corrections', corrections } : null)
  );
}

function getProblemGuidance(
  draft: Draft,
  problem: HandProblem,
  rules: RuleSettings,
): Guidance | null {
  // Missing tiles are the normal state of a hand that is being picked.
  if (problem.id === 'missingTiles' && draft.source === 'manual') {
    return null;
  }
  const suggestion =
    problem.id === 'missingWinTile' ? null : findEditSuggestion(draft, problem, rules);
  const lacksOnlyWinTile = problem.id === 'missingTiles' && hasWaitingSize(draft);
  return suggestion ?? (lacksOnlyWinTile ? null : { kind: 'problem', problem });
}

/** Returns the corrections that the editor suggests while no slot is selected. */
export function listSuggestedCorrections(
  draft: Draft,
  problems: readonly HandProblem[],
  rules: RuleSettings,
): Correction[] {
  const guidance = problems.length > 0 ? getProblemGuidance(draft, problems[0], rules) : null;
  return guidance?.kind === 'corrections' ? guidance.corrections : [];
}

function getProgressHint(state: EditorState, isComplete: boolean, rules: RuleSettings): HintId {
  if (isComplete && listHandTiles(state.draft).some(isUncertainTile)) {
    return 'uncertain';
  }
  const slot = getActiveSlot(state, rules);
  return slot ? getEmptySlotHint(state.draft, slot, rules) : 'ready';
}

/** `problems` is the result of `findDraftProblems` for `state.draft`. */
export function getGuidance(
  state: EditorState,
  problems: readonly HandProblem[],
  rules: RuleSettings,
): Guidance {
  const isComplete = problems.length === 0;
  const guidance =
    getCursorGuidance(state, rules) ??
    (isComplete ? null : getProblemGuidance(state.draft, problems[0], rules));
  return guidance ?? { kind: 'hint', id: getProgressHint(state, isComplete, rules) };
}
