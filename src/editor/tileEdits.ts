import type { RuleSettings, Tile } from '../scoring/types';
import { listUnmeldedTiles, type Draft } from './draft';
import { removeItem, setItem } from './lists';
import { createMeld } from './meldEdits';
import type { Slot } from './slots';

/** Fills or replaces `slot`. A meld is rebuilt from `tile`, or kept if `tile` cannot start it. */
export function putTile(
  draft: Draft,
  { area, index }: Slot,
  tile: Tile,
  rules: RuleSettings,
): Draft {
  if (area === 'winTile') {
    return { ...draft, winTile: tile };
  }
  if (area === 'melds') {
    const meld = createMeld(draft.melds[index].type, tile, rules);
    return meld ? { ...draft, melds: setItem(draft.melds, index, meld) } : draft;
  }
  return { ...draft, [area]: setItem(draft[area], index, tile) };
}

export function clearSlot(draft: Draft, { area, index }: Slot): Draft {
  switch (area) {
    case 'winTile':
      return { ...draft, winTile: null };
    case 'melds':
      return { ...draft, melds: removeItem(draft.melds, index) };
    case 'doraIndicators':
      return {
        ...draft,
        doraIndicators: removeItem(draft.doraIndicators, index),
        uraIndicators: removeItem(draft.uraIndicators, index),
      };
    default:
      return { ...draft, [area]: removeItem(draft[area], index) };
  }
}

/** The previous winning tile returns to the end of the hand, where it was entered. */
export function makeWinTile(draft: Draft, concealedIndex: number): Draft {
  return {
    ...draft,
    concealed: removeItem(listUnmeldedTiles(draft), concealedIndex),
    winTile: draft.concealed[concealedIndex],
  };
}
