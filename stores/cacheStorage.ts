import * as v from "valibot";
import type { Identity } from "../domain/account/credentials";
import { instantSchema, type LocalDate } from "../domain/schemas";
import type { DataSource, StoredDocument } from "../lib/firebase/dataSource";
import { listStorageKeys, readStoredValue, type KeyValueStorage } from "../utils/storage";

const KEY_PREFIX = "plumlet:cache:v1:";
const DATED_KEY_PREFIX = `${KEY_PREFIX}dated:`;

export interface StoredResult {
  documents: StoredDocument[];
  malformedIds: string[];
  syncedAt: Date;
}

async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty list on Android.
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Removes every user's cached results. */
export async function clearStoredResults(storage: KeyValueStorage): Promise<void> {
  await removeKeys(storage, await listStorageKeys(storage, KEY_PREFIX));
}

export function createCacheStorage(storage: KeyValueStorage, { facilityId, uid }: Identity) {
  function getStorageKey({ retention }: DataSource, sourceKey: string): string {
    const prefix = typeof retention === "object" ? `${DATED_KEY_PREFIX}${retention.date}:` : KEY_PREFIX;
    return `${prefix}${uid}:${facilityId}:${sourceKey}`;
  }

  function readKey(source: DataSource, sourceKey: string) {
    const schema = v.object({
      documents: v.array(v.looseObject({ id: v.string() })),
      malformedIds: v.array(v.string()),
      syncedAt: instantSchema,
    });
    return readStoredValue(storage, getStorageKey(source, sourceKey), schema);
  }

  async function readSuperset(source: DataSource): Promise<StoredResult | null> {
    const { superset } = source;
    const result = superset ? await readKey(source, superset.key) : null;
    return superset && result
      ? { ...result, documents: result.documents.filter(superset.includes), malformedIds: [] }
      : null;
  }

  return {
    /** The newer of the source's own stored result and its superset's. Null when neither is readable. */
    async readResult(source: DataSource): Promise<StoredResult | null> {
      const [own, wider] = await Promise.all([readKey(source, source.key), readSuperset(source)]);
      const result = own && wider ? (wider.syncedAt > own.syncedAt ? wider : own) : (own ?? wider);
      const documents = v.safeParse(v.array(source.schema), result?.documents);
      return result && documents.success ? { ...result, documents: documents.output } : null;
    },

    writeResult: (source: DataSource, result: StoredResult) =>
      storage.setItem(getStorageKey(source, source.key), JSON.stringify(result)),
    removeResult: (source: DataSource) => storage.multiRemove([getStorageKey(source, source.key)]),

    async evictResultsBefore(date: LocalDate): Promise<void> {
      const keys = await listStorageKeys(storage, DATED_KEY_PREFIX);
      await removeKeys(
        storage,
        keys.filter((key) => key < `${DATED_KEY_PREFIX}${date}`),
      );
    },
  };
}

export type CacheStorage = ReturnType<typeof createCacheStorage>;
