const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Gradient descent needs its labels mixed. A low-discrepancy order does that without a seed. */
export function interleaveItems<Item>(items: Item[]): Item[] {
  return items
    .map((item, index) => ({ item, key: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
