import { buildAttendanceAction, buildAttendanceDay, DATE, getInstant } from "../../test/builders/attendance";
import { buildChild, buildFacility } from "../../test/builders/office";
import { listMissingDepartures } from "./missingDepartures";

const NEXT_MONDAY = "2027-01-11";
const OPEN_DAY = buildAttendanceDay({ status: "present", arrivedAt: getInstant("08:00") });
const PENDING = { status: "pending" };

function listDayIds(overrides) {
  const sources = {
    facility: buildFacility(),
    date: NEXT_MONDAY,
    children: [buildChild()],
    storedDays: [],
    ownItems: [],
  };
  return listMissingDepartures({ ...sources, ...overrides }).map((row) => row.day.id);
}

test("an open visit from before the weekend is missing its departure", () => {
  expect(listDayIds({ storedDays: [OPEN_DAY] })).toEqual([OPEN_DAY.id]);
});

test("a child who is present today is not missing a departure", () => {
  expect(listDayIds({ storedDays: [OPEN_DAY], date: DATE })).toEqual([]);
});

test("a queued departure closes the visit", () => {
  const intent = { type: "depart", visitIndex: 0, collectedBy: null };
  const action = buildAttendanceAction({ intent, at: getInstant("16:00") });
  expect(listDayIds({ storedDays: [OPEN_DAY], ownItems: [{ action, sync: PENDING }] })).toEqual([]);
});

test("an arrival that never synced is missing its departure", () => {
  expect(listDayIds({ ownItems: [{ action: buildAttendanceAction(), sync: PENDING }] })).toEqual([
    OPEN_DAY.id,
  ]);
});

test("a committed arrival whose visit a colleague closed is not listed", () => {
  const sync = { status: "committed", revision: 1 };
  expect(listDayIds({ ownItems: [{ action: buildAttendanceAction(), sync }] })).toEqual([]);
});
