import type { PushPayload, PushPriority } from "../../services/pushGateway";
import { getFunctionUrl } from "../emulatorSettings";

export interface RecordedPush {
  payload: PushPayload;
  priority: PushPriority;
  sentAtMs: number;
}

/** The local sender refuses any token with this prefix, to simulate a provider failure. */
export const FAILING_TOKEN_PREFIX = "failing-";

/** Every push that the local sender accepted for `token`, oldest first. */
export async function fetchPushes(token: string, host?: string): Promise<RecordedPush[]> {
  const response = await fetch(`${getFunctionUrl("devPushLog", host)}?token=${encodeURIComponent(token)}`);
  if (!response.ok) throw new Error(`devPushLog answered status=${response.status}.`);
  return (await response.json()) as RecordedPush[];
}
