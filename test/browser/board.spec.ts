import { MINUTE_MS } from "../../domain/time/zonedTime";
import { FIRST_PAGE_SIZE } from "../../lib/board/sources";
import { buildPostDocument } from "../builders/board";
import { expect, TABLET, test } from "./fixtures";
import { BoardPage } from "./pages/BoardPage";
import { MediaFieldPage } from "./pages/MediaFieldPage";

/** Stores a post by Sam. */
function seedPost(facility, id, ageMinutes, overrides = {}) {
  const createdAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  const post = {
    id,
    text: id,
    facilityId: facility.id,
    authorId: facility.getUid("sam"),
    createdAt,
    ...overrides,
  };
  return facility.mergeDocument(`staffPosts/${id}`, buildPostDocument(post));
}

test("a post for another class reaches its teacher, and the author sees who has seen it", async ({
  facility,
  openDevice,
}) => {
  const [author, reader] = await Promise.all([openDevice({ viewport: TABLET }), openDevice()]);
  await Promise.all([author.signIn(facility, "wanda", "Wrens"), reader.signIn(facility)]);
  const authorBoard = new BoardPage(author);
  await author.openTab("Board");
  await expect(author.getText("No posts yet")).toBeVisible();

  await authorBoard.publishPost("We have your spare cot.", { classNames: ["Robins"] });
  await expect(reader.getTab("Board")).toHaveAccessibleName("Board, 1 unread");
  await expect(authorBoard.getPostButton("We have your spare cot.", "Seen by 0")).toBeVisible();
  await reader.openTab("Board");
  await expect(new BoardPage(reader).getPost("We have your spare cot.")).toContainText("Wanda Kowal");
  await expect(reader.getTab("Board")).toHaveAccessibleName("Board");

  await authorBoard.getPostButton("We have your spare cot.", "Seen by 1").click();
  await expect(author.getCard("Seen")).toContainText("Noor Haddad");
  await expect(author.getCard("Not seen yet")).toContainText(/Maria Santos.*Sam Pereira/);
});

test("a handover stays pinned and on Today until it is acknowledged", async ({ facility, openDevice }) => {
  await seedPost(facility, "inhaler", 90, { classIds: ["robins"], handover: true });
  await seedPost(facility, "newer", 5);
  await seedPost(facility, "for-wrens", 1, { classIds: ["wrens"], handover: true });
  const device = await openDevice();
  const board = new BoardPage(device);
  await device.signIn(facility);

  await device.getButton("Handover: inhaler").click();
  await expect(board.getPosts()).toHaveText([/Pinnedinhaler/, /newer/]);
  await board.getPostButton("inhaler", "Acknowledge").click();

  await device.openTab("Today");
  await expect(device.getButton("Handover: inhaler")).toBeHidden();
  await device.openTab("Board");
  await expect(board.getPost("inhaler")).toContainText("Acknowledged");
  await expect
    .poll(async () => Object.keys((await facility.readDocument("staffPosts/inhaler")).acknowledgedBy))
    .toEqual([facility.getUid("noor")]);
});

test("an old post loads, and is seen, only once the feed is scrolled to it", async ({
  facility,
  openDevice,
}) => {
  for (let index = 0; index <= FIRST_PAGE_SIZE; index += 1) await seedPost(facility, `post-${index}`, index);
  const readSeenCount = async (index) =>
    Object.keys((await facility.readDocument(`staffPosts/post-${index}`)).seenBy).length;
  const device = await openDevice();
  const board = new BoardPage(device);
  await device.signIn(facility);
  await device.openTab("Board");
  await expect.poll(() => readSeenCount(0)).toBe(1);
  expect(await readSeenCount(6)).toBe(0);

  await board.getPost("post-0").hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 5_000);
    expect(await readSeenCount(FIRST_PAGE_SIZE)).toBe(1);
  }).toPass();
});

test("a post typed without a connection survives restarts and is delivered", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const board = new BoardPage(device);
  await device.signIn(facility);
  await board.openComposer();
  await device.blockBackend();

  await device.getField("Message").fill("The gate code changed.");
  await device.page.reload();
  await expect(device.getField("Message")).toHaveValue("The gate code changed.");
  await device.getButton("Post").click();
  await expect.poll(() => device.countUnsyncedActions()).toBe(1);
  await device.page.goto("/board");
  await expect(board.getPost("The gate code changed.")).toContainText("Waiting to sync");

  await device.unblockBackend();
  await expect
    .poll(() => facility.listDocuments("staffPosts"))
    .toMatchObject([{ text: "The gate code changed." }]);
});

test("a post whose photo has not uploaded waits on the board, then goes out with it", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const board = new BoardPage(device);
  const media = new MediaFieldPage(device);
  await device.signIn(facility);
  await board.openComposer();
  await device.setFault("uploadFails", true);
  await media.addFiles("camera", await media.buildPhoto("coat.jpg"));
  await expect(media.getRetryButton("coat.jpg")).toBeVisible();
  await board.publishPost("Whose coat?");
  await expect(board.getPost("Whose coat?")).toContainText("Waiting for its photo");

  await device.setFault("uploadFails", false);
  await board.getPostButton("Whose coat?", "Retry uploading coat.jpg").click();

  await expect(board.getPostButton("Whose coat?", "Seen by 0")).toBeVisible();
  await expect(board.getPost("Whose coat?").getByAltText("Photo")).toHaveJSProperty("naturalWidth", 800);
});

test("only the author can delete a post", async ({ facility, openDevice }) => {
  await seedPost(facility, "by-sam", 2);
  await seedPost(facility, "by-noor", 1, { authorId: facility.getUid("noor") });
  const device = await openDevice();
  await device.signIn(facility);
  await device.openTab("Board");

  await new BoardPage(device).getPostButton("by-noor", "Delete post").click();
  await device.getSheetButton("Delete").click();

  await expect.poll(() => facility.listDocuments("staffPosts")).toMatchObject([{ id: "by-sam" }]);
  await expect(device.getButton("Delete post")).toBeHidden();
});
