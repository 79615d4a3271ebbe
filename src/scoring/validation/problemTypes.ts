import type { TileCode } from '../types';

/** The tiles that a problem concerns, as indexes into the hand and into each indicator list. */
export interface ProblemLocation {
  tileIdx: number[];
  doraIndicatorIdx: number[];
  uraIndicatorIdx: number[];
}

export type TileProblemId =
  /** More than four copies, counting indicators and extracted Norths. */
  | 'tooManyCopies'
  /** Four plain fives of one suit while `redDora` is on. */
  | 'tooManyPlainFives'
  | 'tooManyRedFives'
  /** A red five while `redDora` is off. */
  | 'redFiveDisabled'
  /** 2m to 8m with three players. */
  | 'tileNotInPlay';

export type HandProblemDetail =
  | { id: TileProblemId; code: TileCode }
  | { id: 'malformedMeld' | 'chiWithThreePlayers'; meldIndex: number }
  /** Extracted Norths with four players or while `northDora` is off. */
  | { id: 'northExtractionDisabled'; count: number }
  /** `count` is the length of the list. Ura indicators never outnumber dora indicators. */
  | { id: 'tooManyDoraIndicators' | 'tooManyUraIndicators'; count: number; maxCount: number }
  /** `count` is the number of tiles to add or remove. */
  | { id: 'missingTiles' | 'extraTiles'; count: number }
  /** The tile count is right, but `winTile` is null. */
  | { id: 'missingWinTile' }
  /** `tileIdx` is the fewest tiles that fit no set. */
  | { id: 'noWinningShape' };

export type HandProblem = HandProblemDetail & ProblemLocation;

export type ContextProblemId =
  | 'dealerSeatMismatch'
  | 'northSeatWithThreePlayers'
  | 'riichiWithOpenHand'
  | 'ippatsuWithoutRiichi'
  | 'ippatsuWithRinshan'
  | 'rinshanWithRon'
  | 'rinshanWithoutKan'
  | 'chankanWithTsumo'
  | 'chankanWithVisibleCopy'
  | 'haiteiWithRinshan'
  | 'haiteiWithChankan'
  | 'firstDrawWithRon'
  | 'firstDrawWithMeld'
  | 'firstDrawWithRiichi'
  | 'firstDrawWithNorth'
  | 'firstDrawWithHaitei';

export interface ContextProblem {
  id: ContextProblemId;
  /** The violated requirement, for error messages. Not for display. */
  requirement: string;
}

/** A value outside its declared type or range. Only a programming error produces one. */
export interface ValueProblem {
  id: 'invalidValue';
  parameter: string;
  value: unknown;
  expected: string;
}

export type InputProblem = ValueProblem | HandProblem | ContextProblem;
