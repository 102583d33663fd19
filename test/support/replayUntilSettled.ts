import { replayAction } from "../../lib/queue/replayAction";
import { waitUntil } from "./waitUntil";

/** Replays as the queue does: again after an unknown outcome. */
export function replayUntilSettled(client, action) {
  return waitUntil(async () => {
    const attempt = await replayAction(client, action);
    return attempt.status !== "retry" && attempt;
  });
}
