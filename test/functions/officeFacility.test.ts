import {
  deleteClassOperation,
  moveChildrenOperation,
  reenrolChildOperation,
  reorderClassesOperation,
  saveClassOperation,
  saveFacilityOperation,
  withdrawChildOperation,
} from "../../domain/office/operations";
import { readRegisterOperation } from "../../domain/reports/operations";
import { FACILITY_SCOPE } from "../../domain/reports/reportFilter";
import { addDays, getDateInZone, getDayEndInZone } from "../../domain/time/zonedTime";
import { buildAttendanceDay } from "../builders/attendance";
import { closeClients } from "../support/testClient";
import { buildRefusalMatcher, createTestOffice } from "../support/testOffice";

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

afterEach(closeClients);

const saveClass = (classId, name, sleepCheckMinutes = null) =>
  office.callAsAdmin(saveClassOperation, { classId, name, sleepCheckMinutes });
const deleteWrens = () => office.callAsAdmin(deleteClassOperation, { classId: "wrens" });
const emptyWrens = () => office.callAsAdmin(moveChildrenOperation, { childIds: ["zuri"], classId: "robins" });

async function listClassNames() {
  const classes = await office.listDocuments("classes");
  return classes.sort((first, second) => first.sortOrder - second.sortOrder).map(({ name }) => name);
}

test("a new class goes last, once, however often it is retried", async () => {
  await saveClass("larks", "Larks");
  await saveClass("larks", "Larks");
  expect(await listClassNames()).toEqual(["Robins", "Wrens", "Larks"]);
});

test("an edited class keeps its position", async () => {
  await saveClass("robins", "Babies", 15);
  expect(await office.readDocument("classes/robins")).toMatchObject({
    name: "Babies",
    sleepCheckMinutes: 15,
    sortOrder: 0,
  });
});

test("two classes cannot share a name", async () => {
  await expect(saveClass("larks", " ROBINS ")).rejects.toMatchObject(
    buildRefusalMatcher("already has", "name"),
  );
});

test("reordering keeps a class that the request does not name", async () => {
  await office.callAsAdmin(reorderClassesOperation, { classIds: ["wrens"] });
  expect(await listClassNames()).toEqual(["Wrens", "Robins"]);
});

test("a class with children cannot be deleted", async () => {
  await expect(deleteWrens()).rejects.toMatchObject(buildRefusalMatcher("has children"));
});

test("a deleted class keeps its name in past registers", async () => {
  const date = addDays(office.today, -1);
  const day = buildAttendanceDay({ childId: "zuri", classId: "wrens", date });
  await office.mergeDocument(`attendance/${day.id}`, day);
  await emptyWrens();
  await deleteWrens();
  const filter = { range: { from: date, to: date }, scope: FACILITY_SCOPE, includesDays: false };
  expect((await office.callAsAdmin(readRegisterOperation, filter)).rows).toMatchObject([
    { className: "Wrens" },
  ]);
});

test("a withdrawn child cannot be re-enrolled in a deleted class", async () => {
  await office.callAsAdmin(withdrawChildOperation, { childId: "zuri" });
  await deleteWrens();
  await expect(office.callAsAdmin(reenrolChildOperation, { childId: "zuri" })).rejects.toMatchObject(
    buildRefusalMatcher("no longer exists", "classId"),
  );
});

test("deleting an unused class unassigns its staff", async () => {
  await emptyWrens();
  await deleteWrens();
  expect(await listClassNames()).toEqual(["Robins"]);
  expect(await office.findStaff("wanda")).toMatchObject([{ classIds: [] }]);
});

describe("a time zone change to a later date", () => {
  // These zones are 25 hours apart, so their dates differ at any instant.
  const timezone = "Pacific/Kiritimati";
  let preparedDate;

  beforeEach(async () => {
    office = await createTestOffice({ facility: { timezone: "Pacific/Pago_Pago" } });
    await office.callAsAdmin(saveFacilityOperation, {
      name: "Atoll",
      timezone,
      temperatureUnit: "fahrenheit",
    });
    ({ preparedDate } = await office.readDocument(""));
  });

  test("moves the entry lock to the new zone's midnight", async () => {
    const today = getDateInZone(new Date(), timezone);
    expect((await office.readDocument("")).dayEnds[today]).toEqual(getDayEndInZone(today, timezone));
  });

  test("creates that date's attendance days", async () => {
    expect(preparedDate > office.today).toBe(true);
    expect((await office.readDay("amara", preparedDate)).status).toBe("expected");
  });
});
