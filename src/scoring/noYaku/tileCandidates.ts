import type { Decomposition, HandSet, InputChange, TileReplacement } from '../resultTypes';
import { DRAGONS, listHandTiles, TILE_CODES, TILE_INFO, WINDS } from '../tiles';
import type { ScoringInput, TileCode } from '../types';
import { findWaits } from '../waits';
import { listYakuhaiReasons } from '../yaku/honorYaku';
import type { YakuId } from '../yaku/yakuIds';
import type { Candidate } from './candidate';

// Candidates that replace one tile or one set of equal tiles.

/** Yaku that put a condition on every tile or set, so that one tile can block them. */
const WHOLE_HAND_YAKU: readonly YakuId[] = [
  'tanyao',
  'pinfu',
  'chanta',
  'junchan',
  'honitsu',
  'chinitsu',
];

/** Yaku that consist of particular sets, so that one tile can be missing from them. */
const PATTERN_YAKU: readonly YakuId[] = [
  'iipeikou',
  'yakuhai',
  'chiitoitsu',
  'toitoi',
  'sanankou',
  'sanshokuDoujun',
  'sanshokuDoukou',
  'ittsu',
];

/** Simples for tanyao and honors for chanta and honitsu; several, as the hand may hold some. */
const SUBSTITUTE_PAIR_CODES: readonly TileCode[] = ['2p', '8p', '2s', '8s', '2m', '8m', ...WINDS];

function createReplacement(tileIndex: number, code: TileCode): TileReplacement {
  return { tileIndex, tile: { code, red: false } };
}

function createChange(tileIdx: number[], code: TileCode): InputChange {
  return { replacements: tileIdx.map(tileIndex => createReplacement(tileIndex, code)) };
}

/** A hand without a yaku has the standard shape, and therefore exactly one pair. */
function getPair({ sets }: Decomposition): HandSet {
  return sets.filter(set => set.kind === 'pair')[0];
}

/** In a hand without a yaku, every wind triplet is a guest wind. */
export function proposeValueTriplet(
  { context }: ScoringInput,
  { sets }: Decomposition,
): Candidate[] {
  const valueCodes = [context.seatWind, context.roundWind, ...DRAGONS];
  return sets
    .filter(({ kind, code }) => kind !== 'pair' && TILE_INFO[code].category === 'wind')
    .flatMap(({ code, tileIdx }) =>
      valueCodes.map((valueCode): Candidate => ({
        yakuIds: ['yakuhai'],
        change: createChange(tileIdx, valueCode),
        explanation: { cause: 'guestWind', code },
        tileIdx,
      })),
    );
}

/** Extends the pair to a triplet, and reduces one concealed set to the new pair. */
export function proposeThirdValueTile(
  _input: ScoringInput,
  decomposition: Decomposition,
): Candidate[] {
  const pair = getPair(decomposition);
  return decomposition.sets
    .filter(set => set !== pair && set.meldType === null)
    .map(({ code, tileIdx }) => ({
      yakuIds: ['yakuhai'],
      change: {
        replacements: [
          createReplacement(tileIdx[1], code),
          createReplacement(tileIdx[2], pair.code),
        ],
      },
      explanation: { cause: 'pairNotTriplet', code: pair.code },
      tileIdx: pair.tileIdx,
    }));
}

export function proposePinfuPair(
  { hand, context }: ScoringInput,
  decomposition: Decomposition,
): Candidate[] {
  const { code, tileIdx } = getPair(decomposition);
  if (hand.melds.length > 0 || listYakuhaiReasons(code, context).length === 0) {
    return [];
  }
  // Only honors are tried: a suited pair could combine with the sequences and change the wait.
  return WINDS.map(wind => ({
    yakuIds: ['pinfu'],
    change: createChange(tileIdx, wind),
    explanation: { cause: 'pinfuPair', code },
    tileIdx,
  }));
}

export function proposeOtherPair(_input: ScoringInput, decomposition: Decomposition): Candidate[] {
  const { code, tileIdx } = getPair(decomposition);
  return SUBSTITUTE_PAIR_CODES.map(replacement => ({
    yakuIds: ['tanyao', 'chanta', 'honitsu'],
    change: createChange(tileIdx, replacement),
    explanation: { cause: 'blockingTile', code, replacement },
    tileIdx,
  }));
}

/** Returns the codes that might keep the hand complete in place of one tile of `set`. */
function listSubstitutes(
  { hand, rules }: ScoringInput,
  set: HandSet,
  tileIndex: number,
): TileCode[] {
  if (set.meldType === null) {
    // The winning tile fills the gap; if it is itself the replaced tile, nothing moves.
    const concealed = hand.concealed.map((tile, index) =>
      index === tileIndex ? hand.winTile : tile,
    );
    return findWaits({ concealed, melds: hand.melds }, rules);
  }
  // A chi shifts by one rank when an end tile moves three ranks to the other end.
  const { ordinal } = TILE_INFO[listHandTiles(hand)[tileIndex].code];
  return set.meldType === 'chi'
    ? TILE_CODES.filter((_code, other) => Math.abs(other - ordinal) === 3)
    : [];
}

function proposeSubstitutes(input: ScoringInput, set: HandSet, tileIndex: number): Candidate[] {
  const { code } = listHandTiles(input.hand)[tileIndex];
  const tileIdx = [tileIndex];
  return listSubstitutes(input, set, tileIndex)
    .filter(replacement => replacement !== code)
    .flatMap((replacement): Candidate[] => {
      const change = createChange(tileIdx, replacement);
      return [
        {
          yakuIds: WHOLE_HAND_YAKU,
          change,
          explanation: { cause: 'blockingTile', code, replacement },
          tileIdx,
        },
        {
          yakuIds: PATTERN_YAKU,
          change,
          explanation: { cause: 'missingTile', code, replacement },
          tileIdx,
        },
      ];
    });
}

/** Proposes the other waits, since often only one of them gives the hand a yaku. */
export function proposeOtherWinTile(
  input: ScoringInput,
  { sets, winSetIndex }: Decomposition,
): Candidate[] {
  return proposeSubstitutes(input, sets[winSetIndex], listHandTiles(input.hand).length - 1);
}

export function proposeOtherTile(input: ScoringInput, { sets }: Decomposition): Candidate[] {
  return sets.flatMap(set =>
    set.tileIdx.flatMap(tileIndex => proposeSubstitutes(input, set, tileIndex)),
  );
}
