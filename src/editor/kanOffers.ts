import { countTiles } from '../scoring/tiles';
import type { RuleSettings, Tile } from '../scoring/types';
import { findPartitions, getHandSize, HAND_SIZE } from '../scoring/winShapes';
import { listUnmeldedTiles, type Draft } from './draft';
import { listSubsets, removeDuplicates } from './lists';
import { canSupplyTiles, isFive, MAX_MELD_COUNT, type KanType } from './meldEdits';

/** Each offer is the concealed copies of one tile. */
interface KanOffers {
  quads: Tile[][];
  /** A closed kan has two tiles face down, so a scan reads it as a pair. */
  pairs: Tile[][];
}

/** `copies` is all four tiles of a kan, or the two visible tiles of a closed kan. */
export function completeKanTiles(copies: Tile[], rules: RuleSettings): Tile[] {
  const { code } = copies[0];
  const isRedFiveHidden = rules.redDora && isFive(copies[0]) && !copies.some(tile => tile.red);
  return copies.length === 2
    ? [{ code, red: isRedFiveHidden }, ...copies, { code, red: false }]
    : copies;
}

export function acceptKanOffer(
  draft: Draft,
  copies: Tile[],
  type: KanType,
  rules: RuleSettings,
): Draft {
  return {
    ...draft,
    concealed: draft.concealed.filter(tile => tile.code !== copies[0].code),
    melds: [...draft.melds, { type, tiles: completeKanTiles(copies, rules) }],
  };
}

function completesHand(draft: Draft, groups: Tile[][], rules: RuleSettings): boolean {
  const editedDraft = groups.reduce(
    (current, copies) => acceptKanOffer(current, copies, 'kan_closed', rules),
    draft,
  );
  return (
    getHandSize(editedDraft) === HAND_SIZE &&
    findPartitions(countTiles(listUnmeldedTiles(editedDraft))).length > 0 &&
    canSupplyTiles(editedDraft, groups.flat(), rules)
  );
}

function findCompletingGroups(draft: Draft, groups: Tile[][], rules: RuleSettings): Tile[][] {
  // Each kan changes the size by one, so this also bounds the number of subsets.
  if (Math.abs(getHandSize(draft) - HAND_SIZE) > MAX_MELD_COUNT) {
    return [];
  }
  const completingGroups = listSubsets(groups, MAX_MELD_COUNT - draft.melds.length)
    .filter(subset => subset.length > 0 && completesHand(draft, subset, rules))
    .flat();
  return groups.filter(copies => completingGroups.includes(copies));
}

/**
 * Returns the tiles of an incomplete hand that complete it as kans. If none do and the hand has too
 * many tiles, it returns every four of a kind, because another tile may be misread as well.
 */
export function findKanOffers(draft: Draft, rules: RuleSettings): KanOffers {
  const groups = removeDuplicates(draft.concealed, tile => tile.code).map(({ code }) =>
    draft.concealed.filter(tile => tile.code === code),
  );
  const quads = groups.filter(copies => copies.length === 4);
  const pairs = draft.source === 'camera' ? groups.filter(copies => copies.length === 2) : [];
  const completingGroups = findCompletingGroups(draft, [...quads, ...pairs], rules);
  if (completingGroups.length > 0) {
    const isCompleting = (copies: Tile[]): boolean => completingGroups.includes(copies);
    return { quads: quads.filter(isCompleting), pairs: pairs.filter(isCompleting) };
  }
  const canShrink = getHandSize(draft) > HAND_SIZE && draft.melds.length < MAX_MELD_COUNT;
  return { quads: canShrink ? quads : [], pairs: [] };
}
