import { roundUp } from './arithmetic';
import { isConcealedTriplet, listSetTileIndexes, type HandFeatures } from './handFeatures';
import type { FuItem, HandSet } from './resultTypes';
import { TILE_INFO } from './tiles';
import type { WinContext } from './types';
import { listYakuhaiReasons } from './yaku/honorYaku';
import { isPinfu } from './yaku/sequenceYaku';

const BASE_FU = 20;
const SEVEN_PAIRS_FU = 25;
const OPEN_MINIMUM_FU = 30;
const NO_TILES: number[] = [];
const BASE_ITEM: FuItem = { id: 'base', fu: BASE_FU, tileIdx: NO_TILES };

export interface FuCount {
  fu: number;
  unroundedFu: number;
  fuItems: FuItem[];
}

function createTripletItem(set: HandSet, isConcealed: boolean): FuItem {
  const isKan = set.kind === 'kan';
  const isTerminalOrHonor = TILE_INFO[set.code].category !== 'simple';
  return {
    id: isKan ? 'kan' : 'triplet',
    fu: 2 * (isConcealed ? 2 : 1) * (isTerminalOrHonor ? 2 : 1) * (isKan ? 4 : 1),
    tileIdx: set.tileIdx,
    code: set.code,
    isConcealed,
    isTerminalOrHonor,
    isCompletedByRon: !isConcealed && set.meldType === null,
  };
}

function listStandardItems(features: HandFeatures, context: WinContext): FuItem[] {
  const { triplets, wait, winSet } = features;
  const { winType } = context;
  const winTileIdx = features.tileIdx.slice(-1);
  const items: FuItem[] = [BASE_ITEM];
  if (winType === 'ron' && !features.isOpen) {
    items.push({ id: 'closedRon', fu: 10, tileIdx: winTileIdx });
  }
  if (isPinfu(features, context)) {
    items.push({ id: 'pinfu', fu: 0, tileIdx: listSetTileIndexes(features.sequences), winType });
    return items;
  }
  if (winType === 'tsumo') {
    items.push({ id: 'tsumo', fu: 2, tileIdx: winTileIdx });
  }
  for (let index = 0; index < triplets.length; index += 1) {
    const set = triplets[index];
    items.push(createTripletItem(set, isConcealedTriplet(set, winSet, winType)));
  }
  if (features.hasHonors) {
    const { code, tileIdx } = features.pair;
    listYakuhaiReasons(code, context).forEach(reason => {
      items.push({ id: 'valuePair', fu: 2, tileIdx, code, reason });
    });
  }
  if (wait === 'kanchan' || wait === 'penchan' || wait === 'tanki') {
    items.push({ id: 'wait', fu: 2, tileIdx: winSet.tileIdx, wait });
  }
  return items;
}

/** `features` must not be those of thirteen orphans, which has no fu. */
export function calculateFu(features: HandFeatures, context: WinContext): FuCount {
  if (features.shape === 'sevenPairs') {
    const fu = SEVEN_PAIRS_FU;
    const { tileIdx } = features;
    return { fu, unroundedFu: fu, fuItems: [{ id: 'sevenPairs', fu, tileIdx }] };
  }
  const fuItems = listStandardItems(features, context);
  const unroundedFu = fuItems.reduce((sum, item) => sum + item.fu, 0);
  if (features.isOpen && unroundedFu === BASE_FU) {
    fuItems.push({ id: 'openMinimum', fu: OPEN_MINIMUM_FU - BASE_FU, tileIdx: NO_TILES });
    return { fu: OPEN_MINIMUM_FU, unroundedFu, fuItems };
  }
  const fu = roundUp(unroundedFu, 10);
  if (fu > unroundedFu) {
    fuItems.push({ id: 'rounding', fu: fu - unroundedFu, tileIdx: NO_TILES, unroundedFu });
  }
  return { fu, unroundedFu, fuItems };
}
