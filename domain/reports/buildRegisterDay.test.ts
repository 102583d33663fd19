import { ARRIVE, buildAttendanceDay, getInstant } from "../../test/builders/attendance";
import { buildAttendedDay, buildRecordedDay, DEPART, REPORT_CONTEXT } from "../../test/builders/reports";
import { buildRegisterDay } from "./buildRegisterDay";
import { describeVisits } from "./reportText";

const TODAY = { date: REPORT_CONTEXT.today };
const MARK_ABSENT = { type: "markAbsent", reason: "fever", replaces: null };

function buildFromSteps(steps) {
  return buildRegisterDay(buildRecordedDay(steps), REPORT_CONTEXT);
}

function buildArrivalEdit(time, replacedTime) {
  const replaces = replacedTime && getInstant(replacedTime);
  return { type: "setArrival", visitIndex: 0, time: getInstant(time), replaces, clearsAbsence: false };
}

test.each([
  ["came and went", "attended", buildAttendedDay("08:00", "16:00")],
  ["came on an unbooked day", "attended", buildAttendedDay("08:00", "16:00", { booked: false })],
  ["is still here today", "attended", buildRecordedDay([["08:00", ARRIVE]], TODAY)],
  ["was never stamped out", "departureMissing", buildRecordedDay([["08:00", ARRIVE]])],
  ["was marked absent", "absent", buildRecordedDay([["08:00", MARK_ABSENT]])],
  ["was booked and has no record", "notRecorded", buildAttendanceDay()],
  ["is still expected today", "notYetArrived", buildAttendanceDay(TODAY)],
  ["was not booked", "notBooked", buildAttendanceDay({ booked: false })],
])("a child who %s is marked %s", (_, expectedMark, day) => {
  expect(buildRegisterDay(day, REPORT_CONTEXT).mark).toBe(expectedMark);
});

test("two visits are both listed and add up", () => {
  const day = buildFromSteps([
    ["08:00", ARRIVE],
    ["10:00", { ...DEPART, collectedBy: "Ada Okoye" }],
    ["11:30", { type: "comeBack", visitIndex: 1 }],
    ["17:00", { ...DEPART, visitIndex: 1 }],
  ]);
  expect(describeVisits(day)).toEqual(["8:00 – 10:00, collected by Ada Okoye", "11:30 – 17:00"]);
  expect(day.minutes).toBe(450);
});

test("a missing departure gets no time and no hours", () => {
  const day = buildFromSteps([["08:00", ARRIVE]]);
  expect(describeVisits(day)).toEqual(["8:00 – no departure"]);
  expect(day.minutes).toBe(0);
});

test("the recorders are the people who stamped, and a correction names its own author", () => {
  const day = buildFromSteps([
    ["08:20", ARRIVE],
    ["16:00", DEPART, "sam"],
    ["18:00", buildArrivalEdit("07:55", "08:20"), "maria"],
  ]);
  expect(day.recorderNames).toEqual(["Noor Haddad", "Sam Pereira"]);
  expect(day.corrections).toEqual(["Arrival changed from 8:20 to 7:55 (Maria Santos, 7 Jan 2027 18:00)"]);
});

test("a day that was typed in afterwards is recorded by whoever typed it", () => {
  expect(buildFromSteps([["18:00", buildArrivalEdit("08:00", null), "maria"]]).recorderNames).toEqual([
    "Maria Santos",
  ]);
});

test("a changed absence reason is a correction", () => {
  const day = buildFromSteps([
    ["08:00", MARK_ABSENT],
    ["09:00", { ...MARK_ABSENT, reason: "dentist", replaces: "fever" }, "sam"],
  ]);
  expect(day.corrections).toEqual(["Marked absent: dentist (Sam Pereira, 7 Jan 2027 9:00)"]);
});

test("a pick-up note is neither a recording nor a correction", () => {
  const day = buildFromSteps([["08:00", { type: "setPickupNote", note: "Grandma", replaces: null }]]);
  expect(day).toMatchObject({ recorderNames: [], corrections: [] });
});

test("a planned absence is recorded by the Office", () => {
  const day = buildAttendanceDay({ status: "absent", absenceReason: "holiday" });
  expect(buildRegisterDay(day, REPORT_CONTEXT).recorderNames).toEqual(["Office (planned)"]);
});
