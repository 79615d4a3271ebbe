import { isKan, isWellFormedMeld } from '../scoring/melds';
import { compareTiles, TILE_CODES, TILE_INFO } from '../scoring/tiles';
import type { Meld, MeldType, RuleSettings, Tile, TileCode } from '../scoring/types';
import { getHandSize, HAND_SIZE, hasWinningShape } from '../scoring/winShapes';
import { findSupplyProblems, listUnmeldedTiles, type Draft } from './draft';
import { removeDuplicates, removeItem, setItem } from './lists';

export const MAX_MELD_COUNT = 4;

export const KAN_TYPES = ['kan_open', 'kan_closed'] as const;
export type KanType = (typeof KAN_TYPES)[number];

/** `kan_open` also stands for `kan_added`, which scores the same. */
const CALL_TYPES = ['chi', 'pon', ...KAN_TYPES] as const;
export type CallType = (typeof CALL_TYPES)[number];

export function isFive({ code }: Tile): boolean {
  return TILE_INFO[code].rank === 5;
}

export function listCallTypes({ players }: RuleSettings): CallType[] {
  return CALL_TYPES.filter(type => type !== 'chi' || players === 4);
}

/** Returns the meld whose lowest tile is `tile`, or null if no sequence starts at `tile`. */
export function createMeld(type: MeldType, tile: Tile, rules: RuleSettings): Meld | null {
  const { ordinal } = TILE_INFO[tile.code];
  const codes =
    type === 'chi'
      ? TILE_CODES.slice(ordinal, ordinal + 3)
      : new Array<TileCode>(isKan({ type }) ? 4 : 3).fill(tile.code);
  const hasRedFive = tile.red || (rules.redDora && isKan({ type }) && isFive(tile));
  const meld = {
    type,
    tiles: codes.map((code, index) => ({ code, red: hasRedFive && index === 0 })),
  };
  return isWellFormedMeld(meld) ? meld : null;
}

/** Whether the tile set has every copy that `draft` uses of the kinds in `tiles`. */
export function canSupplyTiles(draft: Draft, tiles: readonly Tile[], rules: RuleSettings): boolean {
  return !findSupplyProblems(draft, rules).some(
    problem =>
      // A fourth plain five is accepted, so that the editor can point to the red dora setting.
      problem.id !== 'tooManyPlainFives' &&
      'code' in problem &&
      tiles.some(tile => tile.code === problem.code),
  );
}

/** Moves concealed tiles with the codes of `meld` into a new meld. Null if one is missing. */
function markMeld(draft: Draft, { type, tiles }: Meld): Draft | null {
  const concealed = [...draft.concealed];
  const movedTiles = tiles.flatMap(({ code }) => {
    // Players put called sets at the right end of the hand.
    const index = concealed.map(tile => tile.code).lastIndexOf(code);
    return index === -1 ? [] : concealed.splice(index, 1);
  });
  if (movedTiles.length < tiles.length || draft.melds.length === MAX_MELD_COUNT) {
    return null;
  }
  return { ...draft, concealed, melds: [...draft.melds, { type, tiles: movedTiles }] };
}

export function unmarkMeld(draft: Draft, meldIndex: number): Draft {
  return {
    ...draft,
    concealed: [...draft.concealed, ...draft.melds[meldIndex].tiles],
    melds: removeItem(draft.melds, meldIndex),
  };
}

/** Makes a kan of `fourthTile` and a pon or three unmelded copies. Null if the hand has neither. */
export function extendToKan(draft: Draft, type: KanType, fourthTile: Tile): Draft | null {
  const isCopy = (tile: Tile | null): boolean => tile?.code === fourthTile.code;
  const ponIndex = draft.melds.findIndex(meld => meld.type === 'pon' && isCopy(meld.tiles[0]));
  if (ponIndex !== -1) {
    const kan = { type, tiles: [...draft.melds[ponIndex].tiles, fourthTile] };
    return type === 'kan_open' ? { ...draft, melds: setItem(draft.melds, ponIndex, kan) } : null;
  }
  const copies = listUnmeldedTiles(draft).filter(isCopy);
  if (copies.length !== 3 || draft.melds.length === MAX_MELD_COUNT) {
    return null;
  }
  return {
    ...draft,
    concealed: draft.concealed.filter(tile => !isCopy(tile)),
    melds: [...draft.melds, { type, tiles: [...copies, fourthTile] }],
    winTile: isCopy(draft.winTile) ? null : draft.winTile,
  };
}

/**
 * Adds a new meld from `tile`. When the hand is full or the tile set has no copies for a new
 * one, it uses the tiles that the hand already holds. Null if neither is possible.
 */
export function addCall(
  draft: Draft,
  type: CallType,
  tile: Tile,
  rules: RuleSettings,
): Draft | null {
  const meld = createMeld(type, tile, rules);
  if (!meld) {
    return null;
  }
  const hasCapacity = getHandSize(draft) + 3 <= HAND_SIZE;
  const candidates = [
    hasCapacity ? { ...draft, melds: [...draft.melds, meld] } : null,
    markMeld(draft, meld),
  ];
  if (type === 'kan_open' || type === 'kan_closed') {
    // In a kan of fives the first tile is red and the second is plain; the hand lacks one of them.
    candidates.push(...meld.tiles.slice(0, 2).map(copy => extendToKan(draft, type, copy)));
  }
  return (
    candidates.find(candidate => candidate && canSupplyTiles(candidate, meld.tiles, rules)) ?? null
  );
}

function hasCompleteShape({ concealed, melds, winTile }: Draft): boolean {
  return winTile !== null && hasWinningShape({ concealed, melds, winTile });
}

export interface MeldOption {
  meld: Meld;
  /** The draft after choosing this option. */
  editedDraft: Draft;
}

/** Returns the concealed sets that can become melds without breaking a complete hand. */
export function listMarkableMelds(draft: Draft, rules: RuleSettings): MeldOption[] {
  const isComplete = hasCompleteShape(draft);
  const distinctTiles = removeDuplicates(draft.concealed, tile => tile.code).sort(compareTiles);
  return distinctTiles.flatMap(tile =>
    listCallTypes(rules).flatMap(type => {
      const pattern = createMeld(type, tile, rules);
      const editedDraft = pattern && markMeld(draft, pattern);
      if (!editedDraft || (isComplete && !hasCompleteShape(editedDraft))) {
        return [];
      }
      return [{ meld: editedDraft.melds[draft.melds.length], editedDraft }];
    }),
  );
}

export function toggleKanType(draft: Draft, meldIndex: number): Draft {
  const { type, tiles } = draft.melds[meldIndex];
  const kan: Meld = { type: type === 'kan_closed' ? 'kan_open' : 'kan_closed', tiles };
  return { ...draft, melds: setItem(draft.melds, meldIndex, kan) };
}

/** Makes one five of the meld red, or all of them plain if one is red. */
export function toggleRedFive(draft: Draft, meldIndex: number): Draft {
  const { type, tiles } = draft.melds[meldIndex];
  const redIndex = tiles.some(tile => tile.red) ? -1 : tiles.findIndex(isFive);
  const meld = { type, tiles: tiles.map(({ code }, index) => ({ code, red: index === redIndex })) };
  return { ...draft, melds: setItem(draft.melds, meldIndex, meld) };
}

export function canToggleRedFive(draft: Draft, meldIndex: number, rules: RuleSettings): boolean {
  const five = draft.melds[meldIndex].tiles.find(isFive);
  const problems = findSupplyProblems(toggleRedFive(draft, meldIndex), rules);
  return (
    five !== undefined && !problems.some(problem => 'code' in problem && problem.code === five.code)
  );
}
