import { createStore } from "zustand/vanilla";
import type { LocalDate } from "../domain/schemas";
import type { DataSource, StoredDocument } from "../lib/firebase/dataSource";
import { describeError, isPermissionError } from "../lib/firebase/errors";
import type { SourceObserver } from "../lib/firebase/readSource";
import type { Clock } from "../services/clock";
import type { CacheStorage } from "./cacheStorage";
import { LOADING, type LoadState } from "./loadState";

/** An unused listener stays open this long, so that returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 30_000;
/** A burst of snapshots is stored once. */
const PERSIST_DELAY_MS = 250;

const NOT_CACHED_MESSAGE =
  "This has not been saved on this device yet. It will appear when you are back online.";

type SourceState = LoadState<StoredDocument[]>;

export interface CacheState {
  statesByKey: Record<string, SourceState>;
  /** True while storage refuses writes, so that an offline start would show old data. */
  hasWriteFailed: boolean;
}

interface Subscription {
  source: DataSource;
  subscriberCount: number;
  /** Resolves once the stored result, if any, is in the store. */
  restored: Promise<void>;
  stopListener?: () => void;
  idleTimer?: ReturnType<typeof setTimeout>;
  persistTimer?: ReturnType<typeof setTimeout>;
}

type WatchSource = (source: DataSource, observer: SourceObserver<StoredDocument>) => () => void;

/** Shares one listener per source, and serves the stored result until the server answers. */
export function createDataCache(storage: CacheStorage, clock: Clock, watchSource: WatchSource) {
  const store = createStore<CacheState>(() => ({ statesByKey: {}, hasWriteFailed: false }));
  const subscriptionsByKey = new Map<string, Subscription>();

  function getSourceState({ key }: DataSource): SourceState {
    return store.getState().statesByKey[key] ?? LOADING;
  }

  function setSourceState({ key }: DataSource, state: SourceState): void {
    if (subscriptionsByKey.has(key))
      store.setState(({ statesByKey }) => ({ statesByKey: { ...statesByKey, [key]: state } }));
  }

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => store.setState({ hasWriteFailed: false }),
      () => store.setState({ hasWriteFailed: true }),
    );
  }

  function persistSource(source: DataSource): void {
    const state = getSourceState(source);
    if (state.status !== "ready" || source.retention === "memory") return;
    trackWrite(
      storage.writeResult(source, {
        documents: state.data,
        malformedIds: state.malformedIds,
        syncedAt: state.syncedAt,
      }),
    );
  }

  async function restoreSource(source: DataSource): Promise<void> {
    const result = await storage.readResult(source);
    if (!result || getSourceState(source).status !== "loading") return;
    setSourceState(source, {
      status: "ready",
      data: result.documents,
      isLive: false,
      syncedAt: result.syncedAt,
      malformedIds: result.malformedIds,
    });
  }

  function startListener(subscription: Subscription): void {
    const { source } = subscription;
    const retryListener = () => {
      setSourceState(source, LOADING);
      startListener(subscription);
    };
    subscription.stopListener?.();
    subscription.stopListener = watchSource(source, {
      onResult({ documents, malformedIds }) {
        const isFirstResult = getSourceState(source).status !== "ready";
        setSourceState(source, {
          status: "ready",
          data: documents,
          isLive: true,
          syncedAt: clock.getNow(),
          malformedIds,
        });
        if (isFirstResult) return persistSource(source);
        subscription.persistTimer ??= setTimeout(() => {
          subscription.persistTimer = undefined;
          persistSource(source);
        }, PERSIST_DELAY_MS);
      },

      async onDisconnect() {
        const state = getSourceState(source);
        if (state.status === "ready")
          return setSourceState(source, state.isLive ? { ...state, isLive: false } : state);
        await subscription.restored;
        if (getSourceState(source).status === "loading")
          setSourceState(source, {
            status: "failed",
            reason: "offline",
            message: NOT_CACHED_MESSAGE,
            retry: retryListener,
          });
      },

      onError(error) {
        if (isPermissionError(error)) trackWrite(storage.removeResult(source));
        // The next subscriber may have access again, and must not inherit this error.
        if (subscription.subscriberCount === 0) return closeSubscription(subscription);
        setSourceState(source, {
          status: "failed",
          reason: "error",
          message: describeError(error),
          retry: retryListener,
        });
      },
    });
  }

  function openSubscription(source: DataSource): Subscription {
    const subscription = { source, subscriberCount: 0, restored: restoreSource(source) };
    subscriptionsByKey.set(source.key, subscription);
    startListener(subscription);
    return subscription;
  }

  function closeSubscription(subscription: Subscription): void {
    subscription.stopListener?.();
    clearTimeout(subscription.idleTimer);
    clearTimeout(subscription.persistTimer);
    subscriptionsByKey.delete(subscription.source.key);
    const statesByKey = { ...store.getState().statesByKey };
    delete statesByKey[subscription.source.key];
    store.setState({ statesByKey });
  }

  function releaseSubscription(subscription: Subscription): void {
    subscription.subscriberCount -= 1;
    if (subscription.subscriberCount > 0 || subscriptionsByKey.get(subscription.source.key) !== subscription)
      return;
    const state = getSourceState(subscription.source);
    if (state.status === "failed" && state.reason === "error") return closeSubscription(subscription);
    subscription.idleTimer = setTimeout(() => closeSubscription(subscription), IDLE_TIMEOUT_MS);
  }

  return {
    store,
    evictResultsBefore: (date: LocalDate) => trackWrite(storage.evictResultsBefore(date)),

    /** Keeps `store.statesByKey[source.key]` current until the returned function is called. */
    subscribeToSource(source: DataSource): () => void {
      const subscription = subscriptionsByKey.get(source.key) ?? openSubscription(source);
      subscription.subscriberCount += 1;
      clearTimeout(subscription.idleTimer);
      return () => releaseSubscription(subscription);
    },

    close: () => subscriptionsByKey.forEach(closeSubscription),
  };
}
