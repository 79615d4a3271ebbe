import type { MeldType } from '../../../scoring/types';
import { getGroupWidth, TILE_GAP } from '../TileGroup/tileGroupLayout';

export const SET_GAP = 5;

/** Below this width a tile is hard to read, so the hand takes another row instead. */
const MIN_TILE_WIDTH = 19;

export interface DisplayedSet {
  tileIdx: readonly number[];
  meldType?: MeldType | null;
}

interface HandLayoutLimits {
  width: number;
  maxTileWidth: number;
  preferredRowCount: number;
  setGap?: number;
}

interface HandLayout {
  tileWidth: number;
  rows: DisplayedSet[][];
}

function wrapSets(
  sets: readonly DisplayedSet[],
  tileWidth: number,
  { width, setGap = SET_GAP }: HandLayoutLimits,
): DisplayedSet[][] {
  const rows: DisplayedSet[][] = [];
  let remainingWidth = 0;
  for (const set of sets) {
    const setWidth = getGroupWidth(set.tileIdx.length, tileWidth, set.meldType);
    if (setWidth > remainingWidth) {
      rows.push([]);
      remainingWidth = width;
    }
    rows[rows.length - 1].push(set);
    remainingWidth -= setWidth + setGap;
  }
  return rows;
}

/** Finds the largest tile width at which whole sets fit in `preferredRowCount` rows. */
export function calculateHandLayout(
  sets: readonly DisplayedSet[],
  limits: HandLayoutLimits,
): HandLayout {
  const { width, maxTileWidth, preferredRowCount } = limits;
  const fittingWidths = sets.map(set => Math.floor(width / set.tileIdx.length) - TILE_GAP);
  const initialTileWidth = Math.max(MIN_TILE_WIDTH, Math.min(maxTileWidth, ...fittingWidths));
  for (let tileWidth = initialTileWidth; tileWidth >= MIN_TILE_WIDTH; tileWidth -= 0.5) {
    const rows = wrapSets(sets, tileWidth, limits);
    if (rows.length <= preferredRowCount) {
      return { tileWidth, rows };
    }
  }
  return calculateHandLayout(sets, { ...limits, preferredRowCount: preferredRowCount + 1 });
}
