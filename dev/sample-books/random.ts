import { sumBy } from '../../src/lib/collections';

export interface Random {
  /** Returns a number in [0, 1). */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  /** Returns a number within `spread` (a fraction) of 1. */
  nextFactor(spread: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Picks an item with a probability proportional to its `weight`. */
  pickWeighted<Item extends { weight: number }>(items: readonly Item[]): Item;
}

/** SplitMix32. It uses 32-bit integer arithmetic only, so a seed gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    nextFactor: (spread) => 1 - spread + 2 * spread * nextFraction(),
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
    pickWeighted(items) {
      const threshold = nextFraction() * sumBy(items, (item) => item.weight);
      let cumulativeWeight = 0;
      for (const item of items) {
        cumulativeWeight += item.weight;
        if (cumulativeWeight > threshold) return item;
      }
      throw new Error('items must have a positive total weight');
    },
  };
}
