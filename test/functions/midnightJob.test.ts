import { randomUUID } from "node:crypto";
import { createAttendanceFunctions } from "../../backend/src/attendance/functions";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";
import { createTestFacility } from "../support/testFacility";

jest.mock("firebase-functions/logger");

/** Midnight at the start of 2027-01-08 in Kathmandu, which is 5 h 45 ahead of UTC. */
const KATHMANDU_MIDNIGHT = "2027-01-07T18:15:00Z";
const DAY_PATH = "attendance/amara_2027-01-08";
const facilities = [];

// The job visits every facility of its project, so these tests use a project of their own.
beforeAll(() => connectAdminToEmulators(`demo-midnight-${randomUUID().slice(0, 8)}`));

afterEach(() => Promise.all(facilities.splice(0).map(({ reference }) => reference.delete())));

async function createFacility(childOverrides = {}, facilityOverrides = {}) {
  const facility = await createTestFacility({
    facility: { timezone: "Asia/Kathmandu", preparedDate: "2027-01-07", ...facilityOverrides },
    children: [{ id: "amara", guardianIds: ["ada"], ...childOverrides }],
  });
  await facility.deleteDocument(`attendance/amara_${facility.today}`);
  facilities.push(facility);
  return facility;
}

const runJob = (scheduleTime = KATHMANDU_MIDNIGHT) =>
  createAttendanceFunctions().midnightJob.run({ scheduleTime });

test.each([
  ["Asia/Kathmandu", "2027-01-07T18:00:00Z", [], "2027-01-07"],
  ["Asia/Kathmandu", KATHMANDU_MIDNIGHT, ["2027-01-08"], "2027-01-07"],
  // Santiago's 2027-09-05 has no hour 0: it starts at 01:00.
  ["America/Santiago", "2027-09-05T03:45:00Z", [], "2027-09-04"],
  ["America/Santiago", "2027-09-05T04:00:00Z", ["2027-09-05"], "2027-09-04"],
])("in %s, the run at %s creates days for %j", async (timezone, scheduleTime, expected, preparedDate) => {
  const facility = await createFacility({}, { timezone, preparedDate });
  await runJob(scheduleTime);
  expect((await facility.listDocuments("attendance")).map(({ date }) => date)).toEqual(expected);
});

test("a later run makes up for a missed midnight", async () => {
  const facility = await createFacility();
  await runJob("2027-01-08T01:00:00Z");
  expect(await facility.readDocument(DAY_PATH)).toMatchObject({ status: "expected", expectedIn: "11:30" });
});

test("a repeated run keeps what staff recorded", async () => {
  const facility = await createFacility();
  await runJob();
  await facility.mergeDocument(DAY_PATH, { pickupNote: "Nana" });
  await facility.mergeDocument("", { preparedDate: "2027-01-07" });
  await runJob();
  expect((await facility.readDocument(DAY_PATH)).pickupNote).toBe("Nana");
});

test("the entry lock is kept 60 days ahead", async () => {
  const facility = await createFacility({}, { dayEnds: {} });
  await runJob();
  expect((await facility.readDocument("")).dayEnds["2027-03-09"]).toEqual(new Date("2027-03-09T18:15:00Z"));
});

test("a day within a planned absence starts as absent", async () => {
  const facility = await createFacility({
    plannedAbsences: [{ id: "trip", from: "2027-01-04", to: "2027-01-08", reason: "Holiday" }],
  });
  await runJob();
  expect(await facility.readDocument(DAY_PATH)).toMatchObject({ status: "absent", absenceReason: "Holiday" });
});

test("nobody is booked on a closed date", async () => {
  const facility = await createFacility({}, { closedDates: ["2027-01-08"] });
  await runJob();
  expect((await facility.readDocument(DAY_PATH)).booked).toBe(false);
});

test.each([
  [{ startDate: "2027-01-09" }, 0],
  [{ startDate: "2027-01-08" }, 1],
  [{ leaveDate: "2027-01-08" }, 1],
  [{ leaveDate: "2027-01-07" }, 0],
])("a child with %j gets %i days on 2027-01-08", async (dates, expected) => {
  const facility = await createFacility(dates);
  await runJob();
  expect(await facility.listDocuments("attendance")).toHaveLength(expected);
});

test("a child is withdrawn when their last day ends", async () => {
  const facility = await createFacility({ leaveDate: "2027-01-07" });
  await runJob();
  expect((await facility.readDocument("children/amara")).active).toBe(false);
  expect((await facility.readDocument(`guardians/${facility.getUid("ada")}`)).classIds).toEqual([]);
});

describe("when one facility fails", () => {
  let brokenFacility;
  let healthyFacility;

  beforeEach(async () => {
    [brokenFacility, healthyFacility] = [await createFacility(), await createFacility()];
    await brokenFacility.mergeDocument("children/amara", { schedule: "corrupt" });
    await expect(runJob()).rejects.toThrow(`facilityIds=${brokenFacility.id}.`);
  });

  test("the others are prepared", async () => {
    expect((await healthyFacility.readDocument(DAY_PATH)).status).toBe("expected");
  });

  test("the next run tries it again", async () => {
    await brokenFacility.mergeDocument("children/amara", { schedule: [] });
    await runJob("2027-01-07T18:30:00Z");
    expect((await brokenFacility.readDocument(DAY_PATH)).status).toBe("expected");
  });
});
