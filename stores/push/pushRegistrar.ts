import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import type { Identity } from "../../domain/account/credentials";
import { registrationKeySchema } from "../../domain/push/pushRegistration";
import type { PushTokenApi } from "../../lib/push/pushTokens";
import type { PushReceiver, PushRegistration } from "../../services/pushGateway";
import { readStoredValue, type KeyValueStorage } from "../../utils/storage";

const STORAGE_KEY = "plumlet:pushRegistration:v1";
export const RETRY_DELAY_MS = 5_000;

const storedKeySchema = v.object({ ...registrationKeySchema.entries, uid: v.string() });

/** `pending` means that the server does not hold the latest change yet. */
export type PushStatus = "pending" | "on" | "off" | "denied";

interface RegistrarDependencies {
  pushGateway: PushReceiver;
  tokenApi: PushTokenApi;
  storage: KeyValueStorage;
  createId(): string;
}

interface SubscriptionRequest {
  subscriber: Identity | null;
  /** Kept across retries, so that the user is asked for permission once. */
  registration?: PushRegistration;
}

/** Keeps this device's token on the subscriber's staff document and on nobody else's, retrying until that holds. */
export function createPushRegistrar({ pushGateway, tokenApi, storage, createId }: RegistrarDependencies) {
  const store = createStore<{ status: PushStatus }>(() => ({ status: "pending" }));
  let latestRequest: SubscriptionRequest | null = null;
  // Chaining keeps a release from overtaking the registration that it undoes.
  let operations = Promise.resolve();

  /** Releases the token unless it is `uid`'s. Returns the key of the registration that remains. */
  async function releaseUnlessHeldBy(uid: string | null) {
    const storedKey = await readStoredValue(storage, STORAGE_KEY, storedKeySchema);
    if (!storedKey || storedKey.uid === uid) return storedKey;
    await tokenApi.releaseToken(storedKey);
    await storage.multiRemove([STORAGE_KEY]);
    return null;
  }

  async function applyRequest(request: SubscriptionRequest): Promise<PushStatus> {
    const keptKey = await releaseUnlessHeldBy(request.subscriber?.uid ?? null);
    if (!request.subscriber) return "off";
    request.registration ??= await pushGateway.register();
    if (request.registration.status === "denied") {
      store.setState({ status: "denied" });
      await releaseUnlessHeldBy(null);
      return "denied";
    }
    const { facilityId, uid } = request.subscriber;
    const key = keptKey ?? { facilityId, uid, registrationId: createId() };
    // Stored first, so that a token never reaches the server without the means to release it.
    await storage.setItem(STORAGE_KEY, JSON.stringify(key));
    await tokenApi.saveToken(key, { uid, token: request.registration.token });
    return "on";
  }

  function runRequest(request: SubscriptionRequest): void {
    operations = operations.then(async () => {
      if (request !== latestRequest) return;
      try {
        const status = await applyRequest(request);
        if (request === latestRequest) store.setState({ status });
      } catch {
        setTimeout(() => runRequest(request), RETRY_DELAY_MS);
      }
    });
  }

  return {
    store,

    /** Directs this device's pushes to `subscriber`, or to nobody when it is null. */
    setSubscriber(subscriber: Identity | null): void {
      latestRequest = { subscriber };
      store.setState({ status: "pending" });
      runRequest(latestRequest);
    },
  };
}

export type PushRegistrar = ReturnType<typeof createPushRegistrar>;
