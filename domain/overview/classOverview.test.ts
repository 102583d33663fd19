import { buildAttendanceDay, getInstant } from "../../test/builders/attendance";
import { buildDailyEntry } from "../../test/builders/book";
import { buildClassRoom, TOKYO } from "../../test/builders/office";
import { buildClassOverviews } from "./classOverview";

const CLASSES = [buildClassRoom(), buildClassRoom({ id: "wrens", name: "Wrens" })];
const PRESENT = { status: "present", arrivedAt: getInstant("08:00") };

function buildRow(childId, overrides = {}) {
  return { name: childId, day: buildAttendanceDay({ childId, ...overrides }) };
}

function buildOverviewsAt(time, rows, entries = []) {
  return buildClassOverviews({ classes: CLASSES, rows, entries, now: getInstant(time), timezone: TOKYO });
}

test("each class counts its own children", () => {
  const rows = [
    buildRow("amara", PRESENT),
    buildRow("ben"),
    buildRow("zuri", { classId: "wrens", status: "absent" }),
  ];
  expect(buildOverviewsAt("08:10", rows).map(({ counts }) => counts)).toMatchObject([
    { expected: 2, present: 1, notYetArrived: 1 },
    { expected: 1, absent: 1 },
  ]);
});

test("overdue children are listed longest first", () => {
  const rows = [
    buildRow("amara"),
    buildRow("ben", { expectedIn: "07:30" }),
    buildRow("clara", { expectedIn: "08:30" }),
  ];
  const [robins] = buildOverviewsAt("08:45", rows);
  expect(robins.overdueChildren).toEqual([
    { name: "ben", minutes: 75 },
    { name: "amara", minutes: 45 },
  ]);
});

test("a child who is still here after the expected pick-up is listed", () => {
  const [robins] = buildOverviewsAt("17:20", [buildRow("amara", PRESENT)]);
  expect(robins.latePickups).toEqual([{ name: "amara", minutes: 20 }]);
});

test.each([
  ["came and has no entry", 1, PRESENT, []],
  ["came and has a draft", 1, PRESENT, [buildDailyEntry()]],
  ["came and has a sent entry", 0, PRESENT, [buildDailyEntry({ status: "sent" })]],
  ["came and has an edited entry", 0, PRESENT, [buildDailyEntry({ status: "edited" })]],
  ["is absent and has no entry", 0, { status: "absent" }, []],
  ["is absent and has an empty draft", 0, { status: "absent" }, [buildDailyEntry()]],
  ["was never stamped in and has a written draft", 1, {}, [buildDailyEntry({ note: "Built a tower." })]],
])("a child who %s adds %i to the unsent entries", (_, expectedCount, attendance, entries) => {
  const [robins] = buildOverviewsAt("15:00", [buildRow("amara", attendance)], entries);
  expect(robins.unsentRows).toHaveLength(expectedCount);
});
