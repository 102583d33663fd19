import { useState, type ReactNode } from "react";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";

const PAGE_SIZE = 12;

interface PagedRowsProps<TItem> {
  items: readonly TItem[];
  emptyMessage: string;
  renderItem(item: TItem): ReactNode;
}

/** Rows inside a card, where a virtualised list cannot be nested. */
export function PagedRows<TItem>({ items, emptyMessage, renderItem }: PagedRowsProps<TItem>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return <AppText color="secondaryText">{emptyMessage}</AppText>;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount} left)`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
