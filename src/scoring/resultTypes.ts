import type { MeldType, RuleSettings, Tile, TileCode, WinContext, WinType } from './types';
import type { YakuId } from './yaku/yakuIds';

// Every type here is plain JSON. Results share equal parts, so copy a value before changing it.
// Each `tileIdx` lists indexes into `listHandTiles(hand)`.

export type WinShape = 'standard' | 'sevenPairs' | 'thirteenOrphans';

/** `orphans` is the twelve unpaired tiles of thirteen orphans. */
export type SetKind = 'sequence' | 'triplet' | 'kan' | 'pair' | 'orphans';

export interface HandSet {
  kind: SetKind;
  /** The lowest tile. */
  code: TileCode;
  /** Null for a set that is not one of `hand.melds`. */
  meldType: MeldType | null;
  /** In tile sort order. */
  tileIdx: number[];
}

/** Two-sided, middle, edge, one of two pairs, single tile, and any thirteen orphans wait. */
export type WaitKind = 'ryanmen' | 'kanchan' | 'penchan' | 'shanpon' | 'tanki' | 'kokushi';

/** One division of a complete hand into sets, with the winning tile in one of them. */
export interface Decomposition {
  shape: WinShape;
  /** Concealed sets in tile order, then the pair, then the melds. Covers every tile once. */
  sets: HandSet[];
  /** The index in `sets` of the set that the winning tile completed. */
  winSetIndex: number;
  wait: WaitKind;
}

export type YakuhaiReason = 'whiteDragon' | 'greenDragon' | 'redDragon' | 'seatWind' | 'roundWind';

export interface ScoredYaku {
  id: YakuId;
  /** 13 for a yakuman. */
  han: number;
  /** In no particular order. Empty for a situational yaku. */
  tileIdx: number[];
  /** Null unless `id` is `yakuhai`, which appears once per reason. */
  reason: YakuhaiReason | null;
}

export type DoraKind = 'dora' | 'ura' | 'red' | 'north';

export interface ScoredDora {
  kind: DoraKind;
  /** At least 1. Exceeds `tileIdx.length` for repeated indicators and extracted Norths. */
  han: number;
  tileIdx: number[];
}

type FuSource =
  | { id: 'base' }
  /** The fixed 25 fu, which replace every other item. */
  | { id: 'sevenPairs' }
  | { id: 'closedRon' }
  | { id: 'tsumo' }
  /** 0 fu. On tsumo it replaces the `tsumo` item. */
  | { id: 'pinfu'; winType: WinType }
  | {
      id: 'triplet' | 'kan';
      code: TileCode;
      isConcealed: boolean;
      isTerminalOrHonor: boolean;
      /** The set was not called, yet counts as open because a discard completed it. */
      isCompletedByRon: boolean;
    }
  /** 2 fu per reason, so a double wind has two items. */
  | { id: 'valuePair'; code: TileCode; reason: YakuhaiReason }
  | { id: 'wait'; wait: 'kanchan' | 'penchan' | 'tanki' }
  /** Raises an open ron with no other fu from 20 to 30. */
  | { id: 'openMinimum' }
  | { id: 'rounding'; unroundedFu: number };

export type FuItem = FuSource & { fu: number; tileIdx: number[] };

export type Limit = 'none' | 'mangan' | 'haneman' | 'baiman' | 'sanbaiman' | 'yakuman';

export type StickValue = 10000 | 5000 | 1000 | 100;

/** The number of point sticks of each value. */
export type Sticks = Record<StickValue, number>;

/** Pay `amount` and get `change` back. */
export interface EasierPayment {
  amount: number;
  change: number;
}

export type Payer = 'discarder' | 'dealer' | 'nonDealer';

export interface Payment {
  payer: Payer;
  /** `baseShare + splitExtra + honbaBonus`. */
  amount: number;
  multiplier: 1 | 2 | 4 | 6;
  /** `basicPoints * multiplier`, rounded up to 100. */
  baseShare: number;
  /** This payer's part of the absent player's share under `sanmaTsumo: 'split'`, otherwise 0. */
  splitExtra: number;
  honbaBonus: number;
  sticks: Sticks;
  /** Null unless paying the next multiple of 1,000 moves fewer sticks. */
  easierPayment: EasierPayment | null;
}

export interface HandValue {
  /** `fu * 2 ** (han + 2)`, or the fixed value of `limit`. */
  basicPoints: number;
  limit: Limit;
  /** The hand is a mangan only because `kiriageMangan` is on. */
  isKiriage: boolean;
}

export interface Settlement {
  /** One per paying person, the dealer first. */
  payments: Payment[];
  /** The sum of the payments before honba and riichi sticks. */
  points: number;
}

export interface WinResult extends Decomposition, HandValue, Settlement {
  valid: true;
  isOpen: boolean;
  yaku: ScoredYaku[];
  /** Empty when `yakumanCount` is above 0. */
  dora: ScoredDora[];
  doraHan: number;
  /** The han of `yaku` plus `doraHan`. */
  han: number;
  /** The sum of `fuItems`. */
  fu: number;
  /** Empty when `yakumanCount` is above 0. */
  fuItems: FuItem[];
  /** The number of yakuman yaku; 0 for a counted yakuman. */
  yakumanCount: number;
  riichiStickPoints: number;
  /** The sum of the payments, honba included, plus `riichiStickPoints`. */
  total: number;
}

export type NoYakuReason = { tileIdx: number[] } &
  /** A closed hand won on a discard, with no riichi and no pattern. */
  (
    | { id: 'closedRonWithoutRiichi' }
    | { id: 'openTanyaoDisabled' }
    /** An open hand whose wind triplet is neither the seat wind nor the round wind. */
    | { id: 'guestWind'; code: TileCode }
    /** Without the calls, the same tiles would have the closed-only yaku `yakuId`. */
    | { id: 'yakuRemovedByCall'; yakuId: YakuId }
    | { id: 'openHandWithoutPattern' }
  );

export type NearYakuCause =
  | { cause: 'riichiNotDeclared' }
  /** Tsumo on the same tile gives menzen tsumo or sanankou. */
  | { cause: 'notSelfDrawn' }
  /** The yaku, which may be riichi, needs a closed hand. `tileIdx` is the called tiles. */
  | { cause: 'openHand' }
  | { cause: 'openTanyaoDisabled' }
  /** Pinfu needs a ryanmen wait. `tileIdx` is the set that the winning tile completed. */
  | { cause: 'pinfuWait'; wait: WaitKind }
  /** Pinfu excludes a pair of dragons, seat winds or round winds. */
  | { cause: 'pinfuPair'; code: TileCode }
  /** The triplet of `code` is neither the seat wind nor the round wind. */
  | { cause: 'guestWind'; code: TileCode }
  /** Yakuhai needs a third `code`. `tileIdx` is the pair. */
  | { cause: 'pairNotTriplet'; code: TileCode }
  /** The tile or pair of `code` at `tileIdx` breaks a condition on the whole hand. */
  | { cause: 'blockingTile'; code: TileCode; replacement: TileCode }
  /** A pattern needs `replacement` instead of the `code` at `tileIdx`. */
  | { cause: 'missingTile'; code: TileCode; replacement: TileCode };

export interface TileReplacement {
  tileIndex: number;
  tile: Tile;
}

/** An edit of the arguments of `scoreHand`; see `applyInputChange`. */
export interface InputChange {
  replacements?: TileReplacement[];
  removeCalls?: boolean;
  context?: Partial<WinContext>;
  rules?: Partial<RuleSettings>;
}

export type NearYaku = NearYakuCause & {
  id: YakuId;
  tileIdx: number[];
  /** The edit with which the engine verified that the hand has the yaku. */
  change: InputChange;
  /** The `points` of the hand after `change`. */
  points: number;
};

export interface NoYakuResult extends Decomposition {
  valid: false;
  isOpen: boolean;
  /** The han that dora would have added to a yaku. */
  uncountedDoraHan: number;
  noYakuReason: NoYakuReason;
  /** One to three different yaku, the most useful first. */
  nearYaku: NearYaku[];
}

export type ScoreResult = WinResult | NoYakuResult;
