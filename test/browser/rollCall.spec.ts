import { createHttpMediaStore } from "../../dev/standIns/httpMediaStore";
import { createTestFacility, DEFAULT_CHILDREN, DEFAULT_CLASSES } from "../support/testFacility";
import { expect, TABLET, test } from "./fixtures";
import { RollCallPage } from "./pages/RollCallPage";
import { TodayPage } from "./pages/TodayPage";

const FACE_URI = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>`;

function storeArrival(facility, childId) {
  return facility.mergeDocument(`attendance/${childId}_${facility.today}`, {
    status: "present",
    arrivedAt: facility.getInstant("08:00"),
  });
}

async function storeFace(facility, childId) {
  const photoPath = `facilities/${facility.id}/children/${childId}.svg`;
  await createHttpMediaStore().upload(FACE_URI, photoPath, () => undefined);
  await facility.mergeDocument(`children/${childId}`, { photoPath });
}

test("roll call offline", async ({ openDevice }) => {
  const facility = await createTestFacility({
    classes: [...DEFAULT_CLASSES, { id: "larks", name: "Larks" }],
    children: [...DEFAULT_CHILDREN, { id: "lev", name: "Lev Voss", guardianIds: ["cleo"], classId: "larks" }],
  });
  await Promise.all([
    storeArrival(facility, "amara"),
    storeArrival(facility, "zuri"),
    storeFace(facility, "zuri"),
  ]);
  const attendanceBefore = await facility.listDocuments("attendance");
  const device = await openDevice();
  const rollCall = new RollCallPage(device);
  await device.signIn(facility);
  await rollCall.waitForFacilityCache(facility.today);
  await expect.poll(() => rollCall.countCachedFaces()).toBe(1);

  await test.step("a cold start lists the whole facility, with faces and the list's age", async () => {
    await device.blockBackend();
    await device.page.reload();
    await rollCall.openFromToday();
    await rollCall.selectPill("Whole facility");
    await expect(device.getText(/^List from \d+:\d\d · .+ old$/)).toBeVisible();
    await expect(rollCall.getChild("Zuri Okoye").locator("img")).toHaveJSProperty("naturalWidth", 8);
    await expect(rollCall.getChild("Lev Voss")).toContainText("Unknown");
    await expect(rollCall.getChild("Ben Ito")).toBeHidden();
  });

  await test.step("a restart half-way keeps the marks", async () => {
    await rollCall.getChild("Amara Okoye").check();
    await device.page.goto("/");
    await rollCall.openFromToday();
    await expect(rollCall.getChild("Amara Okoye")).toBeChecked();
    await rollCall.getChild("Zuri Okoye").check();
  });

  await test.step("finishing keeps the missing child's contacts on screen", async () => {
    await rollCall.finishRollCall("Fire drill");
    await expect(device.getText("1 child missing")).toBeVisible();
    await expect(device.getCard("Missing: Lev Voss")).toContainText("+1 202 555 0103");
  });

  await test.step("the record syncs, and attendance is unchanged", async () => {
    await device.unblockBackend();
    await device.page.reload();
    await expect
      .poll(() => facility.listDocuments("rollCalls"))
      .toMatchObject([
        {
          authorId: facility.getUid("noor"),
          classId: null,
          note: "Fire drill",
          finishedAt: expect.any(Date),
          children: [
            { childId: "amara", seenAt: expect.any(Date) },
            { childId: "zuri", seenAt: expect.any(Date) },
            { childId: "lev", presence: "unknown", seenAt: null },
          ],
        },
      ]);
    expect(await facility.listDocuments("attendance")).toEqual(attendanceBefore);
  });
});

test("a roll call counts an arrival that has not synced", async ({ facility, openDevice }) => {
  await storeArrival(facility, "amara");
  const device = await openDevice({ viewport: TABLET });
  const rollCall = new RollCallPage(device);
  await device.signIn(facility);
  await rollCall.waitForFacilityCache(facility.today);
  await device.blockBackend();

  await new TodayPage(device).getTile("Ben Ito").click();
  await rollCall.openFromToday();
  await rollCall.getChild("Amara Okoye").check();

  await expect(device.getText("1 of 2 seen")).toBeVisible();
  await expect(device.getCard("Missing: Ben Ito")).toContainText("Bo Ito");
});

test("the end of a session removes every child's record and face from the device", async ({
  facility,
  openDevice,
}) => {
  await Promise.all([storeArrival(facility, "amara"), storeFace(facility, "zuri")]);
  const device = await openDevice();
  const rollCall = new RollCallPage(device);
  await device.signIn(facility);
  await rollCall.openFromToday();
  await rollCall.getChild("Amara Okoye").check();
  await rollCall.finishRollCall("Head count");
  await expect(device.getText("Saved in the drill log.")).toBeVisible();
  await expect.poll(() => rollCall.countCachedFaces()).toBe(1);

  await facility.mergeDocument(`staff/${facility.getUid("noor")}`, { active: false });

  await expect(device.getButton("Sign in")).toBeVisible();
  await expect
    .poll(() => device.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/amara|zuri|Okoye/);
  await expect.poll(() => rollCall.countCachedFaces()).toBe(0);
});
