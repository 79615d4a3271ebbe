import type { DoraKind, ScoredDora } from './resultTypes';
import {
  DRAGONS,
  isCodeInPlay,
  NORTH_ORDINAL,
  RANKS,
  SUITS,
  TILE_CODES,
  TILE_INFO,
  WINDS,
} from './tiles';
import type { TileTable } from './tileTable';
import type { RuleSettings, ScoringInput, Tile, TileCode } from './types';

const DORA_CYCLES: readonly (readonly TileCode[])[] = [
  ...SUITS.map(suit => RANKS.map((rank): TileCode => `${rank}${suit}`)),
  WINDS,
  DRAGONS,
];

function mapIndicatorsToDora(players: RuleSettings['players']): Record<TileCode, number> {
  const entries = DORA_CYCLES.flatMap(cycle =>
    cycle.map((indicator, index) => {
      const followingCodes = [...cycle.slice(index + 1), ...cycle];
      const [code] = followingCodes.filter(other => isCodeInPlay(other, { players }));
      return [indicator, TILE_INFO[code].ordinal];
    }),
  );
  return Object.fromEntries(entries);
}

/** The ordinal of the dora, by number of players and indicator. */
const DORA_ORDINALS = { 3: mapIndicatorsToDora(3), 4: mapIndicatorsToDora(4) };

/** Returns the tile that `indicator` makes dora: the next one in its cycle that is in play. */
export function getDoraCode(indicator: TileCode, rules: Pick<RuleSettings, 'players'>): TileCode {
  return TILE_CODES[DORA_ORDINALS[rules.players][indicator]];
}

function countIndicatedDora(
  kind: DoraKind,
  indicators: Tile[],
  input: ScoringInput,
  handOrdinals: number[],
): ScoredDora | null {
  const tileIdx: number[] = [];
  let han = 0;
  for (let index = 0; index < indicators.length; index += 1) {
    const ordinal = DORA_ORDINALS[input.rules.players][indicators[index].code];
    if (ordinal === NORTH_ORDINAL) {
      han += input.hand.northCount;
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
