import { isUnsynced, selectLaneHeads } from "../domain/queue/queueItem";
import type { ActionKind } from "../domain/queue/action";
import type { ActionQueue } from "./actionQueue";

/** Resolves once a document's lane has nothing left to replay: with true unless the server refused an action. */
export function waitForLane(queue: ActionQueue, kind: ActionKind, documentId: string): Promise<boolean> {
  return new Promise((resolve) => {
    function checkLane(): void {
      const laneItems = queue.store
        .getState()
        .items.filter(({ action }) => action.kind === kind && action.documentId === documentId);
      if (selectLaneHeads(laneItems).length > 0) return;
      unsubscribe();
      resolve(!laneItems.some(isUnsynced));
    }
    const unsubscribe = queue.store.subscribe(checkLane);
    checkLane();
  });
}
