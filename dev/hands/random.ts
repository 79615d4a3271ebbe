export interface Random {
  /** Returns an integer in [0, `limit`). */
  nextInteger(limit: number): number;
  nextBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

// The parameters of the Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** `seed` is a non-negative integer. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(limit: number): number {
    return Math.floor(nextFraction() * limit);
  }

  // The first value of a small seed is always near 0.
  nextFraction();

  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: items => items[nextInteger(items.length)],
    shuffleItems(items) {
      const remainingItems = [...items];
      return items.map(() => remainingItems.splice(nextInteger(remainingItems.length), 1)[0]);
    },
  };
}
