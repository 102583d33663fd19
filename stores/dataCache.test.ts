import { deviceClock } from "../dev/standIns/deviceClock";
import { getClassAttendanceSource, getFacilityAttendanceSource } from "../lib/attendance/sources";
import { buildAttendanceDay, DATE, getInstant } from "../test/builders/attendance";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { createCacheStorage } from "./cacheStorage";
import { createDataCache } from "./dataCache";

const source = getClassAttendanceSource("robins", DATE);
const day = buildAttendanceDay({ status: "present", arrivedAt: getInstant("08:00") });
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
});

/** Opens a cache over `storage`, as a start of the app does, and subscribes to one source. */
async function openCache(watchedSource = source, uid = "noor") {
  const stopListener = jest.fn();
  const watchSource = jest.fn(() => stopListener);
  const cache = createDataCache(
    createCacheStorage(storage, { facilityId: "maple-lane", uid }),
    deviceClock,
    watchSource,
  );
  const unsubscribe = cache.subscribeToSource(watchedSource);
  await jest.advanceTimersByTimeAsync(1_000);
  const observer = watchSource.mock.calls[0][1];
  return {
    cache,
    observer,
    unsubscribe,
    watchSource,
    stopListener,
    getState: () => cache.store.getState().statesByKey[watchedSource.key],
  };
}

async function storeResult(storedSource, documents) {
  (await openCache(storedSource)).observer.onResult({ documents, malformedIds: [] });
  await jest.advanceTimersByTimeAsync(1_000);
}

test("a restart serves the stored result before the server answers", async () => {
  await storeResult(source, [day]);
  expect((await openCache()).getState()).toMatchObject({ status: "ready", data: [day], isLive: false });
});

test("a listener that starts offline leaves the stored result in place", async () => {
  await storeResult(source, [day]);
  const { observer, getState } = await openCache();
  await observer.onDisconnect();
  expect(getState()).toMatchObject({ status: "ready", data: [day] });
});

test("offline with nothing stored is a failure, not an empty list", async () => {
  const { observer, getState } = await openCache();
  await observer.onDisconnect();
  expect(getState()).toMatchObject({ status: "failed", reason: "offline" });
});

test("a newer superset stands in for a class's own stored result", async () => {
  await storeResult(source, []);
  await storeResult(getFacilityAttendanceSource(DATE), [
    day,
    buildAttendanceDay({ childId: "zuri", classId: "wrens" }),
  ]);
  expect((await openCache()).getState().data).toEqual([day]);
});

test("one user's stored result is not served to another", async () => {
  await storeResult(source, [day]);
  expect((await openCache(source, "sam")).getState()).toBeUndefined();
});

test("a corrupt stored result is ignored", async () => {
  await storeResult(source, [day]);
  await storage.setItem((await storage.getAllKeys())[0], "{not json");
  expect((await openCache()).getState()).toBeUndefined();
});

test("losing access removes the stored result", async () => {
  await storeResult(source, [day]);
  (await openCache()).observer.onError({ code: "permission-denied" });
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  [DATE, 1],
  ["2027-01-08", 0],
])("evicting results before %s leaves %i stored", async (date, expectedCount) => {
  await storeResult(source, [day]);
  (await openCache()).cache.evictResultsBefore(date);
  await jest.advanceTimersByTimeAsync(0);
  expect(await storage.getAllKeys()).toHaveLength(expectedCount);
});

test("two subscribers share one listener", async () => {
  const { cache, watchSource } = await openCache();
  cache.subscribeToSource(getClassAttendanceSource("robins", DATE));
  expect(watchSource).toHaveBeenCalledTimes(1);
});

test("a listener stops once it has been idle", async () => {
  const { unsubscribe, stopListener } = await openCache();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(stopListener).toHaveBeenCalledTimes(1);
});

test("an idle listener that was denied is replaced for the next subscriber", async () => {
  const { cache, observer, unsubscribe, watchSource } = await openCache();
  unsubscribe();
  observer.onError({ code: "permission-denied" });
  cache.subscribeToSource(source);
  expect(watchSource).toHaveBeenCalledTimes(2);
});

test("a listener that is released while it connects still delivers its result", async () => {
  const { observer, unsubscribe, getState } = await openCache();
  await observer.onDisconnect();
  unsubscribe();
  observer.onResult({ documents: [day], malformedIds: [] });
  expect(getState().data).toEqual([day]);
});

test("full storage is reported while live data is still served", async () => {
  storage = createMemoryStorage(0);
  const { cache, observer, getState } = await openCache();
  observer.onResult({ documents: [day], malformedIds: [] });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(cache.store.getState().hasWriteFailed).toBe(true);
  expect(getState().data).toEqual([day]);
});
