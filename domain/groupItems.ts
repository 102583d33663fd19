export type Group<TItem> = [TItem, ...TItem[]];

/** `Map.groupBy`, which Hermes and Node 20 lack. Groups and their items keep the order of `items`. */
export function groupItems<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => string,
): Map<string, Group<TItem>> {
  const groupsByKey = new Map<string, Group<TItem>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return groupsByKey;
}

export function listGroups<TItem>(items: readonly TItem[], getKey: (item: TItem) => string): Group<TItem>[] {
  return [...groupItems(items, getKey).values()];
}
