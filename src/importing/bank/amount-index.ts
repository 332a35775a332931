import type { Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';

/** Lists the items of `amount` that have any of `keys`, each once. */
export type AmountIndex<Item> = (amount: Money, keys: readonly string[]) => Item[];

/** Lines are never compared with every payment of their amount: a round sum is paid hundreds of times. */
export function createAmountIndex<Item extends { amount: Money }>(
  items: readonly Item[],
  listKeys: (item: Item) => string[],
): AmountIndex<Item> {
  const entries = items.flatMap((item) => listKeys(item).map((key) => ({ item, key: `${item.amount} ${key}` })));
  const groups = groupBy(entries, ({ key }) => key);
  return (amount, keys) => [
    ...new Set(keys.flatMap((key) => groups.get(`${amount} ${key}`) ?? []).map(({ item }) => item)),
  ];
}
