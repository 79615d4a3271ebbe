import type { Indicators, RuleSettings } from '../scoring/types';
import { getHandSize, HAND_SIZE, hasWaitingSize } from '../scoring/winShapes';
import { countDoraSlots, findDraftProblems, type Draft } from './draft';

export type IndicatorArea = keyof Indicators;
type SlotArea = 'concealed' | 'melds' | 'winTile' | IndicatorArea;

/** The position of one tile, or of one whole meld. The index after the last item is an empty slot. */
export interface Slot<Area extends SlotArea = SlotArea> {
  area: Area;
  index: number;
}

export const WIN_TILE_SLOT: Slot = { area: 'winTile', index: 0 };

const REMOVAL_ORDER: readonly SlotArea[] = [
  'uraIndicators',
  'doraIndicators',
  'winTile',
  'concealed',
  'melds',
];

function countItems(draft: Draft, area: SlotArea): number {
  return area === 'winTile' ? Number(draft.winTile !== null) : draft[area].length;
}

export function isSameSlot(first: Slot | null, second: Slot): boolean {
  return first?.area === second.area && first.index === second.index;
}

export function isSlotFilled(draft: Draft, { area, index }: Slot): boolean {
  return index < countItems(draft, area);
}

export function getAppendSlot({ concealed }: Draft): Slot {
  return { area: 'concealed', index: concealed.length };
}

export function findEmptyDoraSlot(draft: Draft): Slot<IndicatorArea> | null {
  const index = draft.doraIndicators.length;
  return index < countDoraSlots(draft) ? { area: 'doraIndicators', index } : null;
}

/** For a riichi hand: each dora indicator has an ura indicator, and the dora come first. */
export function findEmptyIndicatorSlot(draft: Draft): Slot<IndicatorArea> | null {
  const index = draft.uraIndicators.length;
  const hasEmptyUraSlot = index < draft.doraIndicators.length;
  return findEmptyDoraSlot(draft) ?? (hasEmptyUraSlot ? { area: 'uraIndicators', index } : null);
}

/** Input advances from the hand to the winning tile and, once the hand is valid, to the dora. */
export function findNextSlot(draft: Draft, rules: RuleSettings): Slot | null {
  if (!draft.winTile && hasWaitingSize(draft)) {
    return WIN_TILE_SLOT;
  }
  if (getHandSize(draft) < HAND_SIZE) {
    return getAppendSlot(draft);
  }
  return findDraftProblems(draft, rules).length === 0 ? findEmptyDoraSlot(draft) : null;
}

/** Returns the slot that Remove empties when nothing is selected. */
export function findLastSlot(draft: Draft): Slot | null {
  const areas: readonly SlotArea[] =
    getHandSize(draft) === HAND_SIZE ? REMOVAL_ORDER : ['concealed', 'melds', ...REMOVAL_ORDER];
  const area = areas.find(candidate => countItems(draft, candidate) > 0);
  return area ? { area, index: countItems(draft, area) - 1 } : null;
}

export function isEmptyDraft(draft: Draft): boolean {
  return findLastSlot(draft) === null;
}
