import { addDays, formatDate } from "../../domain/time/zonedTime";
import { expect, test } from "./fixtures";
import { TodayPage } from "./pages/TodayPage";

const COMMIT_URL_PATTERN = /documents:commit/;

let device;
let tile;
let dayPath;

test.beforeEach(async ({ facility, openDevice }) => {
  device = await openDevice();
  await device.signIn(facility);
  tile = new TodayPage(device).getTile("Amara Okoye");
  dayPath = `attendance/amara_${facility.today}`;
  await expect(tile).toContainText("Not yet arrived");
});

async function queueArrival() {
  await device.blockBackend();
  await tile.click();
  await expect.poll(() => device.countUnsyncedActions()).toBe(1);
}

/** Removes Firebase Auth's stored user and restarts the app. */
async function expireSession() {
  await device.page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.startsWith("firebase:authUser"))),
  );
  await device.page.reload();
  await expect(device.getText(/^1 unsynced change will stay on this device/)).toBeVisible();
  await device.unblockBackend();
}

test("with the backend unreachable the app restarts from its cache, and syncs once it is back", async ({
  facility,
}) => {
  await queueArrival();

  await device.page.reload();
  await expect(tile).toHaveAccessibleName(/Present.*Pending sync/);
  await expect(device.getText("Offline — changes will sync")).toBeVisible();

  await device.unblockBackend();
  await expect.poll(() => facility.readDocument(dayPath)).toMatchObject({ status: "present" });
  await expect(device.getText("Offline — changes will sync")).toBeHidden();
});

test("an app killed between the commit and its reply leaves one history line and an empty queue", async ({
  facility,
}) => {
  await device.page.route(COMMIT_URL_PATTERN, (route) => route.fetch(), { times: 1 });
  await tile.click();
  await expect.poll(() => facility.readDocument(dayPath)).toMatchObject({ status: "present" });
  expect(await device.countUnsyncedActions()).toBe(1);

  await device.page.reload();

  await expect.poll(() => device.countUnsyncedActions()).toBe(0);
  expect((await facility.readDocument(dayPath)).history).toHaveLength(1);
});

test("an offline arrival that lost to a colleague's stays on the tile until it is applied", async ({
  facility,
}) => {
  await device.page.clock.setFixedTime(facility.getInstant("08:00"));
  await queueArrival();
  await device.page.clock.setFixedTime(facility.getInstant("09:00"));
  await facility.mergeDocument(dayPath, { status: "present", arrivedAt: facility.getInstant("08:20") });
  await device.unblockBackend();
  await expect(tile).toHaveAccessibleName(/Present 8:20.*Not saved/);

  await new TodayPage(device).openDetail("Amara Okoye");
  await device.getButton("Use mine").click();

  await expect
    .poll(() => facility.readDocument(dayPath))
    .toMatchObject({ arrivedAt: facility.getInstant("08:00") });
});

test("a denied change shows a message and stays queued until access returns", async ({ facility }) => {
  const staffPath = `staff/${facility.getUid("noor")}`;
  await queueArrival();
  await facility.mergeDocument(staffPath, { classIds: [] });
  await device.unblockBackend();
  await expect(device.getText("1 change could not be saved")).toBeVisible();
  await expect(device.getText("You have no class yet")).toBeVisible();

  await facility.mergeDocument(staffPath, { classIds: ["robins"] });

  await expect.poll(() => facility.readDocument(dayPath)).toMatchObject({ status: "present" });
});

test("an expired session keeps the queue for the next sign-in", async ({ facility }) => {
  await queueArrival();
  await expireSession();

  await device.signIn(facility, "noor", null);

  await expect
    .poll(() => facility.readDocument(dayPath))
    .toMatchObject({ history: [{ by: facility.getUid("noor") }] });
});

test("a colleague on the same device sees an unsynced arrival and can record it as their own", async ({
  facility,
}) => {
  await queueArrival();
  await expireSession();
  await device.signIn(facility, "sam");
  await expect(tile).toHaveAccessibleName(/Present.*Waiting for Noor Haddad/);

  await new TodayPage(device).openDetail("Amara Okoye");
  await device.getButton("Record under my name").click();

  await expect
    .poll(() => facility.readDocument(dayPath))
    .toMatchObject({ status: "present", history: [{ by: facility.getUid("sam") }] });
});

test("Today moves on at midnight with no connection", async ({ facility }) => {
  const tomorrow = addDays(facility.today, 1);
  await queueArrival();
  await device.page.reload();
  await expect(tile).toContainText("Present");

  await device.page.clock.setFixedTime(facility.getInstant("00:01", tomorrow));

  await expect(device.getText(formatDate(tomorrow))).toBeVisible();
  await expect(tile).toContainText("Not yet arrived");
});
