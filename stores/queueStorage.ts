import { queueItemSchema, type QueueItem } from "../domain/queue/queueItem";
import { listStorageKeys, readStoredValue, type KeyValueStorage } from "../utils/storage";
import { clearStoredResults } from "./cacheStorage";

export interface StoredQueue {
  /** Every user's items at this facility, oldest first. */
  items: QueueItem[];
  /** Keys whose value is corrupt. They stay in storage until the user dismisses the message. */
  unreadableKeys: string[];
}

/** Stores one item per key, so that a write costs the same for any queue length and corruption loses one item at most. */
export function createQueueStorage(storage: KeyValueStorage, facilityId: string) {
  const keyPrefix = `plumlet:queue:v1:${facilityId}:`;
  const getItemKey = ({ action }: QueueItem) => `${keyPrefix}${action.authorId}:${action.id}`;

  return {
    async readItems(): Promise<StoredQueue> {
      const keys = await listStorageKeys(storage, keyPrefix);
      const values = await Promise.all(keys.map((key) => readStoredValue(storage, key, queueItemSchema)));
      return {
        items: values
          .filter((item) => item !== null)
          .sort((first, second) => first.sequence - second.sequence),
        unreadableKeys: keys.filter((_, index) => values[index] === null),
      };
    },

    async writeItem(item: QueueItem): Promise<void> {
      const json = JSON.stringify(item);
      try {
        await storage.setItem(getItemKey(item), json);
      } catch {
        // Storage is full. Cached results can be fetched again, and an action cannot.
        await clearStoredResults(storage);
        await storage.setItem(getItemKey(item), json);
      }
    },

    removeItems: (items: QueueItem[]) => storage.multiRemove(items.map(getItemKey)),
    removeKeys: (keys: string[]) => storage.multiRemove(keys),
  };
}

export type QueueStorage = ReturnType<typeof createQueueStorage>;
