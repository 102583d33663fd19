import {
  planAbsenceOperation,
  removeAbsenceOperation,
  setClosedDatesOperation,
  setOpenWeekdaysOperation,
} from "../../domain/office/operations";
import { addDays, getWeekday } from "../../domain/time/zonedTime";
import { ALL_WEEKDAYS } from "../builders/office";
import { closeClients } from "../support/testClient";
import { buildRefusalMatcher, createTestOffice } from "../support/testOffice";

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

afterEach(closeClients);

/** Offsets are days from today. */
function buildRange(fromOffset, toOffset = fromOffset) {
  return { from: addDays(office.today, fromOffset), to: addDays(office.today, toOffset) };
}

const setClosed = (range, isClosed) => office.callAsAdmin(setClosedDatesOperation, { range, isClosed });

function planAbsence(overrides = {}) {
  const input = {
    absenceId: "trip",
    childIds: ["amara", "zuri"],
    range: buildRange(0, 3),
    reason: "Holiday",
  };
  return office.callAsAdmin(planAbsenceOperation, { ...input, ...overrides });
}

test("closing today cancels every booking", async () => {
  await setClosed(buildRange(0, 1), true);
  expect((await office.listDocuments("attendance")).map(({ booked }) => booked)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test("reopening today restores the booking", async () => {
  await setClosed(buildRange(0), true);
  await setClosed(buildRange(0), false);
  expect(await office.readDay("ben")).toMatchObject({ booked: true, expectedIn: "08:00" });
});

test("overlapping closures store each date once", async () => {
  await setClosed(buildRange(2, 3), true);
  await setClosed(buildRange(1, 2), true);
  expect((await office.readDocument("")).closedDates).toEqual(
    [1, 2, 3].map((offset) => addDays(office.today, offset)),
  );
});

test("a past date cannot be closed", async () => {
  await expect(setClosed(buildRange(-1), true)).rejects.toMatchObject(
    buildRefusalMatcher("today or a later day", "range.from"),
  );
});

test("removing today's weekday from the opening days cancels the booking", async () => {
  const weekdays = ALL_WEEKDAYS.filter((weekday) => weekday !== getWeekday(office.today));
  await office.callAsAdmin(setOpenWeekdaysOperation, { weekdays });
  expect(await office.readDay("ben")).toMatchObject({ booked: false, expectedIn: null });
});

test("an absence that starts today marks each chosen child absent", async () => {
  await planAbsence();
  const expected = { status: "absent", absenceReason: "Holiday", history: [{ by: office.getUid("maria") }] };
  expect([await office.readDay("amara"), await office.readDay("zuri")]).toMatchObject([expected, expected]);
});

test("a retried absence is stored once", async () => {
  await planAbsence();
  await planAbsence();
  expect((await office.readDocument("children/amara")).plannedAbsences).toHaveLength(1);
});

test("an absence that overlaps another is refused, naming the child", async () => {
  await planAbsence();
  await expect(planAbsence({ absenceId: "second", range: buildRange(3, 5) })).rejects.toMatchObject(
    buildRefusalMatcher("Amara Okoye is already away", "range.from"),
  );
});

test("removing one sibling's absence leaves the other's", async () => {
  await planAbsence();
  await office.callAsAdmin(removeAbsenceOperation, { absenceId: "trip", childId: "amara" });
  expect([(await office.readDay("amara")).status, (await office.readDay("zuri")).status]).toEqual([
    "expected",
    "absent",
  ]);
});
