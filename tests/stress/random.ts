import * as fc from 'fast-check';

const RECENT_ITEM_COUNT = 5;

export function createRandom(seed) {
  const [integers] = fc.sample(fc.infiniteStream(fc.nat()), { seed, numRuns: 1, unbiased: true });

  /** Both bounds are inclusive. */
  function pickInteger(min, max) {
    return min + (integers.next().value % (max - min + 1));
  }

  /** Returns `undefined` if `items` is empty. */
  function pickItem(items) {
    return items[pickInteger(0, items.length - 1)];
  }

  function hasChance(percent) {
    return pickInteger(1, 100) <= percent;
  }

  return {
    pickInteger,
    pickItem,
    hasChance,
    /** Favours the last items, so that concurrent operations contend for the same documents. */
    pickRecentItem: (items) => pickItem(hasChance(40) ? items.slice(-RECENT_ITEM_COUNT) : items),
    /** Returns a generator whose values do not depend on when this one is next used. */
    createChild: () => createRandom(integers.next().value),
  };
}
