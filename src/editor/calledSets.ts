import { isCalledMeld, isKan } from '../scoring/melds';
import { TILE_INFO } from '../scoring/tiles';
import type { Meld, RuleSettings } from '../scoring/types';
import type { Draft } from './draft';
import { listMarkableMelds, toggleKanType, unmarkMeld, type MeldOption } from './meldEdits';

interface CallToggle extends MeldOption {
  isCalled: boolean;
}

function compareMelds(first: Meld, second: Meld): number {
  const compareOrdinalsAt = (index: number): number =>
    TILE_INFO[first.tiles[index].code].ordinal - TILE_INFO[second.tiles[index].code].ordinal;
  return compareOrdinalsAt(0) || compareOrdinalsAt(1);
}

/** Returns each set that is or could be called, in tile order so that a toggle does not move it. */
export function listCallToggles(draft: Draft, rules: RuleSettings): CallToggle[] {
  const meldToggles = draft.melds.map((meld, meldIndex) => ({
    meld,
    isCalled: isCalledMeld(meld),
    editedDraft: isKan(meld) ? toggleKanType(draft, meldIndex) : unmarkMeld(draft, meldIndex),
  }));
  const concealedToggles = listMarkableMelds(draft, rules).map(option => ({
    ...option,
    isCalled: false,
  }));
  return [...meldToggles, ...concealedToggles].sort((first, second) =>
    compareMelds(first.meld, second.meld),
  );
}
