import { describeUploadBlocker } from "../../domain/media/upload";
import { createMemoryStorage } from "../../test/support/memoryStorage";
import { INITIAL_RETRY_DELAY_MS } from "./retryTimer";
import { STALL_TIMEOUT_MS } from "./transferFile";
import { createUploadQueue } from "./uploadQueue";
import { createUploadStorage } from "./uploadStorage";

const OWNER = { collection: "dailyEntries", id: "amara_2027-01-07", label: "Amara Okoye" };
const FILE = { path: "photo.jpg", name: "photo.jpg", mime: "image/jpeg", size: 900 };
const ENTRIES = { collection: "dailyEntries" };

let storage;
let copies;
let mediaStore;
let handler;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  copies = new Set();
  mediaStore = { upload: jest.fn(async () => {}), remove: jest.fn(async () => {}) };
  handler = jest.fn();
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getStatuses = (queue) => queue.store.getState().uploads.map(({ status }) => status);
const failNextUpload = () => mediaStore.upload.mockRejectedValueOnce(new Error("Network request failed."));
const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

async function startQueue(uid = "noor", filter = ENTRIES) {
  const localCopies = {
    saveLocalCopy: async (copyId) => copies.add(copyId) && `copy:${copyId}`,
    findLocalCopy: async (copyId) => (copies.has(copyId) ? `copy:${copyId}` : null),
    removeLocalCopy: async (copyId) => copies.delete(copyId),
  };
  const queue = createUploadQueue(
    createUploadStorage(storage, localCopies, { facilityId: "maple-lane", uid }),
    mediaStore,
  );
  queue.addHandler(filter, handler);
  await queue.start();
  await flushPromises();
  return queue;
}

async function addPhoto(queue) {
  queue.reserveUpload("photo", OWNER, { ...FILE, size: 0 });
  await queue.beginUpload("photo", { uri: "resized", size: FILE.size });
  await flushPromises();
}

test("a finished upload is handed over with its owner", async () => {
  await addPhoto(await startQueue());
  expect(handler.mock.calls).toEqual([[FILE, OWNER]]);
});

test("a finished upload leaves nothing on the device", async () => {
  await addPhoto(await startQueue());
  expect([...storage.values.keys(), ...copies]).toEqual([]);
});

test("a photo blocks Send while it is still being resized", async () => {
  const queue = await startQueue();
  queue.reserveUpload("photo", OWNER, FILE);
  expect(describeUploadBlocker(queue.store.getState().uploads)).toBe("Waiting for 1 upload to finish.");
});

test("a finished upload waits for a handler of its own owner", async () => {
  const queue = await startQueue("noor", { ...ENTRIES, id: "ben_2027-01-07" });
  await addPhoto(queue);
  const ownerHandler = jest.fn();
  queue.addHandler(OWNER, ownerHandler);
  expect(handler).not.toHaveBeenCalled();
  expect(ownerHandler).toHaveBeenCalledTimes(1);
});

test("a failed upload is handed over only after a retry", async () => {
  const queue = await startQueue();
  failNextUpload();
  await addPhoto(queue);
  expect(handler).not.toHaveBeenCalled();
  queue.retryUpload("photo");
  await flushPromises();
  expect(handler).toHaveBeenCalledTimes(1);
});

test("an upload whose handler rejects can be retried", async () => {
  const queue = await startQueue();
  handler.mockRejectedValueOnce(new Error("Write refused."));
  await addPhoto(queue);
  expect(getStatuses(queue)).toEqual(["failed"]);
});

test("an upload that makes no progress times out", async () => {
  const queue = await startQueue();
  mediaStore.upload.mockReturnValue(new Promise(() => {}));
  await addPhoto(queue);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(getStatuses(queue)).toEqual(["failed"]);
});

test("a slow upload that makes progress does not time out", async () => {
  mediaStore.upload.mockImplementation(async (_uri, _path, onProgress) => {
    await sleep(STALL_TIMEOUT_MS - 1);
    onProgress(0.5);
    await sleep(STALL_TIMEOUT_MS - 1);
  });
  await addPhoto(await startQueue());
  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
  expect(handler).toHaveBeenCalledTimes(1);
});

test("a photo removed during its transfer is deleted instead of handed over", async () => {
  const queue = await startQueue();
  mediaStore.upload.mockImplementation(() => sleep(1_000));
  await addPhoto(queue);
  queue.cancelUpload("photo");
  await jest.advanceTimersByTimeAsync(1_000);
  expect(handler).not.toHaveBeenCalled();
  expect(mediaStore.remove).toHaveBeenCalledWith(FILE.path);
});

test.each([
  ["noor", [[FILE, OWNER]]],
  ["sam", []],
])(
  "after a restart as %s, an upload that noor left unfinished gives the calls %j",
  async (uid, expectedCalls) => {
    const queue = await startQueue("noor");
    failNextUpload();
    await addPhoto(queue);
    queue.stop();
    await startQueue(uid);
    expect(handler.mock.calls).toEqual(expectedCalls);
  },
);

test("a photo still uploads when device storage is full", async () => {
  storage = createMemoryStorage(0);
  await addPhoto(await startQueue());
  expect(handler).toHaveBeenCalledTimes(1);
});

test("a deletion that failed offline runs again after a restart, until it succeeds", async () => {
  mediaStore.remove.mockRejectedValueOnce(new Error("Network request failed."));
  (await startQueue()).deleteStoredFile(FILE.path);
  await flushPromises();
  await startQueue();
  await startQueue();
  expect(mediaStore.remove.mock.calls).toEqual([[FILE.path], [FILE.path]]);
});

test("a failed upload is retried by itself while the connection stays up", async () => {
  const queue = await startQueue();
  failNextUpload();
  await addPhoto(queue);
  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
  expect(handler).toHaveBeenCalledTimes(1);
});

test("the delay between timed retries doubles", async () => {
  mediaStore.upload.mockRejectedValue(new Error("Network request failed."));
  await addPhoto(await startQueue());
  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * INITIAL_RETRY_DELAY_MS);
  expect(mediaStore.upload).toHaveBeenCalledTimes(4);
});

test("a stopped queue leaves no retry timer", async () => {
  const queue = await startQueue();
  failNextUpload();
  await addPhoto(queue);
  queue.stop();
  expect(jest.getTimerCount()).toBe(0);
});
