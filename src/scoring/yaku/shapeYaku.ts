import { YAKUMAN_HAN, type YakuDefinition } from './yakuDefinition';

const chiitoitsu: YakuDefinition = {
  id: 'chiitoitsu',
  closedHan: 2,
  openHan: null,
  findSets({ shape, sets }) {
    return shape === 'sevenPairs' ? sets : null;
  },
};

const kokushi: YakuDefinition = {
  id: 'kokushi',
  closedHan: YAKUMAN_HAN,
  openHan: null,
  findSets({ shape, sets }) {
    return shape === 'thirteenOrphans' ? sets : null;
  },
};

export const SHAPE_YAKU: readonly YakuDefinition[] = [chiitoitsu, kokushi];
