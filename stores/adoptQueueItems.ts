import type { QueueItem } from "../domain/queue/queueItem";
import type { ActionQueue } from "./actionQueue";

/** Queues a colleague's unsynced `items` as the actions of `uid`. Each keeps its id, so the colleague's replay is skipped. */
export function adoptQueueItems(queue: ActionQueue, items: readonly QueueItem[], uid: string): void {
  for (const { action, label } of items) {
    const isAdopted = queue.store.getState().items.some((item) => item.action.id === action.id);
    if (!isAdopted) queue.enqueueAction({ ...action, authorId: uid }, label);
  }
}
