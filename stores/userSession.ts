import type { Identity } from "../domain/account/credentials";
import { isUnsynced } from "../domain/queue/queueItem";
import type { FacilityClient, FirebaseClient } from "../lib/firebase/client";
import { watchSource } from "../lib/firebase/readSource";
import { restartListeners } from "../lib/firebase/restartListeners";
import { getStaffUserSource } from "../lib/office/sources";
import { diagnoseDenial } from "../lib/queue/diagnoseDenial";
import { replayAction } from "../lib/queue/replayAction";
import type { Clock } from "../services/clock";
import type { KeyValueStorage } from "../utils/storage";
import { openActionQueue } from "./actionQueue";
import { createCacheStorage } from "./cacheStorage";
import { createConnectionStore, selectIsOnline } from "./connectionStore";
import { createDataCache } from "./dataCache";
import { startQueueRunner } from "./queueRunner";
import { createQueueStorage } from "./queueStorage";
import { startReconnectTimer } from "./reconnectTimer";

/** Longer than the SDK takes to notice a dead stream, so a device still online by then has had the snapshot. */
const COMMITTED_RETENTION_MS = 90_000;
const CLEANUP_INTERVAL_MS = 15_000;

export interface SessionDependencies {
  firebase: FirebaseClient;
  clock: Clock;
  storage: KeyValueStorage;
  watchNetwork(listener: (isConnected: boolean) => void): () => void;
}

/** Starts everything that lives from sign-in to sign-out: the queue, the cache and the connection state. */
export async function openUserSession(
  { firebase, clock, storage, watchNetwork }: SessionDependencies,
  identity: Identity,
) {
  const client: FacilityClient = { ...firebase, ...identity };
  const queue = await openActionQueue(createQueueStorage(storage, identity.facilityId), identity.uid);
  const cache = createDataCache(createCacheStorage(storage, identity), clock, (source, observer) =>
    watchSource(client, source, observer),
  );
  const connection = createConnectionStore();
  let onlineSince = clock.getNow();

  const runner = startQueueRunner(queue, clock, async (action) => {
    const attempt = await replayAction(client, action);
    connection.setState({ hasReplayFailed: attempt.status === "retry" && attempt.isNetworkFailure });
    return diagnoseDenial(attempt, action, clock);
  });

  const stopConnectionWatch = connection.subscribe((state, previous) => {
    if (state.isListening && !previous.isListening) runner.skipBackoff();
    // The stream may have hung together with the replay.
    if (!state.hasReplayFailed && previous.hasReplayFailed) void restartListeners(firebase);
    if (selectIsOnline(state) && !selectIsOnline(previous)) {
      onlineSince = clock.getNow();
      void clock.synchronize();
    }
  });

  const stopReconnectTimer = startReconnectTimer(connection, () => void restartListeners(firebase));

  const stopStreamWatch = watchSource(client, getStaffUserSource(identity.uid), {
    onResult() {
      // A stream that reconnects proves that there is a network, even if the event that says so was missed.
      connection.setState(({ hasNetwork, isListening }) => ({
        isListening: true,
        hasNetwork: hasNetwork || !isListening,
      }));
      // This document grants access, so a denial may no longer hold, such as once an issued password is replaced.
      queue.retryDeniedActions();
    },
    onDisconnect: () => connection.setState({ isListening: false }),
    onError: () => connection.setState({ isListening: true }),
  });

  const stopNetworkWatch = watchNetwork((hasNetwork) => {
    connection.setState({ hasNetwork });
    if (!hasNetwork) return;
    runner.skipBackoff();
    void clock.synchronize();
    if (!connection.getState().isListening) void restartListeners(firebase);
  });

  const cleanupTimer = setInterval(() => {
    const cutoff = new Date(clock.getNow().getTime() - COMMITTED_RETENTION_MS);
    if (!selectIsOnline(connection.getState()) || onlineSince > cutoff) return;
    queue.removeItems(({ sync }) => sync.status === "committed" && sync.committedAt < cutoff);
  }, CLEANUP_INTERVAL_MS);

  return {
    client,
    queue,
    cache,
    connection,

    /** Stops all listeners and timers. Unsynced actions stay in storage. */
    async close(): Promise<void> {
      clearInterval(cleanupTimer);
      stopNetworkWatch();
      stopStreamWatch();
      stopReconnectTimer();
      stopConnectionWatch();
      runner.stop();
      cache.close();
      queue.removeItems((item) => !isUnsynced(item));
      await queue.waitForStorage();
    },
  };
}

export type UserSession = Awaited<ReturnType<typeof openUserSession>>;
