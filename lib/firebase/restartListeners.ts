import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { FirebaseClient } from "./client";

/** Reopens the listen stream at once. On a phone the SDK gets no network events and backs off for up to a minute. */
export async function restartListeners({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
