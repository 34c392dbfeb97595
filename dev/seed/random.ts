import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

// A fixed seed gives every developer the same data.
const generator = xoroshiro128plus(2027);

/** Both bounds are inclusive. */
export function pickInteger(min: number, max: number): number {
  return unsafeUniformIntDistribution(min, max, generator);
}

export function pickDistinctItems<Item>(items: readonly Item[], count: number): Item[] {
  const remaining = [...items];
  return Array.from({ length: count }).flatMap(() =>
    remaining.splice(pickInteger(0, remaining.length - 1), 1),
  );
}

export function pickItem<Item>(items: readonly Item[]): Item {
  const [item] = pickDistinctItems(items, 1);
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
