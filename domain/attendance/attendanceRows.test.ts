import { buildAttendanceAction, buildAttendanceDay, DATE } from "../../test/builders/attendance";
import { buildChild, buildFacility } from "../../test/builders/office";
import { buildAttendanceRows } from "./attendanceRows";

function buildRows(overrides) {
  return buildAttendanceRows({
    facility: buildFacility(),
    date: DATE,
    children: [buildChild()],
    storedDays: [],
    ownItems: [],
    colleagueItems: [],
    ...overrides,
  });
}

function buildItem(sync) {
  return { sequence: 1, label: "", action: buildAttendanceAction(), sync };
}

test("a child with no stored day has a row", () => {
  expect(buildRows({})).toMatchObject([{ name: "Amara Okoye", day: { status: "expected" } }]);
});

test("a stored day has a row after its child has left the class", () => {
  expect(buildRows({ children: [], storedDays: [buildAttendanceDay()] })).toMatchObject([
    { name: "Amara Okoye", child: null },
  ]);
});

test("a child who has not started has no row", () => {
  expect(buildRows({ children: [buildChild({ startDate: "2027-02-01" })] })).toEqual([]);
});

test("a committed arrival stays drawn, with no pending marker, until the snapshot holds it", () => {
  const [row] = buildRows({ ownItems: [buildItem({ status: "committed", revision: 1 })] });
  expect(row).toMatchObject({ day: { status: "present" }, unsyncedItems: [] });
});

test("a committed arrival is not drawn over a newer snapshot", () => {
  const undoneDay = buildAttendanceDay({ history: [{ id: "colleague-arrival" }, { id: "colleague-undo" }] });
  const [row] = buildRows({
    storedDays: [undoneDay],
    ownItems: [buildItem({ status: "committed", revision: 1 })],
  });
  expect(row.day.status).toBe("expected");
});

test("a colleague's unsynced arrival is shown without becoming the user's own", () => {
  const item = buildItem({ status: "pending" });
  const [row] = buildRows({ colleagueItems: [item] });
  expect(row).toMatchObject({
    day: { status: "present" },
    ownDay: { status: "expected" },
    waitingItems: [item],
  });
});

test("a colleague's arrival that was adopted and then undone no longer waits", () => {
  const item = buildItem({ status: "pending" });
  const undoneDay = buildAttendanceDay({ history: [{ id: item.action.id }, { id: "undo" }] });
  const [row] = buildRows({ storedDays: [undoneDay], colleagueItems: [item] });
  expect(row).toMatchObject({ day: { status: "expected" }, waitingItems: [] });
});
