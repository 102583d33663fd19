import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { memo, type ReactNode, type Ref } from "react";

const Freezable = memo(
  function Freezable({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/**
 * A FlashList that takes no new props while another screen covers it. That saves rendering rows that nobody sees,
 * and a hidden FlashList measures every cell as empty and throws when one of them is then removed.
 */
export function List<TItem>(props: FlashListProps<TItem> & { ref?: Ref<FlashListRef<TItem>> }) {
  return (
    <Freezable isFrozen={!useIsFocused()}>
      <FlashList {...props} />
    </Freezable>
  );
}
