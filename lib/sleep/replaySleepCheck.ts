import type { ReplayResult } from "../../domain/queue/queueItem";
import { createSleepCheck, type SleepCheckAction } from "../../domain/sleep/sleepCheck";
import type { FacilityClient } from "../firebase/client";
import { createDocumentOnce } from "../firebase/createDocumentOnce";

export function replaySleepCheck(client: FacilityClient, action: SleepCheckAction): Promise<ReplayResult> {
  return createDocumentOnce(client, "sleepChecks", createSleepCheck(action));
}
