import { createMissingDaysOperation } from "../../domain/attendance/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { replayAction } from "../../lib/queue/replayAction";
import { buildAttendanceAction, buildAttendanceDay } from "../builders/attendance";
import { replayUntilSettled } from "../support/replayUntilSettled";
import {
  buildAccessTable,
  closeClients,
  createClientOfKind,
  createSignedInClient,
  getAccess,
} from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

let facility;
let dayPath;

beforeAll(async () => {
  facility = await createTestFacility();
  dayPath = `attendance/amara_${facility.today}`;
});

beforeEach(() => facility.mergeDocument(dayPath, buildAttendanceDay({ date: facility.today })));

afterEach(closeClients);

function buildArrival(client) {
  return buildAttendanceAction({
    authorId: client.uid,
    at: new Date(),
    date: facility.today,
    timezone: facility.timezone,
  });
}

test.each(buildAccessTable("owner", "class colleague", "admin"))(
  "%s asking for a class's missing days is %s",
  async (kind, expected) => {
    const client = await createClientOfKind(facility, kind);
    expect(await getAccess(callOperation(client, createMissingDaysOperation, { classId: "robins" }))).toBe(
      expected,
    );
  },
);

test("creation on demand adds a missing day and leaves an existing one alone", async () => {
  await facility.deleteDocument(dayPath);
  await facility.mergeDocument(`attendance/ben_${facility.today}`, { status: "absent" });

  await callOperation(await createSignedInClient(facility, "noor"), createMissingDaysOperation, {
    classId: "robins",
  });

  expect(await facility.readDocument(dayPath)).toMatchObject({ status: "expected", expectedIn: "11:30" });
  expect(await facility.readDocument(`attendance/ben_${facility.today}`)).toMatchObject({ status: "absent" });
});

test("a tap on a child with no stored day creates it", async () => {
  await facility.deleteDocument(dayPath);
  const client = await createSignedInClient(facility, "noor");

  await replayUntilSettled(client, buildArrival(client));

  expect(await facility.readDocument(dayPath)).toMatchObject({ status: "present", classId: "robins" });
});

test("ten clients tapping one child leave one history line and no refusal", async () => {
  const clients = await Promise.all(
    Array.from({ length: 10 }, (_, index) => createSignedInClient(facility, index % 2 ? "noor" : "sam")),
  );

  const results = await Promise.all(
    clients.map((client) => replayUntilSettled(client, buildArrival(client))),
  );

  expect(results).toEqual(Array(10).fill({ status: "committed", revision: 1 }));
  expect((await facility.readDocument(dayPath)).history).toHaveLength(1);
});

test("a tap by another class's teacher is refused as denied", async () => {
  const client = await createSignedInClient(facility, "wanda");
  expect(await replayUntilSettled(client, buildArrival(client))).toMatchObject({
    status: "refused",
    refusal: { type: "denied" },
  });
});

test("an action is kept, and not stored, while another user is signed in", async () => {
  const action = buildArrival({ uid: facility.getUid("noor") });

  const attempt = await replayAction(await createSignedInClient(facility, "sam"), action);

  expect(attempt.status).toBe("retry");
  expect((await facility.readDocument(dayPath)).history).toEqual([]);
});
