import { getSearchKey } from "./inputs";

/** Keeps the items whose text holds every word of `query`, in any order, letter case and accents. */
export function filterBySearch<TItem>(
  items: readonly TItem[],
  query: string,
  getText: (item: TItem) => string,
): readonly TItem[] {
  const queryKey = getSearchKey(query);
  if (queryKey === "") return items;
  const words = queryKey.split(" ");
  return items.filter((item) => {
    const itemKey = getSearchKey(getText(item));
    return words.every((word) => itemKey.includes(word));
  });
}
