import { createStore } from "zustand/vanilla";
import { identitySchema, type Credentials, type Identity } from "../domain/account/credentials";
import { isUnsynced } from "../domain/queue/queueItem";
import { signInStaffUser, signOutUser, watchSignedInUid } from "../lib/account/auth";
import { readStoredValue } from "../utils/storage";
import { clearStoredResults } from "./cacheStorage";
import { openUserSession, type SessionDependencies, type UserSession } from "./userSession";

const IDENTITY_STORAGE_KEY = "plumlet:identity:v1";

export type SignOutReason = "requested" | "expired" | "disabled";

export interface SignedOutState {
  status: "signedOut";
  reason: SignOutReason | null;
  /** Unsynced actions that stay on the device until their author signs in again. */
  keptActionCount: number;
}

export type SignInState =
  { status: "restoring" } | SignedOutState | { status: "signedIn"; session: UserSession };

export function createSignInStore(dependencies: SessionDependencies) {
  const { firebase, storage } = dependencies;
  const store = createStore<SignInState>(() => ({ status: "restoring" }));
  let signOutCompletion: Promise<unknown> = Promise.resolve();

  async function startSession(identity: Identity): Promise<void> {
    store.setState({ status: "signedIn", session: await openUserSession(dependencies, identity) }, true);
  }

  /** Clears cached children's data and keeps the queue. */
  async function endSession(reason: SignOutReason): Promise<void> {
    const state = store.getState();
    if (state.status !== "signedIn") return;
    const keptActionCount = state.session.queue.store.getState().items.filter(isUnsynced).length;
    store.setState({ status: "signedOut", reason, keptActionCount }, true);
    // An expired session has no Auth user of its own: either there is none, or another browser tab's has replaced it.
    const authSignOut = reason === "expired" ? null : signOutUser(firebase);
    signOutCompletion = Promise.allSettled([
      state.session.close(),
      storage.multiRemove([IDENTITY_STORAGE_KEY]),
      clearStoredResults(storage),
      authSignOut,
    ]);
    await signOutCompletion;
  }

  return {
    store,
    signOut: endSession,

    /**
     * Opens the stored session without waiting for Firebase Auth, whose first answer needs the network or its
     * timeout. Auth ends the session afterwards if it disagrees. Returns a function that stops watching Auth.
     */
    async restoreSession(): Promise<() => void> {
      const identity = await readStoredValue(storage, IDENTITY_STORAGE_KEY, identitySchema);
      if (identity) await startSession(identity);
      else store.setState({ status: "signedOut", reason: null, keptActionCount: 0 }, true);

      return watchSignedInUid(firebase, (uid) => {
        const state = store.getState();
        if (state.status === "signedIn" && state.session.client.uid !== uid) void endSession("expired");
      });
    },

    async signIn(credentials: Credentials): Promise<void> {
      await signOutCompletion;
      const identity = await signInStaffUser(firebase, credentials);
      // With full storage the session still works; it only does not survive a restart.
      await storage.setItem(IDENTITY_STORAGE_KEY, JSON.stringify(identity)).catch(() => undefined);
      await startSession(identity);
    },
  };
}

export type SignInStore = ReturnType<typeof createSignInStore>;
