import { listSetTileIndexes } from '../handFeatures';
import { isCalledMeld } from '../melds';
import type { Decomposition } from '../resultTypes';
import { listHandTiles } from '../tiles';
import type { ScoringInput } from '../types';
import { YAKU_HAN } from '../yaku/yakuHan';
import { YAKU_IDS, type YakuId } from '../yaku/yakuIds';
import type { Candidate } from './candidate';

// Candidates that keep the tiles and change how the hand was played or which rules apply.

export function listCalledTileIndexes({ sets }: Decomposition): number[] {
  return listSetTileIndexes(
    sets.filter(({ meldType }) => meldType && isCalledMeld({ type: meldType })),
  );
}

export function proposeOpenTanyao(_input: ScoringInput, decomposition: Decomposition): Candidate[] {
  return [
    {
      yakuIds: ['tanyao'],
      change: { rules: { openTanyao: true } },
      explanation: { cause: 'openTanyaoDisabled' },
      tileIdx: listCalledTileIndexes(decomposition),
    },
  ];
}

export function proposeRiichi(): Candidate[] {
  return [
    {
      yakuIds: ['riichi'],
      change: { context: { riichi: 'riichi' } },
      explanation: { cause: 'riichiNotDeclared' },
      tileIdx: [],
    },
  ];
}

function createTsumoCandidate(yakuId: YakuId, tileIdx: number[]): Candidate {
  return {
    yakuIds: [yakuId],
    change: { context: { winType: 'tsumo' } },
    explanation: { cause: 'notSelfDrawn' },
    tileIdx,
  };
}

export function proposeMenzenTsumo({ hand }: ScoringInput): Candidate[] {
  return [createTsumoCandidate('menzenTsumo', [listHandTiles(hand).length - 1])];
}

/** Tsumo keeps the triplet that ron completed concealed. */
export function proposeSanankouTsumo(
  _input: ScoringInput,
  { sets, winSetIndex }: Decomposition,
): Candidate[] {
  return [createTsumoCandidate('sanankou', sets[winSetIndex].tileIdx)];
}

export function proposeClosedHand(_input: ScoringInput, decomposition: Decomposition): Candidate[] {
  return [
    {
      yakuIds: YAKU_IDS.filter(id => YAKU_HAN[id].openHan === null),
      change: { removeCalls: true },
      explanation: { cause: 'openHand' },
      tileIdx: listCalledTileIndexes(decomposition),
    },
  ];
}

export function proposeClosedRiichi(
  _input: ScoringInput,
  decomposition: Decomposition,
): Candidate[] {
  return [
    {
      yakuIds: ['riichi'],
      change: { removeCalls: true, context: { riichi: 'riichi' } },
      explanation: { cause: 'openHand' },
      tileIdx: listCalledTileIndexes(decomposition),
    },
  ];
}

/** Proposes each concealed tile as the winning tile of the same 14 tiles. */
export function proposePinfuWait(
  { hand }: ScoringInput,
  { sets, winSetIndex, wait }: Decomposition,
): Candidate[] {
  if (hand.melds.length > 0) {
    return [];
  }
  return hand.concealed.map((tile, tileIndex) => ({
    yakuIds: ['pinfu'],
    change: {
      replacements: [
        { tileIndex, tile: hand.winTile },
        { tileIndex: hand.concealed.length, tile },
      ],
    },
    explanation: { cause: 'pinfuWait', wait },
    tileIdx: sets[winSetIndex].tileIdx,
  }));
}
