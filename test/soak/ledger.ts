import type { QueueItem } from "../../domain/queue/queueItem";

export type RecordedAction = Pick<QueueItem, "action" | "sync">;

/** Every action as it was made, with the last state that its user was shown. No fault can reach it. */
export function createLedger() {
  const itemsById = new Map<string, RecordedAction>();
  return {
    itemsById,

    recordItems(items: RecordedAction[]) {
      for (const { action, sync } of items)
        itemsById.set(action.id, { action: itemsById.get(action.id)?.action ?? action, sync });
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
