import { roundUp } from './arithmetic';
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

function countSticks(amount: number): number {
  let count = 0;
  let remainder = amount;
  for (let index = 0; remainder > 0; index += 1) {
    count += Math.floor(remainder / STICK_VALUES[index]);
    remainder %= STICK_VALUES[index];
  }
  return count;
}

export function findEasierPayment(exactAmount: number): EasierPayment | null {
  const amount = roundUp(exactAmount, 1000);
  const change = amount - exactAmount;
  const savesSticks =
    change > 0 && countSticks(amount) + countSticks(change) < countSticks(exactAmount);
  return savesSticks ? { amount, change } : null;
}
