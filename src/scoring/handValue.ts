import type { HandValue, Limit } from './resultTypes';
import type { RuleSettings } from './types';

const MANGAN_HAN = 5;
const MANGAN_BASIC_POINTS = 2000;
const YAKUMAN_BASIC_POINTS = 8000;
/** 4 han 30 fu and 3 han 60 fu. */
const KIRIAGE_BASIC_POINTS = 1920;

export interface LimitTier {
  limit: Exclude<Limit, 'none'>;
  minHan: number;
  basicPoints: number;
}

/** Highest first. */
export const LIMIT_TIERS: readonly LimitTier[] = [
  { limit: 'yakuman', minHan: 13, basicPoints: YAKUMAN_BASIC_POINTS },
  { limit: 'sanbaiman', minHan: 11, basicPoints: 6000 },
  { limit: 'baiman', minHan: 8, basicPoints: 4000 },
  { limit: 'haneman', minHan: 6, basicPoints: 3000 },
  { limit: 'mangan', minHan: MANGAN_HAN, basicPoints: MANGAN_BASIC_POINTS },
];

/** Indexed by han, up to the han before the highest tier. */
const TIERS_BY_HAN = Array.from({ length: LIMIT_TIERS[0].minHan }, (_, han) =>
  LIMIT_TIERS.find(({ minHan }) => han >= minHan),
);

/** For ordinary yaku and dora: 13 han or more are one counted yakuman. */
export function calculateHandValue(
  han: number,
  fu: number,
  { kiriageMangan }: Pick<RuleSettings, 'kiriageMangan'>,
): HandValue {
  if (han >= MANGAN_HAN) {
    const tier = TIERS_BY_HAN[han] ?? LIMIT_TIERS[0];
    return { basicPoints: tier.basicPoints, limit: tier.limit, isKiriage: false };
  }
  const basicPoints = fu * 2 ** (han + 2);
  const isKiriage = kiriageMangan && basicPoints === KIRIAGE_BASIC_POINTS;
  if (basicPoints >= MANGAN_BASIC_POINTS || isKiriage) {
    return { basicPoints: MANGAN_BASIC_POINTS, limit: 'mangan', isKiriage };
  }
  return { basicPoints, limit: 'none', isKiriage: false };
}

export function calculateYakumanValue(yakumanCount: number): HandValue {
  return { basicPoints: YAKUMAN_BASIC_POINTS * yakumanCount, limit: 'yakuman', isKiriage: false };
}
