import { deleteApp } from "firebase/app";
import { inMemoryPersistence, updateCurrentUser, type User } from "firebase/auth";
import { disableNetwork } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import type { StoreApi } from "zustand/vanilla";
import { createEmulatorClient } from "../../dev/emulatorClient";
import { createServerClock, fetchServerTime } from "../../lib/serverClock";
import type { Clock } from "../../services/clock";
import { createSignInStore } from "../../stores/signInStore";
import { createMemoryStorage } from "../support/memoryStorage";
import { startFaultProxy, type ProxyMode } from "./faultProxy";

export interface DeviceConditions {
  /** Only `offline` is reported to the app. The other faults are Wi-Fi that leads nowhere. */
  network: ProxyMode | "offline";
  clockSkewMs: number;
}

/** What survives when the process is killed. */
export interface PersistedState {
  storedValues: [key: string, value: string][];
  authUser: User | null;
}

function getProxyMode({ network }: DeviceConditions): ProxyMode {
  return network === "offline" ? "dropped" : network;
}

/** The release clock, on a device whose own time is `clockSkewMs` ahead. */
function createSkewedClock(firebase, storage, conditions: StoreApi<DeviceConditions>): Clock {
  const getSkewMs = () => conditions.getState().clockSkewMs;
  const clock = createServerClock(async () => (await fetchServerTime(firebase)) - getSkewMs(), storage);
  return { ...clock, getNow: () => new Date(clock.getNow().getTime() + getSkewMs()) };
}

/** Starts the app's real data layer, without its screens, behind a fault proxy of its own. */
export async function launchAppProcess(conditions: StoreApi<DeviceConditions>, persisted: PersistedState) {
  const proxy = await startFaultProxy(getProxyMode(conditions.getState()));
  const stopProxyUpdates = conditions.subscribe((state) => proxy.setMode(getProxyMode(state)));
  const firebase = createEmulatorClient({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    ports: proxy.ports,
  });
  await updateCurrentUser(firebase.auth, persisted.authUser);
  const storage = createMemoryStorage();
  for (const [key, value] of persisted.storedValues) storage.values.set(key, value);

  function watchNetwork(listener: (isConnected: boolean) => void) {
    const isConnected = ({ network }: DeviceConditions) => network !== "offline";
    listener(isConnected(conditions.getState()));
    return conditions.subscribe((state, previous) => {
      if (isConnected(state) !== isConnected(previous)) listener(isConnected(state));
    });
  }

  const clock = createSkewedClock(firebase, storage, conditions);
  const signInStore = createSignInStore({ firebase, clock, storage, watchNetwork });
  const stopAuthWatch = await signInStore.restoreSession();

  function getSession() {
    const state = signInStore.store.getState();
    return state.status === "signedIn" ? state.session : null;
  }

  return {
    firebase,
    clock,
    proxy,
    signInStore,
    getSession,

    /** Storage is copied and the network cut first, so the clean-up that follows saves nothing. */
    async kill(): Promise<PersistedState> {
      const persistedState = { storedValues: [...storage.values], authUser: firebase.auth.currentUser };
      stopProxyUpdates();
      proxy.setMode("dropped");
      stopAuthWatch();
      await getSession()?.close();
      // Lets a listener restart in progress finish, since it would throw on a deleted app.
      await disableNetwork(firebase.firestore);
      await deleteApp(firebase.auth.app);
      proxy.close();
      return persistedState;
    },
  };
}
