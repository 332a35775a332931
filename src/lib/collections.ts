export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

export function indexById<Item extends { id: number }>(items: readonly Item[]): Map<number, Item> {
  const itemsById = new Map<number, Item>();
  items.forEach((item) => itemsById.set(item.id, item));
  return itemsById;
}
