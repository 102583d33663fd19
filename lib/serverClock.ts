import { httpsCallable } from "firebase/functions";
import * as v from "valibot";
import type { Clock } from "../services/clock";
import { readStoredValue, type KeyValueStorage } from "../utils/storage";
import type { FirebaseClient } from "./firebase/client";
import { applyTimeout } from "./firebase/timeout";

const OFFSET_STORAGE_KEY = "plumlet:clockOffset:v1";

export async function fetchServerTime({ functions }: FirebaseClient): Promise<number> {
  return v.parse(v.number(), (await applyTimeout(httpsCallable(functions, "serverTime")())).data);
}

/** The device's clock, corrected by the server's. The correction is stored, so it also holds after an offline start. */
export function createServerClock(fetchTime: () => Promise<number>, storage: KeyValueStorage): Clock {
  let offsetMs = 0;
  const restoredOffset = readStoredValue(storage, OFFSET_STORAGE_KEY, v.number()).then((storedOffsetMs) => {
    offsetMs = storedOffsetMs ?? 0;
  });

  async function measureOffset(): Promise<void> {
    await restoredOffset;
    const sentAtMs = Date.now();
    const serverTimeMs = await fetchTime();
    // The server read its clock between the request and the reply, which bounds the true offset. The bound nearest
    // to zero is taken, so that a slow reply never moves a clock that is right.
    const minimumOffsetMs = serverTimeMs - Date.now();
    const maximumOffsetMs = serverTimeMs - sentAtMs;
    offsetMs = Math.min(Math.max(0, minimumOffsetMs), maximumOffsetMs);
    await storage.setItem(OFFSET_STORAGE_KEY, JSON.stringify(offsetMs));
  }

  return {
    getNow: () => new Date(Date.now() + offsetMs),
    // Without a connection the last measured offset stays in force.
    synchronize: () => measureOffset().catch(() => undefined),
  };
}
