import type { Decomposition, HandSet, WaitKind } from './resultTypes';
import { createZeroCounts, TILE_CODES, TILE_INFO } from './tiles';
import { NO_TILE, type TileTable } from './tileTable';
import type { Hand, MeldType, TileCode } from './types';
import { findPartitions, type SetPattern } from './winShapes';

function createMeldSet(meldType: MeldType, start: number, ordinals: number[]): HandSet {
  const lowest = Math.min(ordinals[start], ordinals[start + 1], ordinals[start + 2]);
  const code = TILE_CODES[lowest];
  if (meldType === 'chi') {
    const tileIdx = [0, 1, 2].map(offset => ordinals.indexOf(lowest + offset, start));
    return { kind: 'sequence', code, meldType, tileIdx };
  }
  return meldType === 'pon'
    ? { kind: 'triplet', code, meldType, tileIdx: [start, start + 1, start + 2] }
    : { kind: 'kan', code, meldType, tileIdx: [start, start + 1, start + 2, start + 3] };
}

function createMeldSets({ concealed, melds }: Hand, ordinals: number[]): HandSet[] {
  let start = concealed.length;
  return melds.map(meld => {
    const set = createMeldSet(meld.type, start, ordinals);
    start += meld.tiles.length;
    return set;
  });
}

/** Gives each pattern its tiles, with the winning tile in `patterns[winSetIndex]`. */
function createConcealedSets(
  looseOrdinals: number[],
  patterns: SetPattern[],
  winSetIndex: number,
): HandSet[] {
  const unassignedOrdinals = looseOrdinals.slice();

  function assignTile(ordinal: number): number {
    const tileIndex = unassignedOrdinals.indexOf(ordinal);
    unassignedOrdinals[tileIndex] = NO_TILE;
    return tileIndex;
  }

  function createSet({ kind, ordinals }: SetPattern): HandSet {
    return {
      kind,
      code: TILE_CODES[ordinals[0]],
      meldType: null,
      tileIdx: ordinals.map(assignTile),
    };
  }

  // The winning tile has the highest index, so it goes to the set that is created last.
  const otherPatterns = patterns.slice();
  otherPatterns.splice(winSetIndex, 1);
  const sets = otherPatterns.map(createSet);
  sets.splice(winSetIndex, 0, createSet(patterns[winSetIndex]));
  return sets;
}

function classifyWait({ kind, ordinals }: SetPattern, winCode: TileCode): WaitKind {
  if (kind !== 'sequence') {
    return kind === 'triplet' ? 'shanpon' : 'tanki';
  }
  const { ordinal, rank } = TILE_INFO[winCode];
  const position = ordinals.indexOf(ordinal);
  if (position === 1) {
    return 'kanchan';
  }
  const isEdge = (position === 2 && rank === 3) || (position === 0 && rank === 7);
  return isEdge ? 'penchan' : 'ryanmen';
}

/**
 * Returns every division of `hand` into sets, once for each set that can hold the winning tile.
 * The list is empty when the hand has no winning shape. The tile count and melds must be valid.
 */
export function decomposeHand(hand: Hand, { handOrdinals }: TileTable): Decomposition[] {
  const winTileIndex = handOrdinals.length - 1;
  const winOrdinal = handOrdinals[winTileIndex];
  const looseOrdinals = handOrdinals.slice().fill(NO_TILE, hand.concealed.length, winTileIndex);
  const looseCounts = createZeroCounts();
  looseCounts[winOrdinal] = 1;
  handOrdinals.slice(0, hand.concealed.length).forEach(ordinal => {
    looseCounts[ordinal] += 1;
  });
  const meldSets = createMeldSets(hand, handOrdinals);
  const decompositions: Decomposition[] = [];
  findPartitions(looseCounts).forEach(({ shape, patterns }) => {
    patterns.forEach((pattern, winSetIndex) => {
      // Of two identical sequences, only the first needs to hold the winning tile.
      if (pattern.ordinals.includes(winOrdinal) && patterns.indexOf(pattern) === winSetIndex) {
        const sets = createConcealedSets(looseOrdinals, patterns, winSetIndex);
        sets.push(...meldSets);
        const wait =
          shape === 'thirteenOrphans' ? 'kokushi' : classifyWait(pattern, hand.winTile.code);
        decompositions.push({ shape, sets, winSetIndex, wait });
      }
    });
  });
  return decompositions;
}
