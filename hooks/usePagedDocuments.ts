import { useState } from "react";
import type { DataSource, StoredDocument } from "../lib/firebase/dataSource";
import { useLiveDocuments } from "./useLiveDocuments";

/** A live list. Each page doubles the limit of one query, so reads stay under twice the documents shown. */
export function usePagedDocuments<TDocument extends StoredDocument>(
  firstPageSize: number,
  getSource: (limit: number) => DataSource<TDocument>,
) {
  const [limit, setLimit] = useState(firstPageSize);
  const pageState = useLiveDocuments(getSource(limit));
  // The previous query stays on screen, and live, until the longer one has loaded.
  const isExtending = limit > firstPageSize && pageState.status !== "ready";
  const state = useLiveDocuments(getSource(isExtending ? limit / 2 : limit));

  function loadMore(): void {
    const isFull =
      pageState.status === "ready" && pageState.data.length + pageState.malformedIds.length === limit;
    if (isFull) setLimit(limit * 2);
  }

  return { state, nextPageState: isExtending ? pageState : null, loadMore };
}
