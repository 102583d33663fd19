import { useDeferredValue, useMemo, useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Child } from "../../domain/office/child";
import { filterBySearch } from "../../domain/office/search";
import { getLoadedData, mapLoadState } from "../../stores/loadState";
import { useChildren } from "./useChildren";

// A class id holds no underscore, so neither value can equal one.
const ALL_CLASSES = "_all";
const WITHDRAWN = "_withdrawn";

/** The children that match a search and a class filter, and a selection that survives changes to both. */
export function useChildList() {
  const { classes } = useWorkspace();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(ALL_CLASSES);
  // Null outside selection mode.
  const [selection, setSelection] = useState<readonly Child[] | null>(null);
  const deferredQuery = useDeferredValue(query);
  const childrenState = useChildren(filter === WITHDRAWN ? "withdrawn" : "active");

  const state = useMemo(() => {
    const matchesFilter = (child: Child) => [ALL_CLASSES, WITHDRAWN, child.classId].includes(filter);
    return mapLoadState(childrenState, (children) =>
      filterBySearch(children.filter(matchesFilter), deferredQuery, ({ name }) => name),
    );
  }, [childrenState, filter, deferredQuery]);

  const selectedChildren = selection ?? [];
  const selectedIds = new Set(selectedChildren.map(({ id }) => id));
  const selectChildren = (children: readonly Child[]) =>
    setSelection([...selectedChildren, ...children.filter(({ id }) => !selectedIds.has(id))]);

  return {
    state,
    query,
    setQuery,
    filter,
    setFilter,
    filterOptions: [
      { value: ALL_CLASSES, label: "All classes" },
      ...classes.map(({ id, name }) => ({ value: id, label: name })),
      ...(selection ? [] : [{ value: WITHDRAWN, label: "Withdrawn" }]),
    ],
    showsWithdrawn: filter === WITHDRAWN,
    selection,
    selectedIds,
    startSelection: () => setSelection([]),
    endSelection: () => setSelection(null),
    selectAll: () => selectChildren(getLoadedData(state) ?? []),
    toggleChild(child: Child) {
      if (selectedIds.has(child.id)) setSelection(selectedChildren.filter(({ id }) => id !== child.id));
      else selectChildren([child]);
    },
  };
}
