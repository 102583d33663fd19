import { fetchPushes } from "../../dev/standIns/pushLog";
import { buildNap } from "../builders/book";
import { storeDailyEntry } from "../support/bookDocuments";
import { createTestRoom, ROOM_CHILDREN } from "../support/testRoom";
import { test as baseTest, expect, TABLET } from "./fixtures";
import { BookPage } from "./pages/BookPage";
import { RoomPage } from "./pages/RoomPage";

// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
const test = baseTest.extend({ facility: async ({}, provide) => provide(await createTestRoom()) });

const TIME_OF_DAY = expect.stringMatching(/^\d\d:\d\d$/);

async function openRoom(device, facility, loginId = "noor") {
  await BookPage.signInAndOpen(device, facility, loginId);
  return new RoomPage(device);
}

/** Waits until the entries are exactly those of ROOM_CHILDREN, each matching `buildExpectedEntry(childId)`. */
function expectEntries(facility, buildExpectedEntry) {
  return expect
    .poll(() => facility.listDocuments("dailyEntries"))
    .toMatchObject(ROOM_CHILDREN.map(({ id }) => ({ childId: id, ...buildExpectedEntry(id) })));
}

test("taps: lunch", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const room = await openRoom(device, facility);
  const getTapCount = await device.startTapCount();

  await room.startLunch("Lentil stew");
  await expect(device.getCard("Amara Okoye")).toContainText("Allergy: egg");
  await room.getOption("Amara Okoye", "Most").click();
  await room.getOption("Clara Voss", "None").click();
  await room.saveRound();

  const exceptions = { amara: "most", clara: "none" };
  expect(await getTapCount()).toBeLessThanOrEqual(4 + Object.keys(exceptions).length);
  await expectEntries(facility, (childId) => ({
    meals: [
      { item: "Lunch · Lentil stew", amount: exceptions[childId] ?? "all", by: facility.getUid("noor") },
    ],
  }));
});

test("taps: nap", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const room = await openRoom(device, facility);
  const getStartTapCount = await device.startTapCount();

  await room.startNapForEveryone();

  expect(await getStartTapCount()).toBeLessThanOrEqual(3);
  await expectEntries(facility, () => ({ naps: [{ start: TIME_OF_DAY, end: null, checkMinutes: 15 }] }));

  const getWakeTapCount = await device.startTapCount();
  for (const { name } of ROOM_CHILDREN) await device.getButton(`End nap for ${name}`).click();

  expect(await getWakeTapCount()).toBeLessThanOrEqual(ROOM_CHILDREN.length);
  await expectEntries(facility, () => ({ naps: [{ end: TIME_OF_DAY }] }));
});

test("taps: sleep check", async ({ facility, openDevice }) => {
  const naps = [buildNap({ start: "09:30", end: null })];
  await Promise.all(ROOM_CHILDREN.map(({ id }) => storeDailyEntry(facility, { childId: id, naps })));
  const device = await openDevice();
  const room = await openRoom(device, facility);
  const checkBanner = device.page.getByRole("button", { name: "Check sleepers" }).locator("..");
  await expect(checkBanner).toContainText(/Sleep check .* late · 12\sasleep/);
  const getTapCount = await device.startTapCount();

  await device.getButton("Check sleepers").click();
  await room.getOption("Ben Ito", "Side").click();
  const beforeSaveMs = Date.now();
  await device.getButton("Save check").click();

  expect(await getTapCount()).toBeLessThanOrEqual(2 + 1);
  await expect(checkBanner).toContainText("Next sleep check");
  await expect.poll(() => facility.listDocuments("sleepChecks")).toHaveLength(1);
  const [check] = await facility.listDocuments("sleepChecks");
  expect(check.at.getTime()).toBeGreaterThanOrEqual(beforeSaveMs);
  expect(check).toMatchObject({
    authorId: facility.getUid("noor"),
    observations: ROOM_CHILDREN.map(({ id }) => ({ childId: id, position: id === "ben" ? "side" : "back" })),
  });
});

test("taps: diaper", async ({ facility, openDevice }) => {
  const device = await openDevice({ viewport: TABLET });
  const room = await openRoom(device, facility);
  const getTapCount = await device.startTapCount();

  await device.getButton("Toileting").click();
  for (const { id, name } of ROOM_CHILDREN)
    await room.getOption(name, id === "ben" ? "Stool" : "Diaper").click();
  await room.saveRound();

  expect(await getTapCount()).toBeLessThanOrEqual(2 + ROOM_CHILDREN.length);
  await expectEntries(facility, (childId) => ({
    toilets: [{ at: TIME_OF_DAY, type: childId === "ben" ? "stool" : "diaper" }],
  }));
});

test("taps: send all", async ({ facility, openDevice }) => {
  const unreadyRecords = { ben: {}, clara: { naps: [buildNap({ start: "09:30", end: null })] } };
  await Promise.all(
    ROOM_CHILDREN.map(({ id }) =>
      storeDailyEntry(facility, { childId: id, ...(unreadyRecords[id] ?? { note: "A good day." }) }),
    ),
  );
  const device = await openDevice();
  await openRoom(device, facility, "sam");
  const getTapCount = await device.startTapCount();

  await device.getButton("Send all").click();
  await expect(device.getCard("Ben Ito")).toContainText("The entry is empty.");
  await expect(device.getCard("Clara Voss")).toContainText("End the nap before sending.");
  await device.getButton("Send 10 entries").click();

  expect(await getTapCount()).toBeLessThanOrEqual(3);
  await expect(device.getText("Communication book · 10 of 12 sent")).toBeVisible();
  await expectEntries(facility, (childId) => ({ status: childId in unreadyRecords ? "draft" : "sent" }));
  await expect.poll(() => fetchPushes(facility.getPushToken("ada"))).toHaveLength(1);
});

test("one Undo takes a batch back, along with the late addition for a child whose entry was sent", async ({
  facility,
  openDevice,
}) => {
  await storeDailyEntry(facility, { status: "sent", note: "A good day." });
  const device = await openDevice();
  const room = await openRoom(device, facility);
  const sentRow = new BookPage(device).getRow("Amara Okoye");
  await room.startLunch("Lentil stew");
  await expect(device.getCard("Amara Okoye")).toContainText("this becomes a late addition");
  await room.saveRound();
  await expect(sentRow).toContainText("Late addition");

  await device.getButton("Undo").click();

  await expect(sentRow).not.toContainText("Late addition");
  await expect.poll(() => device.countUnsyncedActions()).toBe(0);
  await expectEntries(facility, (childId) => ({ meals: [], status: childId === "amara" ? "sent" : "draft" }));
});

test("a child who falls asleep after Send is checked from Today, starting from their last position", async ({
  facility,
  openDevice,
}) => {
  await storeDailyEntry(facility, { status: "sent", note: "A good day." });
  const device = await openDevice();
  const room = await openRoom(device, facility);
  await device.getButton("Nap").click();
  await device.getButton("Start nap for Amara Okoye").click();
  await device.getButton("Back").click();
  await device.openTab("Today");

  await device.getButton("Check sleepers").click();
  await room.getOption("Amara Okoye", "Side").click();
  await device.getButton("Save check").click();
  await device.getButton("Check sleepers").click();
  await expect(room.getOption("Amara Okoye", "Side")).toBeChecked();
  await room.getOption("Amara Okoye", "Awake").click();
  await device.getButton("Save check").click();

  await expect(device.getTab("Today")).toBeVisible();
  await expect(device.getButton("Check sleepers")).toBeHidden();
  await expect
    .poll(() => facility.listDocuments("sleepChecks"))
    .toMatchObject([{ observations: [{ childId: "amara", position: "side" }] }]);
});

test("two devices logging the same room, one of them offline, lose nothing", async ({
  facility,
  openDevice,
}) => {
  const [onlineRoom, offlineRoom] = await Promise.all(
    ["noor", "sam"].map(async (loginId) => openRoom(await openDevice(), facility, loginId)),
  );
  await offlineRoom.startLunch("Pasta");
  await offlineRoom.device.setOffline(true);

  await offlineRoom.saveRound();
  await offlineRoom.startNapForEveryone();
  await onlineRoom.startLunch("Lentil stew");
  await onlineRoom.saveRound();
  await onlineRoom.startNapForEveryone();
  await expectEntries(facility, () => ({ naps: [{ end: null }] }));
  await offlineRoom.device.getButton("End nap for Amara Okoye").click();
  await offlineRoom.device.setOffline(false);

  await expect.poll(() => offlineRoom.device.countUnsyncedActions(), { timeout: 45_000 }).toBe(0);
  await expectEntries(facility, (childId) => ({
    meals: [{ item: "Lunch · Lentil stew" }, { item: "Lunch · Pasta", by: facility.getUid("sam") }],
    naps: [{ end: childId === "amara" ? TIME_OF_DAY : null }],
  }));
});
