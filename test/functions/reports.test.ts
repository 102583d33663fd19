import { buildReportQuery, readReportDocuments } from "../../backend/src/reports/reportQueries";
import { attendanceDaySchema } from "../../domain/attendance/attendanceDay";
import {
  readDrillLogOperation,
  readNotebookOperation,
  readRegisterOperation,
  readSleepLogOperation,
} from "../../domain/reports/operations";
import { FACILITY_SCOPE } from "../../domain/reports/reportFilter";
import { callOperation } from "../../lib/firebase/callOperation";
import { describeError } from "../../lib/firebase/errors";
import { buildDailyEntry, buildNap, buildParentEntry, buildSleepCheck } from "../builders/book";
import { TOKYO } from "../builders/office";
import { buildAttendedDay } from "../builders/reports";
import { buildRollCall } from "../builders/safety";
import {
  buildAccessTable,
  closeClients,
  createClientOfKind,
  createSignedInClient,
  getAccess,
} from "../support/testClient";
import { createTestFacility, DEFAULT_CHILDREN } from "../support/testFacility";

const RANGE = { from: "2024-03-04", to: "2024-03-05" };
const FILTER = { range: RANGE, scope: FACILITY_SCOPE };

let facility;
let admin;

function storeDocuments(collectionName, documents) {
  return Promise.all(
    documents.map((document) => facility.mergeDocument(`${collectionName}/${document.id}`, document)),
  );
}

function readRegister(overrides = {}) {
  return callOperation(admin, readRegisterOperation, { ...FILTER, includesDays: true, ...overrides });
}

beforeAll(async () => {
  facility = await createTestFacility({
    facility: { timezone: TOKYO },
    children: [...DEFAULT_CHILDREN, { id: "wren", name: "Wren Adler", active: false }],
  });
  admin = await createSignedInClient(facility, "maria");
  await storeDocuments("attendance", [
    ...["2024-03-03", RANGE.from, RANGE.to, "2024-03-06"].map((date) =>
      buildAttendedDay("08:00", "16:00", { date }),
    ),
    buildAttendedDay("09:00", "12:00", { date: RANGE.from, childId: "wren" }),
    buildAttendedDay("09:00", "15:00", { date: RANGE.to, childId: "zuri", classId: "wrens" }),
  ]);
});

afterAll(closeClients);

test.each(buildAccessTable("admin"))("%s reading any report is %s", async (kind, expected) => {
  const client = await createClientOfKind(facility, kind);
  const input = { ...FILTER, includesDays: false, childId: "amara" };
  for (const operation of [
    readRegisterOperation,
    readNotebookOperation,
    readSleepLogOperation,
    readDrillLogOperation,
  ])
    expect([operation.name, await getAccess(callOperation(client, operation, input))]).toEqual([
      operation.name,
      expected,
    ]);
});

test.each([
  ["the facility", FACILITY_SCOPE, ["Amara Okoye", "Wren Adler", "Zuri Okoye"]],
  ["a class", { classId: "wrens" }, ["Zuri Okoye"]],
  ["a withdrawn child", { childId: "wren" }, ["Wren Adler"]],
])("the register of %s lists its children", async (_, scope, expectedNames) => {
  const { rows } = await readRegister({ scope });
  expect(rows.map((row) => row.name)).toEqual(expectedNames);
});

test("the register holds both ends of its range, with times in the facility's zone", async () => {
  const { rows } = await readRegister();
  const visits = [{ arrival: "08:00", departure: "16:00" }];
  expect(rows[0].days).toMatchObject([
    { date: RANGE.from, visits },
    { date: RANGE.to, visits },
  ]);
});

test("the grid is sent without each day's details", async () => {
  const { rows } = await readRegister({ includesDays: false });
  expect(rows[0]).toMatchObject({ cells: [{ minutes: 480 }, { minutes: 480 }], days: [] });
});

test("a malformed day is reported and does not fail the register", async () => {
  await facility.mergeDocument("attendance/ben_2024-03-06", { date: "2024-03-06", history: "not a list" });
  expect(await readRegister({ range: { from: "2024-03-06", to: "2024-03-06" } })).toMatchObject({
    rows: [{ name: "Amara Okoye" }],
    malformedIds: ["ben_2024-03-06"],
  });
});

test("a range of more than 366 days is refused", async () => {
  const request = readRegister({ range: { from: "2020-01-01", to: RANGE.to } });
  expect(await request.catch(describeError)).toBe("Choose at most 366 days.");
});

test("a report with more documents than its limit is refused, naming the limit", async () => {
  const request = readReportDocuments(
    attendanceDaySchema,
    buildReportQuery(facility.id, "attendance", FILTER),
    3,
  );
  expect(await request.catch(describeError)).toBe(
    "This report is limited to 3 records. Choose fewer days or one class.",
  );
});

test("the notebook holds only the chosen child's entries", async () => {
  await storeDocuments("dailyEntries", [
    buildDailyEntry({ childId: "ben", date: RANGE.from, status: "sent", note: "Ben's note" }),
    buildDailyEntry({ childId: "clara", date: RANGE.from, status: "sent", note: "Clara's note" }),
  ]);
  await storeDocuments("parentEntries", [buildParentEntry({ childId: "ben", date: RANGE.from })]);

  const { rows } = await callOperation(admin, readNotebookOperation, { range: RANGE, childId: "ben" });

  expect(rows).toMatchObject([{ sections: [{ label: "From home" }, { lines: ["Ben's note"] }] }]);
});

test("the sleep log of a class finds the checks made before a child moved into it", async () => {
  const date = RANGE.to;
  const naps = [buildNap({ start: "12:30", end: "13:10", checkMinutes: 15 })];
  await storeDocuments("dailyEntries", [buildDailyEntry({ date, classId: "wrens", naps })]);
  await storeDocuments("sleepChecks", [buildSleepCheck({ date, at: facility.getInstant("12:45", date) })]);

  const { rows } = await callOperation(admin, readSleepLogOperation, {
    range: RANGE,
    scope: { classId: "wrens" },
  });

  expect(rows).toMatchObject([{ name: "Amara Okoye", checkCount: 1, missedCount: 1 }]);
});

test("the drill log names an author whose account has since been disabled", async () => {
  await storeDocuments("rollCalls", [buildRollCall({ date: RANGE.to, authorId: facility.getUid("dora") })]);
  const { rows } = await callOperation(admin, readDrillLogOperation, FILTER);
  expect(rows).toMatchObject([{ authorName: "Dora Lind" }]);
});
