import { addDays } from "../../domain/time/zonedTime";
import { buildAttendanceDay } from "../builders/attendance";
import { createTestFacility, DEFAULT_GUARDIANS } from "../support/testFacility";
import { expect, test } from "./fixtures";
import { RollCallPage } from "./pages/RollCallPage";
import { TodayPage } from "./pages/TodayPage";

function createFacilityWithBarredGuardian() {
  return createTestFacility({
    guardians: [DEFAULT_GUARDIANS[0], { id: "jose", name: "José Okoye", phone: "+1 202 555 0104" }],
    children: [
      {
        id: "amara",
        guardianIds: ["ada", "jose"],
        allergies: "egg",
        careNotes: "Inhaler in the blue bag.",
        collectors: [{ name: "Nneka Eze", relation: "Grandmother", phone: "+1 202 555 0105" }],
        doNotRelease: [{ name: "Jose Okoye", note: "Court order on file." }],
      },
    ],
  });
}

test("taps: departure", async ({ openDevice }) => {
  const facility = await createFacilityWithBarredGuardian();
  const path = `attendance/amara_${facility.today}`;
  await facility.mergeDocument(path, {
    status: "present",
    arrivedAt: facility.getInstant("08:00"),
    pickupNote: "Grandma today",
  });
  const device = await openDevice();
  await device.signIn(facility);
  const getTapCount = await device.startTapCount();
  const sheet = device.page.getByRole("dialog");

  await new TodayPage(device).getTile("Amara Okoye").click();
  await expect(sheet.getByRole("alert")).toContainText(/Do not release to.*Jose Okoye.*Court order on file/);
  await expect(sheet).toContainText("Pick-up note: Grandma today");
  await expect(device.getSheetButton(/^Collected by/)).toHaveText([/Ada Okoye/, /Nneka Eze/]);
  await device.getSheetButton("Collected by Nneka Eze, Grandmother").click();

  await expect
    .poll(() => facility.readDocument(path))
    .toMatchObject({ status: "departed", collectedBy: "Nneka Eze" });
  expect(await getTapCount()).toBe(2);
});

test("the safety card is readable after an offline start", async ({ openDevice }) => {
  const facility = await createFacilityWithBarredGuardian();
  const device = await openDevice();
  await device.signIn(facility);
  await new RollCallPage(device).waitForFacilityCache(facility.today);
  await device.blockBackend();
  await device.page.reload();

  await new TodayPage(device).openDetail("Amara Okoye");
  await device.getButton("Safety card").click();

  await expect(device.getCard("Allergies")).toContainText("egg");
  await expect(device.getCard("Care notes")).toContainText("Inhaler in the blue bag.");
  await expect(device.page.getByRole("alert")).toContainText("Jose Okoye");
  await expect(device.getButton("Call Ada Okoye")).toBeVisible();
  await expect(device.getButton("Call Nneka Eze")).toBeVisible();
  await expect(device.getButton("Call José Okoye")).toBeHidden();
});

test("a call about an overdue child is logged in the history", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const today = new TodayPage(device);
  await device.signIn(facility);

  await today.openDetail("Ben Ito");
  await device.getButton("Log call to Bo Ito").click();
  await device.getSheetButton("On the way").click();

  await expect(device.getCard("History")).toContainText("Called Bo Ito: On the way");
  await device.getButton("Back").click();
  await expect(today.getTile("Ben Ito")).toContainText(/Overdue .+ · called/);
  await expect
    .poll(() => facility.readDocument(`attendance/ben_${facility.today}`))
    .toMatchObject({
      status: "expected",
      history: [{ change: "Called Bo Ito: On the way", by: facility.getUid("noor") }],
    });
});

test("a child never stamped out before a weekend is put in front of the class", async ({
  facility,
  openDevice,
}) => {
  const date = addDays(facility.today, -3);
  const day = buildAttendanceDay({ date, status: "present", arrivedAt: facility.getInstant("08:00", date) });
  await facility.mergeDocument(`attendance/${day.id}`, day);
  const device = await openDevice();
  await device.signIn(facility);
  const banner = device.getText(/^Amara Okoye was not stamped out on/);
  await expect(banner).toBeVisible();

  await device.getButton("Correct missing departures").click();
  await expect(device.getField("Departure time")).toHaveValue("");
  await device.getField("Departure time").fill("1645");
  await device.getSheetButton("Save").click();

  await expect(banner).toBeHidden();
  await expect
    .poll(() => facility.readDocument(`attendance/${day.id}`))
    .toMatchObject({ status: "departed", departedAt: facility.getInstant("16:45", date) });
});
