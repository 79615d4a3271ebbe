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

function countIndicatedDora(
  kind: DoraKind,
  indicators: Tile[],
  { hand, rules }: ScoringInput,
  handOrdinals: number[],
): ScoredDora | null {
  const tileIdx: number[] = [];
  let han = 0;
  for (let index = 0; index < indicators.length; index += 1) {
    const code = getDoraCode(indicators[index].code, rules);
    const { ordinal } = TILE_INFO[code];
    if (code === 'N') {
      han += hand.northCount;
    }
    let tileIndex = handOrdinals.indexOf(ordinal);
    while (tileIndex !== -1) {
      han += 1;
      if (!tileIdx.includes(tileIndex)) {
        tileIdx.push(tileIndex);
      }
      tileIndex = handOrdinals.indexOf(ordinal, tileIndex + 1);
    }
  }
  return han > 0 ? { kind, han, tileIdx } : null;
}

/** Returns the kinds of dora that add at least one han. */
export function findDora(
  input: ScoringInput,
  { handOrdinals, redTileIdx }: TileTable,
): ScoredDora[] {
  const { hand, context } = input;
  const indicatedDora = countIndicatedDora('dora', context.doraIndicators, input, handOrdinals);
  const dora = indicatedDora ? [indicatedDora] : [];
  const uraDora =
    context.riichi !== 'none' &&
    countIndicatedDora('ura', context.uraIndicators, input, handOrdinals);
  if (uraDora) {
    dora.push(uraDora);
  }
  if (redTileIdx.length > 0) {
    dora.push({ kind: 'red', han: redTileIdx.length, tileIdx: redTileIdx });
  }
  if (hand.northCount > 0) {
    dora.push({ kind: 'north', han: hand.northCount, tileIdx: [] });
  }
  return dora;
}
