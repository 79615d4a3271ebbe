import type { Decomposition, HandSet, SetKind, WaitKind, WinShape } from './resultTypes';
import { TILE_CODES, TILE_INFO } from './tiles';
import type { TileTable } from './tileTable';
import type { Hand, MeldType } from './types';
import { findPartitions, type Partition, type SetPattern } from './winShapes';

const MELD_SET_KINDS: Record<MeldType, SetKind> = {
  chi: 'sequence',
  pon: 'triplet',
  kan_open: 'kan',
  kan_closed: 'kan',
  kan_added: 'kan',
};

/** Replaces the ordinal of a tile that already belongs to a set. */
const ASSIGNED = -1;

/** Returns the indexes of the meld that starts at tile index `start`, in tile sort order. */
function sortMeldTileIndexes(type: MeldType, start: number, ordinals: number[]): number[] {
  if (type === 'chi') {
    const lowest = Math.min(ordinals[start], ordinals[start + 1], ordinals[start + 2]);
    return [
      ordinals.indexOf(lowest, start),
      ordinals.indexOf(lowest + 1, start),
      ordinals.indexOf(lowest + 2, start),
    ];
  }
  return type === 'pon' ? [start, start + 1, start + 2] : [start, start + 1, start + 2, start + 3];
}

function createMeldSets({ concealed, melds }: Hand, ordinals: number[]): HandSet[] {
  let start = concealed.length;
  return melds.map(({ type: meldType }) => {
    const tileIdx = sortMeldTileIndexes(meldType, start, ordinals);
    start += tileIdx.length;
    return {
      kind: MELD_SET_KINDS[meldType],
      code: TILE_CODES[ordinals[tileIdx[0]]],
      meldType,
      tileIdx,
    };
  });
}

/** Gives each pattern its tiles. The last pattern that can hold the winning tile takes it. */
function createConcealedSets(
  patterns: SetPattern[],
  { concealed }: Hand,
  handOrdinals: number[],
): HandSet[] {
  const unassignedOrdinals = handOrdinals.slice(0, concealed.length);

  function assignTile(ordinal: number): number {
    const tileIndex = unassignedOrdinals.indexOf(ordinal);
    if (tileIndex === -1) {
      return handOrdinals.length - 1;
    }
    unassignedOrdinals[tileIndex] = ASSIGNED;
    return tileIndex;
  }

  return patterns.map(pattern => ({
    kind: pattern.kind,
    code: pattern.code,
    meldType: null,
    tileIdx: pattern.ordinals.map(assignTile),
  }));
}

/** Returns `sets` with the winning tile exchanged for the equal tile at `tileIndex`. */
function moveWinTile(sets: HandSet[], winTileIndex: number, tileIndex: number): HandSet[] {
  if (tileIndex === winTileIndex) {
    return sets;
  }
  return sets.map(set => {
    if (set.tileIdx.includes(tileIndex)) {
      return replaceTile(set, tileIndex, winTileIndex);
    }
    return set.tileIdx.includes(winTileIndex) ? replaceTile(set, winTileIndex, tileIndex) : set;
  });
}

function replaceTile(set: HandSet, oldIndex: number, newIndex: number): HandSet {
  const tileIdx = set.tileIdx.slice();
  tileIdx[tileIdx.indexOf(oldIndex)] = newIndex;
  return { kind: set.kind, code: set.code, meldType: set.meldType, tileIdx };
}

/** `position` is that of the winning tile within the set. */
function classifyWait(shape: WinShape, { kind, code }: SetPattern, position: number): WaitKind {
  if (shape === 'thirteenOrphans') {
    return 'kokushi';
  }
  if (kind !== 'sequence') {
    return kind === 'triplet' ? 'shanpon' : 'tanki';
  }
  if (position === 1) {
    return 'kanchan';
  }
  // The edge waits are the 7 of 789 and the 3 of 123.
  const edgeSequenceRank = position === 0 ? 7 : 1;
  return TILE_INFO[code].rank === edgeSequenceRank ? 'penchan' : 'ryanmen';
}

/** Adds one decomposition per kind of wait, since two sets with the same kind score the same. */
function addDecompositions(
  decompositions: Decomposition[],
  { shape, patterns }: Partition,
  hand: Hand,
  handOrdinals: number[],
): void {
  const winTileIndex = handOrdinals.length - 1;
  const winOrdinal = handOrdinals[winTileIndex];
  const assignedSets = createConcealedSets(patterns, hand, handOrdinals);
  if (hand.melds.length > 0) {
    assignedSets.push(...createMeldSets(hand, handOrdinals));
  }
  const waits: WaitKind[] = [];
  for (let winSetIndex = 0; winSetIndex < patterns.length; winSetIndex += 1) {
    const position = patterns[winSetIndex].ordinals.lastIndexOf(winOrdinal);
    if (position === -1) {
      continue;
    }
    const wait = classifyWait(shape, patterns[winSetIndex], position);
    if (!waits.includes(wait)) {
      waits.push(wait);
      const tileIndex = assignedSets[winSetIndex].tileIdx[position];
      const sets = moveWinTile(assignedSets, winTileIndex, tileIndex);
      decompositions.push({ shape, sets, winSetIndex, wait });
    }
  }
}

/**
 * Returns every division of `hand` into sets, once for each kind of wait that it allows.
 * The list is empty when the hand has no winning shape. The tile count and melds must be valid.
 */
export function decomposeHand(
  hand: Hand,
  { handOrdinals, unmeldedCounts }: TileTable,
): Decomposition[] {
  const decompositions: Decomposition[] = [];
  const partitions = findPartitions(unmeldedCounts);
  for (let index = 0; index < partitions.length; index += 1) {
    addDecompositions(decompositions, partitions[index], hand, handOrdinals);
  }
  return decompositions;
}
