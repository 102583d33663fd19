import { formatTimeInZone } from "../../domain/time/timeText";
import { expect, TABLET, test } from "./fixtures";
import { TodayPage } from "./pages/TodayPage";

test("acceptance 1: an arrival tap stamps the current time and reaches a second device", async ({
  facility,
  openDevice,
}) => {
  const [phone, tablet] = await Promise.all([openDevice(), openDevice({ viewport: TABLET })]);
  await Promise.all([phone.signIn(facility), tablet.signIn(facility, "sam")]);
  const phoneTile = new TodayPage(phone).getTile("Amara Okoye");
  const tabletTile = new TodayPage(tablet).getTile("Amara Okoye");
  await expect(tabletTile).toContainText("Not yet arrived");

  const beforeTapMs = Date.now();
  await phoneTile.click();
  const afterTapMs = Date.now();

  await expect(tabletTile).toContainText("Present", { timeout: 3_000 });
  const { arrivedAt } = await facility.readDocument(`attendance/amara_${facility.today}`);
  expect(arrivedAt.getTime()).toBeGreaterThanOrEqual(beforeTapMs);
  expect(arrivedAt.getTime()).toBeLessThanOrEqual(afterTapMs);
  await expect(phoneTile).toContainText(`Present ${formatTimeInZone(arrivedAt, facility.timezone)}`);
});

test("acceptance 2: tapping a present child and confirming records the departure", async ({
  facility,
  openDevice,
}) => {
  const path = `attendance/amara_${facility.today}`;
  await facility.mergeDocument(path, { status: "present", arrivedAt: facility.getInstant("09:00") });
  const device = await openDevice({ viewport: TABLET });
  await device.signIn(facility);
  const tile = new TodayPage(device).getTile("Amara Okoye");

  await tile.click();
  const beforeConfirmMs = Date.now();
  await device.getButton("Confirm departure").click();

  await expect(tile).toContainText("Departed");
  await expect.poll(() => facility.readDocument(path)).toMatchObject({ status: "departed" });
  expect((await facility.readDocument(path)).departedAt.getTime()).toBeGreaterThanOrEqual(beforeConfirmMs);
});

test("acceptance 3: a departure time before the arrival is rejected", async ({ facility, openDevice }) => {
  const path = `attendance/amara_${facility.today}`;
  await facility.mergeDocument(path, { status: "present", arrivedAt: facility.getInstant("09:00") });
  const device = await openDevice();
  await device.signIn(facility);

  await new TodayPage(device).getTile("Amara Okoye").hover();
  await device.page.mouse.down();
  await expect(device.getCard("Times")).toBeVisible();
  await device.page.mouse.up();
  await device.getButton(/^Edit departure/).click();
  await device.getField("Departure time").fill("08:00");
  await device.getButton("Save").click();

  await expect(device.getText("Departure must be after arrival.")).toBeVisible();
  expect(await device.countUnsyncedActions()).toBe(0);
  expect(await facility.readDocument(path)).toMatchObject({ status: "present", departedAt: null });
});

test("acceptance 4: a child due at 08:00 is flagged overdue at 08:31", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.page.clock.setFixedTime(facility.getInstant("08:30"));
  await device.signIn(facility);
  const tile = new TodayPage(device).getTile("Ben Ito");
  await expect(tile).toContainText("Not yet arrived");

  await device.page.clock.setFixedTime(facility.getInstant("08:31"));

  await expect(tile).toContainText("Overdue 31 min");
});

test("acceptance 5: an absence raises the count and shows its reason on the tile", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(facility);
  const today = new TodayPage(device);
  await expect(today.getCount("Absent")).toHaveAccessibleName("0 Absent");

  await today.openDetail("Ben Ito");
  await device.getButton("Mark absent").click();
  await device.getField("Reason").fill("fever");
  await device.getButton("Save").click();
  await device.getButton("Back").click();

  await expect(today.getCount("Absent")).toHaveAccessibleName("1 Absent");
  await expect(today.getTile("Ben Ito")).toContainText("Absent · fever");
  await expect
    .poll(() => facility.readDocument(`attendance/ben_${facility.today}`))
    .toMatchObject({ status: "absent", absenceReason: "fever" });
});

test("acceptance 8: an offline arrival shows as pending and syncs with its original time", async ({
  facility,
  openDevice,
}) => {
  const path = `attendance/clara_${facility.today}`;
  const device = await openDevice();
  await device.signIn(facility);
  const tile = new TodayPage(device).getTile("Clara Voss");
  await expect(tile).toBeVisible();
  await device.setOffline(true);
  await expect(device.getText("Offline — changes will sync")).toBeVisible();

  await device.page.clock.setFixedTime(facility.getInstant("09:12"));
  await tile.click();
  await expect(tile).toHaveAccessibleName(/Present 9:12.*Pending sync/);
  expect(await facility.readDocument(path)).toMatchObject({ status: "expected" });

  await device.page.clock.setSystemTime(new Date());
  await device.setOffline(false);

  await expect(tile).not.toHaveAccessibleName(/Pending sync/);
  expect(await facility.readDocument(path)).toMatchObject({
    status: "present",
    arrivedAt: facility.getInstant("09:12"),
  });
});

test("a double tap stamps one arrival, which the toast can undo", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn(facility);
  const tile = new TodayPage(device).getTile("Ben Ito");

  await tile.dblclick();
  await device.getButton("Undo").click();

  await expect(tile).toContainText("Overdue");
  await expect
    .poll(() => facility.readDocument(`attendance/ben_${facility.today}`))
    .toMatchObject({ status: "expected", history: [{ intent: "arrive" }, { intent: "undoArrival" }] });
});

test("tapping a count filters the grid", async ({ facility, openDevice }) => {
  await facility.mergeDocument(`attendance/ben_${facility.today}`, {
    status: "absent",
    absenceReason: "Holiday",
  });
  const device = await openDevice();
  await device.signIn(facility);
  const today = new TodayPage(device);

  await today.getCount("Absent").click();

  await expect(today.getTile("Ben Ito")).toBeVisible();
  await expect(today.getTile("Amara Okoye")).toBeHidden();
});
