import { createStore } from "zustand/vanilla";
import type { Credentials } from "../../domain/account/credentials";
import { selectLaneHeads } from "../../domain/queue/queueItem";
import { isNetworkError } from "../../lib/firebase/errors";
import { launchAppProcess, type DeviceConditions, type PersistedState } from "./appProcess";
import type { Ledger } from "./ledger";

const NORMAL_CONDITIONS: DeviceConditions = { network: "healthy", clockSkewMs: 0 };

/** A tablet that `users` take turns on. It outlives its app processes, and reports their queues to `ledger`. */
export async function createSoakDevice(users: Credentials[], ledger: Ledger) {
  const conditions = createStore(() => NORMAL_CONDITIONS);
  let userIndex = 0;
  let signInAttempt: Promise<void> | null = null;

  async function launchApp(persisted: PersistedState) {
    const launchedApp = await launchAppProcess(conditions, persisted);
    const watchQueue = () =>
      launchedApp.getSession()?.queue.store.subscribe(({ items }) => ledger.recordItems(items));
    launchedApp.signInStore.store.subscribe(watchQueue);
    watchQueue();
    return launchedApp;
  }

  let app = await launchApp({ storedValues: [], authUser: null });
  const listQueueItems = () => app.getSession()?.queue.store.getState().items ?? [];

  return {
    setConditions: conditions.setState,
    resetConditions: () => conditions.setState(NORMAL_CONDITIONS),
    isReachable: () => conditions.getState().network === "healthy",
    getApp: () => app,
    getSession: () => app.getSession(),
    countPendingLanes: () => selectLaneHeads(listQueueItems()).length,
    listRefusedItems: () => listQueueItems().filter(({ sync }) => sync.status === "refused"),

    /** Does not wait, so that the other devices go on. After a network failure the device stays signed out. */
    startSignIn() {
      if (app.getSession() || signInAttempt) return;
      const signingInApp = app;
      const attempt = signingInApp.signInStore
        .signIn(users[userIndex])
        .catch((error) => {
          if (attempt === signInAttempt && !isNetworkError(error)) throw error;
        })
        .finally(() => {
          if (attempt === signInAttempt) signInAttempt = null;
        });
      signInAttempt = attempt;
    },

    /** Signs out, so that the next sign-in is the next user's. */
    async changeUser() {
      userIndex = (userIndex + 1) % users.length;
      await app.signInStore.signOut("requested");
    },

    async restartApp() {
      signInAttempt = null;
      app = await launchApp(await app.kill());
    },
  };
}

export type SoakDevice = Awaited<ReturnType<typeof createSoakDevice>>;
