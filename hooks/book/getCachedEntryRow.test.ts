import { buildAttendanceDay } from "../../test/builders/attendance";
import { buildDailyEntry } from "../../test/builders/book";
import { getCachedEntryRow } from "./getCachedEntryRow";

const attendanceRow = { name: "Amara Okoye", child: null, day: buildAttendanceDay() };
const entry = buildDailyEntry({ note: "Ate well." });

function getRow(storedEntries) {
  return getCachedEntryRow(attendanceRow, {
    userId: "noor",
    isLocked: false,
    storedEntries,
    storedAdditions: [],
    queueItems: [],
    colleagueItems: [],
  });
}

test("a row keeps its identity when another child's entry changes", () => {
  expect(getRow([entry])).toBe(getRow([entry, buildDailyEntry({ childId: "ben" })]));
});

test("a row is rebuilt when its own entry changes", () => {
  getRow([entry]);
  expect(getRow([{ ...entry, note: "Slept well." }]).record.note).toBe("Slept well.");
});
