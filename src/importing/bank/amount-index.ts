import type { Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';

export interface AmountIndex<Item> {
  /** Lists the items of `amount` that have any of `keys`, each once. */
  listItems(amount: Money, keys: readonly string[]): Item[];
  /** Returns the first such item that passes `test`, which is then no longer found under that key. */
  takeItem(amount: Money, keys: readonly string[], test: (item: Item) => boolean): Item | undefined;
}

/** Lines are never compared with every payment of their amount: a round sum is paid hundreds of times. */
export function createAmountIndex<Item extends { amount: Money }>(
  items: readonly Item[],
  listKeys: (item: Item) => string[],
): AmountIndex<Item> {
  const entries = items.flatMap((item) => listKeys(item).map((key) => ({ item, key: `${item.amount} ${key}` })));
  const groups = groupBy(entries, ({ key }) => key);
  const getGroup = (amount: Money, key: string): { item: Item }[] => groups.get(`${amount} ${key}`) ?? [];
  return {
    listItems: (amount, keys) => [...new Set(keys.flatMap((key) => getGroup(amount, key)).map(({ item }) => item))],
    takeItem(amount, keys, test) {
      for (const key of keys) {
        const group = getGroup(amount, key);
        const index = group.findIndex(({ item }) => test(item));
        if (index >= 0) return group.splice(index, 1)[0]?.item;
      }
      return undefined;
    },
  };
}
