import { TILE_INFO } from '../scoring/tiles';
import type { RuleSettings, Tile, TileCode } from '../scoring/types';
import { findWaits } from '../scoring/waits';
import {
  findSupplyProblems,
  getConfidence,
  isUncertainTile,
  listUnmeldedTiles,
  type Draft,
  type DraftTile,
} from './draft';
import { removeDuplicates, removeItem } from './lists';
import { WIN_TILE_SLOT, type Slot } from './slots';
import { putTile } from './tileEdits';

const MAX_CORRECTION_COUNT = 3;

// On the scale of a rank difference within one suit.
const SIMILAR_FACE_DISTANCE = 2;
const UNRELATED_FACE_DISTANCE = 9;

export interface Correction {
  slot: Slot;
  scannedTile: DraftTile;
  suggestedTile: Tile;
}

/** A smaller distance means that the two faces are easier to confuse. */
function getFaceDistance({ scannedTile, suggestedTile }: Correction): number {
  const scanned = TILE_INFO[scannedTile.code];
  const suggested = TILE_INFO[suggestedTile.code];
  if (scanned.suit !== null && scanned.suit === suggested.suit) {
    return Math.abs(scanned.ordinal - suggested.ordinal);
  }
  // Equal ranks in two suits, or two honors.
  return scanned.rank === suggested.rank ? SIMILAR_FACE_DISTANCE : UNRELATED_FACE_DISTANCE;
}

function isDescending(left: Tile | undefined, right: Tile | undefined): boolean {
  if (!left || !right) {
    return false;
  }
  const [leftInfo, rightInfo] = [TILE_INFO[left.code], TILE_INFO[right.code]];
  return leftInfo.suit === rightInfo.suit && leftInfo.ordinal > rightInfo.ordinal;
}

/** Players sort their tiles, so the true tile usually fits between its neighbours. */
function countInversions({ concealed }: Draft, { slot, suggestedTile }: Correction): number {
  if (slot.area !== 'concealed') {
    return 0;
  }
  return (
    Number(isDescending(concealed[slot.index - 1], suggestedTile)) +
    Number(isDescending(suggestedTile, concealed[slot.index + 1]))
  );
}

/** Returns the plain tile, or the red five when the plain fives are all in use. */
function findAvailableTile(
  draft: Draft,
  slot: Slot,
  code: TileCode,
  rules: RuleSettings,
): Tile | undefined {
  const redValues = TILE_INFO[code].rank === 5 ? [false, true] : [false];
  return redValues
    .map(red => ({ code, red }))
    .find(tile => findSupplyProblems(putTile(draft, slot, tile, rules), rules).length === 0);
}

/** Returns the most similar tiles that complete the hand in place of one unmelded tile. */
function findReplacements(draft: Draft, index: number, rules: RuleSettings): Correction[] {
  const unmeldedTiles = listUnmeldedTiles(draft);
  const slot: Slot = index < draft.concealed.length ? { area: 'concealed', index } : WIN_TILE_SLOT;
  const waits = findWaits(
    { concealed: removeItem(unmeldedTiles, index), melds: draft.melds },
    rules,
  );
  const corrections = waits.flatMap(code => {
    const suggestedTile = findAvailableTile(draft, slot, code, rules);
    return suggestedTile ? [{ slot, scannedTile: unmeldedTiles[index], suggestedTile }] : [];
  });
  const minDistance = Math.min(...corrections.map(getFaceDistance));
  return corrections.filter(correction => getFaceDistance(correction) === minDistance);
}

/**
 * Returns up to three one-tile changes that make an invalid `draft` a complete hand, the most likely
 * first. Tiles read with high confidence are considered only if no uncertain tile has a correction.
 */
export function suggestCorrections(draft: Draft, rules: RuleSettings): Correction[] {
  const corrections = listUnmeldedTiles(draft)
    .flatMap((_, index) => findReplacements(draft, index, rules))
    .sort(
      (first, second) =>
        getConfidence(first.scannedTile) - getConfidence(second.scannedTile) ||
        getFaceDistance(first) - getFaceDistance(second) ||
        countInversions(draft, first) - countInversions(draft, second),
    );
  const uncertainCorrections = corrections.filter(({ scannedTile }) =>
    isUncertainTile(scannedTile),
  );
  return removeDuplicates(
    uncertainCorrections.length > 0 ? uncertainCorrections : corrections,
    ({ scannedTile, suggestedTile }) => `${scannedTile.code}:${suggestedTile.code}`,
  ).slice(0, MAX_CORRECTION_COUNT);
}
