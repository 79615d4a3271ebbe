import { findInEverySuit } from './setMatching';
import { YAKUMAN_HAN, type YakuDefinition } from './yakuDefinition';

const toitoi: YakuDefinition = {
  id: 'toitoi',
  closedHan: 2,
  openHan: 2,
  findSets({ triplets }) {
    return triplets.length === 4 ? triplets : null;
  },
};

const sanankou: YakuDefinition = {
  id: 'sanankou',
  closedHan: 2,
  openHan: 2,
  findSets({ concealedTriplets }) {
    return concealedTriplets.length === 3 ? concealedTriplets : null;
  },
};

const sanshokuDoukou: YakuDefinition = {
  id: 'sanshokuDoukou',
  closedHan: 2,
  openHan: 2,
  findSets({ triplets }) {
    return findInEverySuit(triplets);
  },
};

const sankantsu: YakuDefinition = {
  id: 'sankantsu',
  closedHan: 2,
  openHan: 2,
  findSets({ kans }) {
    return kans.length === 3 ? kans : null;
  },
};

const suuankou: YakuDefinition = {
  id: 'suuankou',
  closedHan: YAKUMAN_HAN,
  openHan: null,
  findSets({ concealedTriplets }) {
    return concealedTriplets.length === 4 ? concealedTriplets : null;
  },
};

const suukantsu: YakuDefinition = {
  id: 'suukantsu',
  closedHan: YAKUMAN_HAN,
  openHan: YAKUMAN_HAN,
  findSets({ kans }) {
    return kans.length === 4 ? kans : null;
  },
};

export const TRIPLET_YAKU: readonly YakuDefinition[] = [
  toitoi,
  sanankou,
  sanshokuDoukou,
  sankantsu,
  suuankou,
  suukantsu,
];
