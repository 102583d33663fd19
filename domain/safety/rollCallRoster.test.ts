import { buildAttendanceAction, buildAttendanceDay, DATE, getInstant } from "../../test/builders/attendance";
import { buildChild, buildClassRoom, buildFacility } from "../../test/builders/office";
import { buildRollCall } from "../../test/builders/safety";
import { buildRollCallEntries, buildRollCallRoster } from "./rollCallRoster";
import { buildRollCallSections } from "./rollCallSections";

const PRESENT_DAY = buildAttendanceDay({ status: "present", arrivedAt: getInstant("08:00") });
const DEPARTED_DAY = { ...PRESENT_DAY, status: "departed", departedAt: getInstant("09:00") };
const BEN_ARRIVAL = { action: buildAttendanceAction({ childId: "ben" }), sync: { status: "pending" } };

function buildRoster(overrides) {
  return buildRollCallRoster({
    facility: buildFacility(),
    date: DATE,
    classIds: ["robins"],
    children: [buildChild(), buildChild({ id: "ben", name: "Ben Ito" })],
    storedDays: [],
    ownItems: [],
    colleagueItems: [],
    isStale: false,
    ...overrides,
  });
}

function getPresenceById(overrides) {
  return Object.fromEntries(buildRoster(overrides).map(({ childId, presence }) => [childId, presence]));
}

test("a class with an arrival lists who is present", () => {
  expect(getPresenceById({ storedDays: [PRESENT_DAY] })).toEqual({ amara: "present", ben: "away" });
});

test("a departed child is away", () => {
  expect(getPresenceById({ storedDays: [DEPARTED_DAY] }).amara).toBe("away");
});

test("a class with no data for today is unknown in full", () => {
  expect(getPresenceById({})).toEqual({ amara: "unknown", ben: "unknown" });
});

test("a class whose days are as midnight created them is unknown", () => {
  const storedDays = [buildAttendanceDay(), buildAttendanceDay({ childId: "ben" })];
  expect(getPresenceById({ storedDays })).toEqual({ amara: "unknown", ben: "unknown" });
});

test("on a stale list, a booked child who had not arrived is unknown", () => {
  expect(getPresenceById({ storedDays: [PRESENT_DAY], isStale: true }).ben).toBe("unknown");
});

test.each(["ownItems", "colleagueItems"])("an unsynced arrival in %s counts as present", (listName) => {
  expect(getPresenceById({ storedDays: [PRESENT_DAY], [listName]: [BEN_ARRIVAL] }).ben).toBe("present");
});

test("an unsynced arrival leaves the rest of a class without data unknown", () => {
  expect(getPresenceById({ ownItems: [BEN_ARRIVAL] })).toEqual({ amara: "unknown", ben: "present" });
});

test("a present child who was withdrawn during the day is still listed", () => {
  expect(getPresenceById({ children: [], storedDays: [PRESENT_DAY] })).toEqual({ amara: "present" });
});

test("a child who departs during the roll call keeps their row", () => {
  const [entry] = buildRollCallEntries(buildRoster({ storedDays: [DEPARTED_DAY] }), buildRollCall());
  expect(entry).toMatchObject({ presence: "away", isOnMainList: true });
});

test("a class whose roster the device lacks gets a section that says so", () => {
  const { mainSections } = buildRollCallSections([], [buildClassRoom()], ["robins"]);
  expect(mainSections).toMatchObject([
    { title: "Robins", notice: expect.stringContaining("not on this device") },
  ]);
});
