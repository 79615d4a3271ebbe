import type { YakuhaiReason } from '../resultTypes';
import type { YakuId } from './yakuIds';

export const YAKUMAN_HAN = 13;

export interface YakuHan {
  closedHan: number;
  /** Null for a yaku that needs a closed hand. */
  openHan: number | null;
}

/**
 * Records that the hand meets the condition of a yaku. `tileIdx` forms it, and is empty for a
 * situational yaku. A yaku that needs a closed hand is ignored when the hand is open.
 */
export type AwardYaku = (id: YakuId, tileIdx: number[], reason?: YakuhaiReason) => void;
