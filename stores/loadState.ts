export interface FailedState {
  status: "failed";
  /** `offline` means that the device holds no copy and cannot reach the server. It recovers by itself. */
  reason: "offline" | "error";
  message: string;
  retry(): void;
}

export interface ReadyState<TData> {
  status: "ready";
  data: TData;
  /** True while a connected listener keeps `data` current. */
  isLive: boolean;
  /** When the server last confirmed `data`. */
  syncedAt: Date;
  /** Ids of documents that failed their schema and are left out of `data`. */
  malformedIds: string[];
}

export type LoadState<TData> = { status: "loading" } | FailedState | ReadyState<TData>;

export const LOADING: LoadState<never> = { status: "loading" };

export function mapLoadState<TData, TResult>(
  state: LoadState<TData>,
  mapData: (data: TData) => TResult,
): LoadState<TResult> {
  return state.status === "ready" ? { ...state, data: mapData(state.data) } : state;
}

/** Ready once both are, and only as fresh as the older one. Nest calls to combine more. */
export function combineLoadStates<TFirst, TSecond, TResult>(
  first: LoadState<TFirst>,
  second: LoadState<TSecond>,
  combineData: (first: TFirst, second: TSecond) => TResult,
): LoadState<TResult> {
  if (first.status === "failed") return first;
  if (second.status === "failed") return second;
  if (first.status === "loading" || second.status === "loading") return LOADING;
  return {
    status: "ready",
    data: combineData(first.data, second.data),
    isLive: first.isLive && second.isLive,
    syncedAt: first.syncedAt < second.syncedAt ? first.syncedAt : second.syncedAt,
    malformedIds: [...first.malformedIds, ...second.malformedIds],
  };
}

export function getLoadedData<TData>(state: LoadState<TData>): TData | null {
  return state.status === "ready" ? state.data : null;
}
