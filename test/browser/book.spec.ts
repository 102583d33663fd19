import { fetchPushes } from "../../dev/standIns/pushLog";
import { markDailyEntryReadOperation } from "../../domain/book/operations";
import { addDays } from "../../domain/time/zonedTime";
import { callOperation } from "../../lib/firebase/callOperation";
import { buildLateAddition, buildNap } from "../builders/book";
import { readDailyEntry, storeDailyEntry, storeParentEntry } from "../support/bookDocuments";
import { createSignedInClient } from "../support/testClient";
import { expect, TABLET, test } from "./fixtures";
import { BookPage } from "./pages/BookPage";
import { MediaFieldPage } from "./pages/MediaFieldPage";

test("acceptance 6: opening a child's entry marks the parent's entry as read", async ({
  facility,
  openDevice,
}) => {
  await storeParentEntry(facility);
  const device = await openDevice({ viewport: TABLET });
  const book = await BookPage.signInAndOpen(device, facility);
  await expect(book.getRow("Amara Okoye")).toContainText("Parent entry unread");

  await book.openEntry("Amara Okoye");

  await expect(device.getCard("From home")).toContainText(
    /9 h 45.*Porridge.*36\.7 °C.*Grandma collects today/,
  );
  await expect(book.getRow("Amara Okoye")).not.toContainText("Parent entry unread");
  await expect
    .poll(() => facility.readDocument(`parentEntries/amara_${facility.today}`))
    .toMatchObject({ staffReadAt: expect.any(Date), staffReadBy: facility.getUid("noor") });
});

test("acceptance 7: a draft with a meal, a nap and two photos is sent and pushed to the guardian", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const book = await BookPage.signInAndOpen(device, facility);
  const media = new MediaFieldPage(device);
  await book.openEntry("Amara Okoye");
  await book.addMeal("Lentil stew");
  await book.setMealAmount("Lentil stew", "Most");
  await book.addNap("830", "9.15");
  await media.addFiles("library", await media.buildPhoto("tower.jpg"), await media.buildPhoto("garden.jpg"));
  await expect(media.getStoredFile("photo 2")).toBeVisible();
  await device.getButton("Save draft").click();

  await device.getButton("Send").click();

  await expect(device.getText("Not read yet")).toBeVisible();
  expect(await readDailyEntry(facility)).toMatchObject({
    status: "sent",
    meals: [{ item: "Lentil stew", amount: "most" }],
    naps: [{ start: "08:30", end: "09:15" }],
    photoPaths: [expect.any(String), expect.any(String)],
  });
  await expect.poll(() => fetchPushes(facility.getPushToken("ada"))).toHaveLength(1);
});

test("a changed parent entry is unread again, and a malformed one affects only its child", async ({
  facility,
  openDevice,
}) => {
  await storeParentEntry(facility, { staffReadAt: facility.getInstant("08:00") });
  await storeParentEntry(facility, { childId: "ben", sleepHome: "all night" });
  const device = await openDevice({ viewport: TABLET });
  const book = await BookPage.signInAndOpen(device, facility);

  await book.openEntry("Ben Ito");
  await expect(device.getCard("From home")).toContainText("The parent’s entry could not be read.");
  await expect(book.getNoteField()).toBeEditable();

  await book.openEntry("Amara Okoye");
  await expect(device.getCard("From home")).toContainText("Porridge");
  await facility.mergeDocument(`parentEntries/amara_${facility.today}`, {
    message: "Dad collects.",
    sentAt: facility.getInstant("09:00"),
  });
  await expect(book.getRow("Amara Okoye")).toContainText("Parent entry unread");
  await device.getButton("Mark as read").click();
  await expect(book.getRow("Amara Okoye")).not.toContainText("Parent entry unread");
});

test("the one edit is announced as the last, takes in a late addition and shows when it was read", async ({
  facility,
  openDevice,
}) => {
  await storeDailyEntry(facility, { status: "sent", note: "Built a tower." });
  await facility.mergeDocument(
    "lateAdditions/late",
    buildLateAddition({ date: facility.today, at: facility.getInstant("09:40") }),
  );
  const device = await openDevice();
  const book = await BookPage.signInAndOpen(device, facility, "sam");
  await book.openEntry("Amara Okoye");
  await expect(device.getCard("Late additions")).toContainText("Toileting: 10:15 · Diaper");

  await device.getButton("Edit").click();
  await expect(device.getText("This is the last edit.")).toBeVisible();
  await book.getNoteField().fill("Built two towers.");
  await device.getButton("Send edit").click();
  await device.getSheetButton("Send edit").click();

  await expect(device.getText("No edit left")).toBeVisible();
  await expect(device.getCard("Late additions")).toBeHidden();
  expect(await readDailyEntry(facility)).toMatchObject({
    status: "edited",
    note: "Built two towers.",
    toilets: [{ at: "10:15" }],
  });

  await callOperation(await createSignedInClient(facility, "ada"), markDailyEntryReadOperation, {
    childId: "amara",
    date: facility.today,
  });
  await expect(device.getText(/^Read by a parent \d+:\d\d$/)).toBeVisible();
});

test("a refused temperature or nap is explained beside its field, and what was typed stays", async ({
  facility,
  openDevice,
}) => {
  await storeDailyEntry(facility, { naps: [buildNap({ start: "12:30", end: "14:00" })] });
  const device = await openDevice();
  const book = await BookPage.signInAndOpen(device, facility);
  await book.openEntry("Amara Okoye");

  await book.addRow("Add temperature", { "Temperature in °C": "98.6" });
  await expect(device.getText(/^98\.6 looks like °F\./)).toBeVisible();
  await device.getField("Temperature in °C").fill("37,5");
  await device.getSheetButton("Save").click();
  await expect(device.getCard("Temperature")).toContainText("37.5 °C");

  await book.addNap("1 pm", "13:30");
  await expect(device.getText("This overlaps another nap: 12:30 – 14:00.")).toBeVisible();
  await expect(device.getField("Start")).toHaveValue("1 pm");
});

test("an entry that is left open over midnight locks", async ({ facility, openDevice }) => {
  await storeDailyEntry(facility, { note: "Built a tower." });
  const device = await openDevice();
  const book = await BookPage.signInAndOpen(device, facility);
  await book.openEntry("Amara Okoye");
  await expect(book.getNoteField()).toHaveValue("Built a tower.");

  await device.page.clock.setSystemTime(facility.getInstant("00:00", addDays(facility.today, 1)));

  await expect(device.getText("Locked after 23:59")).toBeVisible();
  await expect(book.getNoteField()).toBeHidden();
  await device.getButton("Back").click();
  await expect(book.getRow("Amara Okoye")).not.toContainText("Draft");
  await device.getButton("Previous day").click();
  await expect(book.getRow("Amara Okoye")).toContainText("Draft");
});

test("on a morning that starts offline, a typed note survives a restart and stays with its child", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const book = new BookPage(device);
  await device.signIn(facility);
  await expect(device.getText("Amara Okoye")).toBeVisible();
  await device.blockBackend();
  await device.page.reload();
  await device.openTab("Book");
  await book.openEntry("Amara Okoye");

  await book.getNoteField().fill("Built a tower.");
  await device.getButton("Next child").click();
  await expect(book.getNoteField()).toHaveValue("");
  await book.getNoteField().fill("Painted a fish.");
  await Promise.all([device.page.waitForEvent("filechooser"), device.getButton("Add from camera").click()]);
  await device.page.reload();

  await expect(device.page.getByRole("heading", { name: "Ben Ito" })).toBeVisible();
  await expect(book.getNoteField()).toHaveValue("Painted a fish.");
  await expect(device.getText("Sending needs a connection.")).toBeVisible();
  await expect(device.getButton("Send")).toBeDisabled();

  await device.unblockBackend();
  await expect.poll(() => readDailyEntry(facility, "amara")).toMatchObject({ note: "Built a tower." });
  await expect.poll(() => readDailyEntry(facility, "ben")).toMatchObject({ note: "Painted a fish." });
});

test("two teachers who fill in one entry, one of them offline, lose no row and no text", async ({
  facility,
  openDevice,
}) => {
  const [onlineBook, offlineBook] = await Promise.all(
    ["noor", "sam"].map(async (loginId) => BookPage.signInAndOpen(await openDevice(), facility, loginId)),
  );
  await Promise.all([onlineBook.openEntry("Amara Okoye"), offlineBook.openEntry("Amara Okoye")]);
  await offlineBook.device.setOffline(true);

  await offlineBook.getNoteField().fill("Painted a fish.");
  await offlineBook.addMeal("Apple");
  await onlineBook.getNoteField().fill("Built a tower.");
  await onlineBook.addMeal("Lentil stew");
  await expect.poll(() => readDailyEntry(facility)).toMatchObject({ meals: [{ item: "Lentil stew" }] });
  await offlineBook.device.setOffline(false);

  for (const book of [onlineBook, offlineBook]) {
    await expect(book.getNoteField()).toHaveValue("Built a tower.\nPainted a fish.");
    await expect(book.device.getCard("Meals")).toContainText(/Lentil stew.*Apple/);
  }
});
