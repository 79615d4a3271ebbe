/** Replaces the item at `index`, or appends `item` when `index` is past the end. */
export function setItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Returns every subset of at most `maxSize` items, including the empty one. */
export function listSubsets<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const subsets: Item[][] = [[]];
  for (const item of items) {
    const extendableSubsets = subsets.filter(subset => subset.length < maxSize);
    subsets.push(...extendableSubsets.map(subset => [...subset, item]));
  }
  return subsets;
}
