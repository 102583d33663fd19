import { buildAttendanceDay, DATE, getInstant } from "../../test/builders/attendance";
import { buildChild, buildFacility, buildSchedule } from "../../test/builders/office";
import { reconcileAttendanceDay } from "./reconcileAttendanceDay";

const STAMP = { id: "save", at: getInstant("09:00"), by: "maria" };
const ON_HOLIDAY = { plannedAbsences: [{ id: "trip", from: DATE, to: DATE, reason: "Holiday" }] };

function reconcileDay(day, childOverrides, facilityOverrides = {}) {
  return reconcileAttendanceDay(day, buildChild(childOverrides), buildFacility(facilityOverrides), STAMP);
}

function buildHistory(...intents) {
  return intents.map((intent) => ({
    id: intent,
    at: getInstant("08:00"),
    by: "noor",
    change: intent,
    intent,
  }));
}

test("the day takes the child's new name, class and times", () => {
  const changes = { name: "Amara Obi", classId: "wrens", schedule: buildSchedule("09:30", "15:00") };
  expect(reconcileDay(buildAttendanceDay(), changes)).toMatchObject({
    childName: "Amara Obi",
    classId: "wrens",
    expectedIn: "09:30",
    expectedOut: "15:00",
  });
});

test("a closed date cancels the booking", () => {
  expect(reconcileDay(buildAttendanceDay(), {}, { closedDates: [DATE] })).toMatchObject({
    booked: false,
    expectedIn: null,
  });
});

test("a planned absence marks the day absent, with a history line by the admin", () => {
  expect(reconcileDay(buildAttendanceDay(), ON_HOLIDAY)).toMatchObject({
    status: "absent",
    absenceReason: "Holiday",
    history: [{ by: "maria", change: "Planned absence: Holiday" }],
  });
});

test("reconciling twice changes nothing more", () => {
  const day = reconcileDay(buildAttendanceDay(), ON_HOLIDAY);
  expect(reconcileDay(day, ON_HOLIDAY)).toEqual(day);
});

test("removing a planned absence makes the child expected again", () => {
  const day = reconcileDay(buildAttendanceDay(), ON_HOLIDAY);
  expect(reconcileDay(day, {})).toMatchObject({ status: "expected", absenceReason: null });
});

test("a logged call does not stop a planned absence from applying", () => {
  const day = buildAttendanceDay({ history: buildHistory("logCall") });
  expect(reconcileDay(day, ON_HOLIDAY).status).toBe("absent");
});

test.each([
  ["an arrival", { status: "present", arrivedAt: getInstant("08:00"), history: buildHistory("arrive") }],
  [
    "a reason that staff gave",
    { status: "absent", absenceReason: "Fever", history: buildHistory("markAbsent") },
  ],
  ["an absence that staff cleared", { history: buildHistory("clearAbsence") }],
])("a planned absence does not override %s", (_, fields) => {
  const day = buildAttendanceDay(fields);
  expect(reconcileDay(day, ON_HOLIDAY)).toEqual(day);
});

test.each([
  ["is withdrawn", { active: false }],
  ["now starts later", { startDate: "2027-02-01" }],
])("an untouched day is deleted when the child %s", (_, changes) => {
  expect(reconcileDay(buildAttendanceDay(), changes)).toBeNull();
});

test("a withdrawn child's visit is kept", () => {
  const day = buildAttendanceDay({
    status: "departed",
    arrivedAt: getInstant("08:00"),
    departedAt: getInstant("08:30"),
  });
  expect(reconcileDay(day, { active: false })).toEqual(day);
});

test("a withdrawn child's day with only a note is kept, and is no longer booked", () => {
  const day = buildAttendanceDay({ pickupNote: "Nana", history: buildHistory("setPickupNote") });
  expect(reconcileDay(day, { active: false })).toMatchObject({ pickupNote: "Nana", booked: false });
});
