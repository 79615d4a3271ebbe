import type { Decomposition, HandSet, SetKind, WaitKind } from './resultTypes';
import { TILE_CODES, TILE_INFO } from './tiles';
import { NO_TILE, type TileTable } from './tileTable';
import type { Hand, MeldType } from './types';
import { findPartitions, type SetPattern } from './winShapes';

const MELD_SET_KINDS: Record<MeldType, SetKind> = {
  chi: 'sequence',
  pon: 'triplet',
  kan_open: 'kan',
  kan_closed: 'kan',
  kan_added: 'kan',
};

function createMeldSets({ concealed, melds }: Hand, ordinals: number[]): HandSet[] {
  let end = concealed.length;
  return melds.map(({ type: meldType, tiles }) => {
    const start = end;
    end += tiles.length;
    const tileIdx = [start, start + 1, start + 2];
    if (meldType === 'chi') {
      tileIdx.sort((first, second) => ordinals[first] - ordinals[second]);
    } else if (meldType !== 'pon') {
      tileIdx.push(start + 3);
    }
    return {
      kind: MELD_SET_KINDS[meldType],
      code: TILE_CODES[ordinals[tileIdx[0]]],
      meldType,
      tileIdx,
    };
  });
}

/** Gives each pattern its tiles, with the winning tile in `patterns[winSetIndex]`. */
function createConcealedSets(
  patterns: SetPattern[],
  winSetIndex: number,
  concealedOrdinals: number[],
  winTileIndex: number,
): HandSet[] {
  const unassignedOrdinals = concealedOrdinals.slice();

  function assignTile(ordinal: number): number {
    const tileIndex = unassignedOrdinals.indexOf(ordinal);
    if (tileIndex === -1) {
      return winTileIndex;
    }
    unassignedOrdinals[tileIndex] = NO_TILE;
    return tileIndex;
  }

  function createSet({ kind, code, ordinals }: SetPattern): HandSet {
    return { kind, code, meldType: null, tileIdx: ordinals.map(assignTile) };
  }

  // The set that is created last finds one concealed tile too few, and takes the winning tile.
  const otherPatterns = patterns.slice();
  otherPatterns.splice(winSetIndex, 1);
  const sets = otherPatterns.map(createSet);
  sets.splice(winSetIndex, 0, createSet(patterns[winSetIndex]));
  return sets;
}

function classifyWait({ kind, code, ordinals }: SetPattern, winOrdinal: number): WaitKind {
  if (kind !== 'sequence') {
    return kind === 'triplet' ? 'shanpon' : 'tanki';
  }
  if (ordinals[1] === winOrdinal) {
    return 'kanchan';
  }
  // The edge waits are the 7 of 789 and the 3 of 123.
  const edgeSequenceRank = ordinals[0] === winOrdinal ? 7 : 1;
  return TILE_INFO[code].rank === edgeSequenceRank ? 'penchan' : 'ryanmen';
}

/**
 * Returns every division of `hand` into sets, once for each set that can hold the winning tile.
 * The list is empty when the hand has no winning shape. The tile count and melds must be valid.
 */
export function decomposeHand(
  hand: Hand,
  { handOrdinals, looseCounts }: TileTable,
): Decomposition[] {
  const winTileIndex = handOrdinals.length - 1;
  const winOrdinal = handOrdinals[winTileIndex];
  const concealedOrdinals = handOrdinals.slice(0, hand.concealed.length);
  const meldSets = createMeldSets(hand, handOrdinals);
  const decompositions: Decomposition[] = [];
  findPartitions(looseCounts).forEach(({ shape, patterns }) => {
    patterns.forEach((pattern, winSetIndex) => {
      // Of two identical sequences, only the first needs to hold the winning tile.
      if (pattern.ordinals.includes(winOrdinal) && patterns.indexOf(pattern) === winSetIndex) {
        const sets = createConcealedSets(patterns, winSetIndex, concealedOrdinals, winTileIndex);
        sets.push(...meldSets);
        const wait = shape === 'thirteenOrphans' ? 'kokushi' : classifyWait(pattern, winOrdinal);
        decompositions.push({ shape, sets, winSetIndex, wait });
      }
    });
  });
  return decompositions;
}
