import type { DoraKind, ScoredDora } from './resultTypes';
import {
  DRAGONS,
  findTileIndexes,
  isCodeInPlay,
  listHandTiles,
  RANKS,
  SUITS,
  WINDS,
} from './tiles';
import type { Hand, RuleSettings, Tile, TileCode, WinContext } from './types';

const DORA_CYCLES: readonly (readonly TileCode[])[] = [
  ...SUITS.map(suit => RANKS.map((rank): TileCode => `${rank}${suit}`)),
  WINDS,
  DRAGONS,
];

const NEXT_CODES = Object.fromEntries(
  DORA_CYCLES.flatMap(cycle =>
    cycle.map((code, index) => [code, cycle[(index + 1) % cycle.length]]),
  ),
) as Record<TileCode, TileCode>;

/** Returns the tile that `indicator` makes dora: the next one in its cycle that is in play. */
export function getDoraCode(indicator: TileCode, rules: Pick<RuleSettings, 'players'>): TileCode {
  const nextCode = NEXT_CODES[indicator];
  return isCodeInPlay(nextCode, rules) ? nextCode : getDoraCode(nextCode, rules);
}

/** Returns the kinds of dora that add at least one han. */
export function findDora(
  hand: Hand,
  { doraIndicators, uraIndicators, riichi }: WinContext,
  rules: RuleSettings,
): ScoredDora[] {
  const tiles = listHandTiles(hand);

  function countIndicatedDora(kind: DoraKind, indicators: Tile[]): ScoredDora {
    const dora: ScoredDora = { kind, han: 0, tileIdx: [] };
    indicators.forEach(indicator => {
      const code = getDoraCode(indicator.code, rules);
      const tileIdx = findTileIndexes(tiles, tile => tile.code === code);
      dora.han += tileIdx.length + (code === 'N' ? hand.northCount : 0);
      dora.tileIdx.push(...tileIdx.filter(index => !dora.tileIdx.includes(index)));
    });
    return dora;
  }

  const redTileIdx = findTileIndexes(tiles, tile => tile.red);
  const allKinds: ScoredDora[] = [
    countIndicatedDora('dora', doraIndicators),
    countIndicatedDora('ura', riichi === 'none' ? [] : uraIndicators),
    { kind: 'red', han: redTileIdx.length, tileIdx: redTileIdx },
    { kind: 'north', han: hand.northCount, tileIdx: [] },
  ];
  return allKinds.filter(dora => dora.han > 0);
}
