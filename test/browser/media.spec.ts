import { createHttpMediaStore } from "../../dev/standIns/httpMediaStore";
import { MAX_FILE_BYTES } from "../../domain/media/mediaFile";
import { addCameraTags, ROTATE_CLOCKWISE_ORIENTATION, UPRIGHT_ORIENTATION } from "../builders/jpeg";
import { waitUntil } from "../support/waitUntil";
import { expect, test } from "./fixtures";
import { BoardPage } from "./pages/BoardPage";
import { BookPage } from "./pages/BookPage";
import { MediaFieldPage } from "./pages/MediaFieldPage";

const JPEG_SIGNATURE = "ffd8ff";

let device;
let media;

test.beforeEach(async ({ facility, openDevice }) => {
  device = await openDevice();
  media = new MediaFieldPage(device);
  await device.signIn(facility);
});

async function buildCameraPhoto(width, height, orientation) {
  const photo = await media.buildPhoto("camera.jpg", width, height);
  return { ...photo, buffer: addCameraTags(photo.buffer, orientation) };
}

/** Posts `photo` on the board, and returns the bytes that the MediaStore holds. */
async function uploadPhoto(facility, photo) {
  const board = new BoardPage(device);
  await board.openComposer();
  await media.addFiles("camera", photo);
  await expect(media.getStoredFile("photo 1")).toBeVisible();
  await board.publishPost("Lost property");
  const { imagePath } = await waitUntil(async () => (await facility.listDocuments("staffPosts"))[0]);
  const response = await fetch(await createHttpMediaStore().getUrl(imagePath));
  return Buffer.from(await response.arrayBuffer());
}

function decodeImage(bytes) {
  return device.page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    context.drawImage(bitmap, 0, 0);
    const [red, , blue] = context.getImageData(width - 1, 0, 1, 1).data;
    return { width, height, topRightColor: red > blue ? "red" : "blue" };
  }, bytes.toString("base64"));
}

test("a portrait photo stored sideways at 4032×3024 is uploaded as an upright 1500×2000 JPEG", async ({
  facility,
}) => {
  const uploaded = await uploadPhoto(
    facility,
    await buildCameraPhoto(4032, 3024, ROTATE_CLOCKWISE_ORIENTATION),
  );
  expect(uploaded.toString("hex", 0, 3)).toBe(JPEG_SIGNATURE);
  expect(await decodeImage(uploaded)).toEqual({ width: 1500, height: 2000, topRightColor: "red" });
});

test("an 800×600 photo loses its location tags, though it needs no resize", async ({ facility }) => {
  const uploaded = await uploadPhoto(facility, await buildCameraPhoto(800, 600, UPRIGHT_ORIENTATION));
  expect(uploaded.includes("Exif")).toBe(false);
  expect(await decodeImage(uploaded)).toEqual({ width: 800, height: 600, topRightColor: "blue" });
});

test("a 14 MB camera image is accepted, because the limit applies after resizing", async ({ facility }) => {
  const photo = await buildCameraPhoto(2400, 1800, UPRIGHT_ORIENTATION);
  // A decoder ignores bytes after the end marker, which is where a motion photo keeps its video.
  const uploaded = await uploadPhoto(facility, {
    ...photo,
    buffer: Buffer.concat([photo.buffer], 14 * 1024 * 1024),
  });
  expect(uploaded.length).toBeLessThan(MAX_FILE_BYTES);
});

test("a photo that could not upload survives a restart, and lands on its child from another screen", async ({
  facility,
}) => {
  await device.openTab("Book");
  await new BookPage(device).openEntry("Amara Okoye");
  await device.setFault("uploadFails", true);
  await media.addFiles("camera", await media.buildPhoto("tower.jpg"));
  await expect(media.getRetryButton("tower.jpg")).toBeVisible();

  await device.setFault("uploadFails", false);
  await device.page.goto("/today");

  await expect
    .poll(() => facility.listDocuments("dailyEntries"))
    .toMatchObject([{ childId: "amara", photoPaths: [expect.stringContaining("/amara_")] }]);
});
