import * as v from "valibot";
import { openActionQueue } from "../../stores/actionQueue";
import { createCacheStorage } from "../../stores/cacheStorage";
import { createConnectionStore } from "../../stores/connectionStore";
import { createDataCache } from "../../stores/dataCache";
import { createQueueStorage } from "../../stores/queueStorage";

const IDENTITY = { facilityId: "maple-lane", uid: "noor" };

const MATCHERS_BY_OPERATOR = {
  "==": (actual, expected) => actual === expected,
  "!=": (actual, expected) => JSON.stringify(actual) !== JSON.stringify(expected),
  in: (actual, expected) => expected.includes(actual),
  "array-contains": (actual = [], expected) => actual.includes(expected),
  "array-contains-any": (actual = [], expected) => actual.some((value) => expected.includes(value)),
};

function selectDocuments(documentsByCollection, { path, collection, filters = [] }) {
  if (path) {
    const [collectionName = "facilities", id = IDENTITY.facilityId] = path;
    return selectDocuments(documentsByCollection, {
      collection: collectionName,
      filters: [["id", "==", id]],
    });
  }
  return (documentsByCollection[collection] ?? []).filter((document) =>
    filters.every(([field, operator, value]) => MATCHERS_BY_OPERATOR[operator](document[field], value)),
  );
}

/** A `UserSession` with the real queue and cache. It reads from `documentsByCollection` and never replays an action. */
export async function openMemorySession(documentsByCollection, storage, clock) {
  function watchSource({ schema, target }, observer) {
    const documents = selectDocuments(documentsByCollection, target).map((fields) => v.parse(schema, fields));
    observer.onResult({ documents, malformedIds: [] });
    return () => {};
  }

  return {
    client: { ...IDENTITY, auth: { authStateReady: async () => {}, currentUser: null } },
    queue: await openActionQueue(createQueueStorage(storage, IDENTITY.facilityId), IDENTITY.uid),
    cache: createDataCache(createCacheStorage(storage, IDENTITY), clock, watchSource),
    connection: createConnectionStore(),
  };
}
