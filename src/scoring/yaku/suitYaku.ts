import type { HandSet } from '../resultTypes';
import { TILE_CODES, TILE_INFO } from '../tiles';
import type { TileCode } from '../types';
import { YAKUMAN_HAN, type YakuDefinition } from './yakuDefinition';

const GREEN_CODES: readonly TileCode[] = ['2s', '3s', '4s', '6s', '8s', 'G'];

/** The sorted ranks of 1112345678999 plus any one tile. */
const NINE_GATES_PATTERN = /^1{3,}2+3+4+5+6+7+8+9{3,}$/;

function listSetCodes({ kind, code, tileIdx }: HandSet): TileCode[] {
  const { ordinal } = TILE_INFO[code];
  return kind === 'sequence' ? TILE_CODES.slice(ordinal, ordinal + 3) : tileIdx.map(() => code);
}

const honitsu: YakuDefinition = {
  id: 'honitsu',
  closedHan: 3,
  openHan: 2,
  findSets({ sets, suits, honorSetCount }) {
    return suits.length === 1 && honorSetCount > 0 ? sets : null;
  },
};

const chinitsu: YakuDefinition = {
  id: 'chinitsu',
  closedHan: 6,
  openHan: 5,
  findSets({ sets, suits, honorSetCount }) {
    return suits.length === 1 && honorSetCount === 0 ? sets : null;
  },
};

const ryuuiisou: YakuDefinition = {
  id: 'ryuuiisou',
  closedHan: YAKUMAN_HAN,
  openHan: YAKUMAN_HAN,
  findSets({ sets, suits }) {
    const isAllGreen =
      suits.length === 1 &&
      sets.every(set => listSetCodes(set).every(code => GREEN_CODES.includes(code)));
    return isAllGreen ? sets : null;
  },
};

const chuuren: YakuDefinition = {
  id: 'chuuren',
  closedHan: YAKUMAN_HAN,
  openHan: null,
  findSets({ sets, suits, honorSetCount, kans }) {
    if (suits.length !== 1 || honorSetCount > 0 || kans.length > 0) {
      return null;
    }
    const ranks = sets.flatMap(listSetCodes).map(code => TILE_INFO[code].rank);
    return NINE_GATES_PATTERN.test(ranks.sort().join('')) ? sets : null;
  },
};

export const SUIT_YAKU: readonly YakuDefinition[] = [honitsu, chinitsu, ryuuiisou, chuuren];
