import { getLaneKey, type Action } from "../domain/queue/action";
import type { SyncState } from "../domain/queue/queueItem";
import { selectIsOnline } from "./connectionStore";
import type { UserSession } from "./userSession";

type LaneResult = "drained" | "refused" | "offline";

/** Resolves once the server holds every queued action in the lane of `action`, or with the reason why it cannot. */
export function waitForLane(
  { queue, connection }: Pick<UserSession, "queue" | "connection">,
  action: Action,
): Promise<LaneResult> {
  const hasItemWithStatus = (status: SyncState["status"]) =>
    queue.store
      .getState()
      .items.some((item) => item.sync.status === status && getLaneKey(item.action) === getLaneKey(action));

  function getResult(): LaneResult | null {
    if (hasItemWithStatus("refused")) return "refused";
    if (!hasItemWithStatus("pending")) return "drained";
    return selectIsOnline(connection.getState()) ? null : "offline";
  }

  return new Promise((resolve) => {
    const unsubscribers = [queue.store.subscribe(checkLane), connection.subscribe(checkLane)];
    function checkLane(): void {
      const result = getResult();
      if (!result) return;
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve(result);
    }
    checkLane();
  });
}
