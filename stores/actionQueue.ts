import { createStore } from "zustand/vanilla";
import type { Action } from "../domain/queue/action";
import {
  hasRefusalType,
  isItemUndone,
  isUnsynced,
  selectLaneTail,
  type QueueItem,
  type SyncState,
} from "../domain/queue/queueItem";
import type { QueueStorage } from "./queueStorage";

export interface QueueState {
  /** The signed-in user's items, oldest first. */
  items: QueueItem[];
  /** Unsynced items that other users left on this device. Only their author can replay them. */
  colleagueItems: QueueItem[];
  unreadableKeys: string[];
  /** Ids of actions that storage refused, which therefore exist only in memory. */
  unstoredActionIds: string[];
}

const PENDING: SyncState = { status: "pending" };

/** Opens one user's persistent list of actions. `queueRunner.ts` sends them. */
export async function openActionQueue(storage: QueueStorage, uid: string) {
  const stored = await storage.readItems();
  const isOwnItem = (item: QueueItem) => item.action.authorId === uid;
  const store = createStore<QueueState>(() => ({
    items: stored.items.filter(isOwnItem),
    colleagueItems: stored.items.filter((item) => !isOwnItem(item) && isUnsynced(item)),
    unreadableKeys: stored.unreadableKeys,
    unstoredActionIds: [],
  }));
  let lastSequence = stored.items.at(-1)?.sequence ?? 0;
  // Chaining keeps storage operations in order, so that a slow write cannot restore a removed item.
  let storageOperations = Promise.resolve();

  function setStored(actionId: string, isStored: boolean): void {
    const { unstoredActionIds } = store.getState();
    if (unstoredActionIds.includes(actionId) !== isStored) return;
    store.setState({
      unstoredActionIds: isStored
        ? unstoredActionIds.filter((id) => id !== actionId)
        : [...unstoredActionIds, actionId],
    });
  }

  function persistItem(item: QueueItem): void {
    storageOperations = storageOperations
      .then(() => storage.writeItem(item))
      .then(
        () => setStored(item.action.id, true),
        () => setStored(item.action.id, !isUnsynced(item)),
      );
  }

  function findItem(actionId: string): QueueItem | undefined {
    return store.getState().items.find((item) => item.action.id === actionId);
  }

  function updateItem(actionId: string, changes: Partial<QueueItem>): void {
    const item = findItem(actionId);
    if (!item) return;
    const updatedItem = { ...item, ...changes };
    persistItem(updatedItem);
    store.setState(({ items }) => ({ items: items.map((other) => (other === item ? updatedItem : other)) }));
  }

  function removeItems(shouldRemove: (item: QueueItem) => boolean): void {
    const { items } = store.getState();
    const removedItems = items.filter(shouldRemove);
    if (removedItems.length === 0) return;
    // An item that storage fails to remove returns after a restart in its last stored state, which is harmless.
    storageOperations = storageOperations
      .then(() => storage.removeItems(removedItems))
      .catch(() => undefined);
    store.setState({ items: items.filter((item) => !shouldRemove(item)) });
    for (const item of removedItems) setStored(item.action.id, true);
  }

  /** A refused action that its author has undone needs no decision. The undo still replays, as a no-op. */
  function removeUndoneRefusals(): void {
    const { items } = store.getState();
    removeItems((item) => item.sync.status === "refused" && isItemUndone(items, item));
  }

  function getLaneTail(actionId: string): QueueItem[] {
    const item = findItem(actionId);
    return item ? selectLaneTail(store.getState().items, item) : [];
  }

  /** Retries `actionId` and the refused actions after it in its lane, which may have failed because of it. */
  function retryAction(actionId: string): void {
    for (const { action, sync } of getLaneTail(actionId))
      if (sync.status === "refused") updateItem(action.id, { sync: PENDING });
  }

  return {
    store,
    removeItems,
    retryAction,

    enqueueAction(action: Action, label: string, sync: SyncState = PENDING): void {
      lastSequence += 1;
      const item = { sequence: lastSequence, label, action, sync };
      persistItem(item);
      store.setState(({ items }) => ({ items: [...items, item] }));
      removeUndoneRefusals();
    },

    setSyncState(actionId: string, sync: SyncState): void {
      updateItem(actionId, { sync });
      removeUndoneRefusals();
    },

    retryDeniedActions(): void {
      for (const item of store.getState().items)
        if (hasRefusalType(item, "denied")) updateItem(item.action.id, { sync: PENDING });
    },

    /** Caps the time of `actionId` and of the actions after it in its lane at `now`, and retries them. */
    restampAction(actionId: string, now: Date): void {
      const laneItems = getLaneTail(actionId);
      // An undo names its stamp by time, so an undone stamp keeps its own.
      const aheadItems = laneItems.filter((item) => item.action.at > now && !isItemUndone(laneItems, item));
      for (const { action } of aheadItems) updateItem(action.id, { action: { ...action, at: now } });
      retryAction(actionId);
    },

    /** Replaces the action that has the same id, keeping its position in the lane, and retries it if it was refused. */
    reviseAction(action: Action, label: string): void {
      updateItem(action.id, { action, label });
      retryAction(action.id);
    },

    discardAction: (actionId: string) => removeItems((item) => item.action.id === actionId),

    /** Resolves once every change made so far has reached storage or failed to. */
    waitForStorage: () => storageOperations,

    async discardUnreadableItems(): Promise<void> {
      await storage.removeKeys(store.getState().unreadableKeys);
      store.setState({ unreadableKeys: [] });
    },
  };
}

export type ActionQueue = Awaited<ReturnType<typeof openActionQueue>>;
