import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useSession } from "../contexts/SessionContext";
import type { DataSource, StoredDocument } from "../lib/firebase/dataSource";
import { selectIsOnline } from "../stores/connectionStore";
import { LOADING, mapLoadState, type LoadState } from "../stores/loadState";

/** Listens to `source`, serving the device's copy first. A null `source` stays loading. It needs no memoising. */
export function useLiveDocuments<TDocument extends StoredDocument>(
  source: DataSource<TDocument> | null,
): LoadState<TDocument[]> {
  const { cache, connection } = useSession();
  const [stableSource, setStableSource] = useState(source);
  if (stableSource?.key !== source?.key) setStableSource(source);

  useEffect(() => (stableSource ? cache.subscribeToSource(stableSource) : undefined), [cache, stableSource]);

  const state = useStore(cache.store, ({ statesByKey }) => (source && statesByKey[source.key]) ?? LOADING);
  // Online, a listener also starts with a `fromCache` snapshot when another listener holds some of its documents.
  const isConnecting = useStore(
    connection,
    (current) => state.status === "failed" && state.reason === "offline" && selectIsOnline(current),
  );
  // The cache parsed the documents under this key with `source.schema`.
  return isConnecting ? LOADING : (state as LoadState<TDocument[]>);
}

/** Listens to a single document. Its data is null when the document does not exist. */
export function useLiveDocument<TDocument extends StoredDocument>(
  source: DataSource<TDocument> | null,
): LoadState<TDocument | null> {
  const state = useLiveDocuments(source);
  return useMemo(() => mapLoadState(state, (documents) => documents[0] ?? null), [state]);
}
