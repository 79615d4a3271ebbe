import { listMeldTileIndexes } from './melds';
import type { Decomposition, HandSet, SetKind, WaitKind } from './resultTypes';
import { compareTiles, countTiles, listHandTiles, TILE_CODES, TILE_INFO } from './tiles';
import type { Hand, MeldType, Tile, TileCode } from './types';
import { findPartitions, hasWaitingSize, type SetPattern } from './winShapes';

const MELD_SET_KINDS: Record<MeldType, SetKind> = {
  chi: 'sequence',
  pon: 'triplet',
  kan_open: 'kan',
  kan_closed: 'kan',
  kan_added: 'kan',
};

const ASSIGNED = -1;

function createMeldSets(hand: Hand, tiles: Tile[]): HandSet[] {
  return listMeldTileIndexes(hand).map((tileIdx, meldIndex) => {
    const meldType = hand.melds[meldIndex].type;
    if (meldType === 'chi') {
      tileIdx.sort((first, second) => compareTiles(tiles[first], tiles[second]));
    }
    return { kind: MELD_SET_KINDS[meldType], code: tiles[tileIdx[0]].code, meldType, tileIdx };
  });
}

/** Gives each pattern its tiles, with the winning tile in `patterns[winSetIndex]`. */
function createConcealedSets(
  hand: Hand,
  patterns: SetPattern[],
  winSetIndex: number,
  winTileIndex: number,
): HandSet[] {
  const unassignedOrdinals = hand.concealed.map(tile => TILE_INFO[tile.code].ordinal);
  const winPosition = patterns[winSetIndex].ordinals.lastIndexOf(
    TILE_INFO[hand.winTile.code].ordinal,
  );
  return patterns.map(({ kind, ordinals }, setIndex) => {
    const tileIdx = ordinals.map((ordinal, position) => {
      if (setIndex === winSetIndex && position === winPosition) {
        return winTileIndex;
      }
      const tileIndex = unassignedOrdinals.indexOf(ordinal);
      unassignedOrdinals[tileIndex] = ASSIGNED;
      return tileIndex;
    });
    return { kind, code: TILE_CODES[ordinals[0]], meldType: null, tileIdx };
  });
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
 * The list is empty when the hand has no winning shape. Melds must be well formed.
 */
export function decomposeHand(hand: Hand): Decomposition[] {
  if (!hasWaitingSize(hand)) {
    return [];
  }
  const tiles = listHandTiles(hand);
  const meldSets = createMeldSets(hand, tiles);
  const winCode = hand.winTile.code;
  const winOrdinal = TILE_INFO[winCode].ordinal;
  const decompositions: Decomposition[] = [];
  findPartitions(countTiles([...hand.concealed, hand.winTile])).forEach(({ shape, patterns }) => {
    patterns.forEach((pattern, winSetIndex) => {
      if (pattern.ordinals.includes(winOrdinal)) {
        const sets = createConcealedSets(hand, patterns, winSetIndex, tiles.length - 1);
        sets.push(...meldSets);
        const wait = shape === 'thirteenOrphans' ? 'kokushi' : classifyWait(pattern, winCode);
        decompositions.push({ shape, sets, winSetIndex, wait });
      }
    });
  });
  return decompositions;
}
