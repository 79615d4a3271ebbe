import { isKan, listMeldTileIndexes } from '../melds';
import type { InputChange, TileReplacement } from '../resultTypes';
import { listHandTiles } from '../tiles';
import type { Hand, ScoringInput } from '../types';

function replaceTiles(hand: Hand, replacements: TileReplacement[]): Hand {
  const tiles = listHandTiles(hand);
  replacements.forEach(({ tileIndex, tile }) => {
    tiles[tileIndex] = tile;
  });
  return {
    concealed: tiles.slice(0, hand.concealed.length),
    melds: listMeldTileIndexes(hand).map((tileIdx, meldIndex) => ({
      type: hand.melds[meldIndex].type,
      tiles: tileIdx.map(tileIndex => tiles[tileIndex]),
    })),
    winTile: tiles[tiles.length - 1],
    northCount: hand.northCount,
  };
}

function removeCalls(hand: Hand): Hand {
  const uncalledTiles = hand.melds.filter(meld => !isKan(meld)).flatMap(meld => meld.tiles);
  return {
    ...hand,
    concealed: [...hand.concealed, ...uncalledTiles],
    melds: hand.melds.filter(isKan).map(({ tiles }) => ({ type: 'kan_closed', tiles })),
  };
}

export function applyInputChange(
  { hand, context, rules }: ScoringInput,
  change: InputChange,
): ScoringInput {
  const changedHand = replaceTiles(hand, change.replacements ?? []);
  return {
    hand: change.removeCalls ? removeCalls(changedHand) : changedHand,
    context: { ...context, ...change.context },
    rules: { ...rules, ...change.rules },
  };
}
