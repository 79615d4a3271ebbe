import type { EasierPayment, Sticks, StickValue } from './resultTypes';

/** Highest first. */
export const STICK_VALUES: readonly StickValue[] = [10000, 5000, 1000, 100];

/** Returns the fewest sticks that add up to `amount`, a multiple of 100. */
export function splitIntoSticks(amount: number): Sticks {
  return {
    10000: Math.floor(amount / 10000),
    5000: Math.floor((amount % 10000) / 5000),
    1000: Math.floor((amount % 5000) / 1000),
    100: (amount % 1000) / 100,
  };
}

export function findEasierPayment(exactAmount: number): EasierPayment | null {
  const change = 1000 - (exactAmount % 1000);
  // Rounding up costs one more 1,000 stick, so it saves sticks with up to 400 of change. When it
  // reaches a multiple of 5,000, one stick replaces four or five, which allows up to 600.
  const amount = exactAmount + change;
  const maxChange = amount % 5000 === 0 ? 600 : 400;
  return change <= maxChange ? { amount, change } : null;
}
