import { isKan } from '../scoring/melds';
import type {
  Indicators,
  Meld,
  PartialHand,
  RuleSettings,
  Tile,
  WinContext,
  Wind,
  WinType,
} from '../scoring/types';
import {
  canExtractNorth,
  findHandProblems,
  MAX_INDICATOR_COUNT,
} from '../scoring/validation/handProblems';
import type { HandProblem } from '../scoring/validation/problemTypes';
import { findTileProblems } from '../scoring/validation/tileProblems';

const LOW_CONFIDENCE_THRESHOLD = 0.8;

export type HandSource = 'camera' | 'manual';

export interface DraftTile extends Tile {
  /** Present on a scanned tile until the user replaces it. */
  confidence?: number;
}

export const SITUATIONS = [
  'ippatsu',
  'doubleRiichi',
  'haitei',
  'rinshan',
  'chankan',
  'firstDraw',
] as const;

export type Situation = (typeof SITUATIONS)[number];

/** Null means unanswered. */
export interface Answers {
  winType: WinType | null;
  isDealer: boolean | null;
  roundWind: WinContext['roundWind'] | null;
  seatWind: Wind | null;
  hasRiichi: boolean | null;
  /** Whether the user has stated that `melds` holds every called set. */
  areCallsConfirmed: boolean;
  northCount: number | null;
  situations: readonly Situation[];
  honba: number;
  riichiSticks: number;
}

/** A hand that is being entered. It may have any number of tiles, but its melds are well formed. */
export interface Draft extends Indicators {
  source: HandSource;
  concealed: DraftTile[];
  melds: Meld[];
  winTile: DraftTile | null;
  answers: Answers;
}

export const EMPTY_DRAFT: Draft = {
  source: 'manual',
  concealed: [],
  melds: [],
  winTile: null,
  doraIndicators: [],
  uraIndicators: [],
  answers: {
    winType: null,
    isDealer: null,
    roundWind: null,
    seatWind: null,
    hasRiichi: null,
    areCallsConfirmed: false,
    northCount: null,
    situations: [],
    honba: 0,
    riichiSticks: 0,
  },
};

export function getConfidence(tile: DraftTile): number {
  return tile.confidence ?? 1;
}

export function isUncertainTile(tile: DraftTile): boolean {
  return getConfidence(tile) < LOW_CONFIDENCE_THRESHOLD;
}

export function removeConfidence({ code, red }: DraftTile): Tile {
  return { code, red };
}

/** Returns the tiles outside the melds, with the winning tile last. */
export function listUnmeldedTiles({ concealed, winTile }: Draft): DraftTile[] {
  return winTile ? [...concealed, winTile] : concealed;
}

export function countKans({ melds }: Draft): number {
  return melds.filter(isKan).length;
}

/** One slot, one more per kan of the winner, and those filled for other players' kans. */
export function countDoraSlots(draft: Draft): number {
  const requiredCount = Math.min(1 + countKans(draft), MAX_INDICATOR_COUNT);
  return Math.max(requiredCount, draft.doraIndicators.length);
}

export function getPartialHand(
  { concealed, melds, winTile, answers }: Draft,
  rules: RuleSettings,
): PartialHand {
  const northCount = canExtractNorth(rules) ? (answers.northCount ?? 0) : 0;
  return { concealed, melds, winTile, northCount };
}

export function findDraftProblems(draft: Draft, rules: RuleSettings): HandProblem[] {
  return findHandProblems(getPartialHand(draft, rules), draft, rules);
}

/** Returns only the problems with tiles that the tile set of `rules` cannot supply. */
export function findSupplyProblems(draft: Draft, rules: RuleSettings): HandProblem[] {
  return findTileProblems(getPartialHand(draft, rules), draft, rules);
}
