import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/**
 * Returns `items`, except that a shorter list waits until the screen is focused. A hidden FlashList keeps measuring
 * its cells, and throws when a layout event arrives for one that was removed. `items` must be a prop or memoised.
 */
export function useDeferredRemovals<TItem>(items: TItem[]): TItem[] {
  const isFocused = useIsFocused();
  const [shownItems, setShownItems] = useState(items);
  if (!isFocused && items.length < shownItems.length) return shownItems;
  if (items !== shownItems) setShownItems(items);
  return items;
}
