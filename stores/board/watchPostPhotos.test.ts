import { selectLaneHeads } from "../../domain/queue/queueItem";
import { buildPublishAction } from "../../test/builders/board";
import { createMemoryStorage } from "../../test/support/memoryStorage";
import { openActionQueue } from "../actionQueue";
import { createUploadQueue } from "../media/uploadQueue";
import { createUploadStorage } from "../media/uploadStorage";
import { createQueueStorage } from "../queueStorage";
import { watchPostPhotos } from "./watchPostPhotos";

jest.mock("./postDraftStore", () => ({}));

const IDENTITY = { facilityId: "maple-lane", uid: "noor" };
const DRAFT_OWNER = { collection: "staffPosts", id: "noor", label: "New post" };
const FILE = { path: "coat.jpg", name: "coat.jpg", mime: "image/jpeg", size: 900 };
const LOCAL_COPIES = {
  saveLocalCopy: async () => "copy",
  findLocalCopy: async () => "copy",
  removeLocalCopy: async () => {},
};

let storage;
let mediaStore;
let queue;
let uploadQueue;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** The `imagePath` of each post that the queue would send now. */
const getReleasedImagePaths = () =>
  selectLaneHeads(queue.store.getState().items).map(({ action }) => action.intent.content.imagePath);

async function startSession() {
  queue = await openActionQueue(createQueueStorage(storage, IDENTITY.facilityId), IDENTITY.uid);
  uploadQueue = createUploadQueue(createUploadStorage(storage, LOCAL_COPIES, IDENTITY), mediaStore);
  watchPostPhotos(queue, uploadQueue, IDENTITY.uid);
  await uploadQueue.start();
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  mediaStore = { upload: jest.fn().mockRejectedValue(new Error("Network request failed.")) };
  await startSession();
  uploadQueue.reserveUpload("photo", DRAFT_OWNER, FILE);
  await uploadQueue.beginUpload("photo", { uri: "resized", size: FILE.size });
  uploadQueue.reassignUpload("photo", { ...DRAFT_OWNER, id: "post" });
  queue.enqueueAction(buildPublishAction("noor", { imagePath: FILE.path }), "Post", { status: "held" });
  await flushPromises();
});

afterEach(() => jest.useRealTimers());

test("a post is not sent while its photo has not uploaded", () => {
  expect(getReleasedImagePaths()).toEqual([]);
});

test("a post is sent with its photo once the upload succeeds", async () => {
  mediaStore.upload.mockResolvedValue();
  uploadQueue.retryFailures();
  await flushPromises();
  expect(getReleasedImagePaths()).toEqual([FILE.path]);
});

test("a held post keeps its photo across a restart", async () => {
  uploadQueue.stop();
  mediaStore.upload.mockResolvedValue();
  await startSession();
  expect(getReleasedImagePaths()).toEqual([FILE.path]);
});

test("a post whose photo is removed is sent without it", () => {
  uploadQueue.cancelUpload("photo");
  expect(getReleasedImagePaths()).toEqual([null]);
});
