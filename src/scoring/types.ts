export type Suit = 'm' | 'p' | 's';
export type Rank = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;
export type Wind = 'E' | 'S' | 'W' | 'N';
export type Dragon = 'Wh' | 'G' | 'R';
export type TileCode = `${Rank}${Suit}` | Wind | Dragon;

export interface Tile {
  code: TileCode;
  red: boolean;
}

export type MeldType = 'chi' | 'pon' | 'kan_open' | 'kan_closed' | 'kan_added';

export interface Meld {
  type: MeldType;
  tiles: Tile[];
}

/** A tile index counts `concealed`, then the tiles of `melds`, then `winTile`. */
export interface Hand {
  /** Excludes `winTile`. */
  concealed: Tile[];
  melds: Meld[];
  winTile: Tile;
  /** Extracted North tiles in three-player play. */
  northCount: number;
}

export type WinType = 'tsumo' | 'ron';

export interface WinContext {
  winType: WinType;
  isDealer: boolean;
  roundWind: 'E' | 'S';
  seatWind: Wind;
  riichi: 'none' | 'riichi' | 'double';
  ippatsu: boolean;
  /** The last tile of the hand: haitei on tsumo, houtei on ron. */
  haitei: boolean;
  rinshan: boolean;
  chankan: boolean;
  /** Tenhou for the dealer, chiihou for a non-dealer. */
  firstDraw: boolean;
  honba: number;
  /** Excludes the winner's own stick. */
  riichiSticks: number;
  doraIndicators: Tile[];
  uraIndicators: Tile[];
}

export interface RuleSettings {
  players: 3 | 4;
  redDora: boolean;
  openTanyao: boolean;
  kiriageMangan: boolean;
  sanmaTsumo: 'loss' | 'split';
  northDora: boolean;
}

/** A hand that is still being entered: any number of tiles, and possibly no winning tile. */
export interface PartialHand extends Omit<Hand, 'winTile'> {
  winTile: Tile | null;
}

export type Indicators = Pick<WinContext, 'doraIndicators' | 'uraIndicators'>;

/** The arguments of `scoreHand`. */
export interface ScoringInput {
  hand: Hand;
  context: WinContext;
  rules: RuleSettings;
}
