import type { RuleSettings, WinContext } from './types';

export const DEFAULT_RULES: RuleSettings = {
  players: 4,
  redDora: true,
  openTanyao: true,
  kiriageMangan: false,
  sanmaTsumo: 'loss',
  northDora: true,
};

export function createRules(overrides: Partial<RuleSettings> = {}): RuleSettings {
  return { ...DEFAULT_RULES, ...overrides };
}

/** Defaults to a plain ron by the South seat in the East round. `isDealer` follows `seatWind`. */
export function createContext(overrides: Partial<WinContext> = {}): WinContext {
  return {
    winType: 'ron',
    isDealer: overrides.seatWind === 'E',
    roundWind: 'E',
    seatWind: 'S',
    riichi: 'none',
    ippatsu: false,
    haitei: false,
    rinshan: false,
    chankan: false,
    firstDraw: false,
    honba: 0,
    riichiSticks: 0,
    doraIndicators: [],
    uraIndicators: [],
    ...overrides,
  };
}
