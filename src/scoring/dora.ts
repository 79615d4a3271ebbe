import type { DoraKind, ScoredDora } from './resultTypes';
import { DRAGONS, isCodeInPlay, RANKS, SUITS, TILE_INFO, WINDS } from './tiles';
import type { TileTable } from './tileTable';
import type { RuleSettings, ScoringInput, Tile, TileCode } from './types';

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
  { hand, context, rules }: ScoringInput,
  { handOrdinals, redIndexes }: TileTable,
): ScoredDora[] {
  const dora: ScoredDora[] = [];

  function addIndicatedDora(kind: DoraKind, indicators: Tile[]): void {
    const tileIdx: number[] = [];
    let han = 0;
    indicators.forEach(indicator => {
      const code = getDoraCode(indicator.code, rules);
      const { ordinal } = TILE_INFO[code];
      han += code === 'N' ? hand.northCount : 0;
      let tileIndex = handOrdinals.indexOf(ordinal);
      while (tileIndex !== -1) {
        han += 1;
        if (!tileIdx.includes(tileIndex)) {
          tileIdx.push(tileIndex);
        }
        tileIndex = handOrdinals.indexOf(ordinal, tileIndex + 1);
      }
    });
    if (han > 0) {
      dora.push({ kind, han, tileIdx });
    }
  }

  addIndicatedDora('dora', context.doraIndicators);
  if (context.riichi !== 'none') {
    addIndicatedDora('ura', context.uraIndicators);
  }
  const redTileIdx = redIndexes.filter(index => index < handOrdinals.length);
  if (redTileIdx.length > 0) {
    dora.push({ kind: 'red', han: redTileIdx.length, tileIdx: redTileIdx });
  }
  if (hand.northCount > 0) {
    dora.push({ kind: 'north', han: hand.northCount, tileIdx: [] });
  }
  return dora;
}
