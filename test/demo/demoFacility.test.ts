import { signInWithEmailAndPassword } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { getCollection, parseDocuments } from "../../backend/src/firestore";
import { runParentCommand } from "../../dev/parent/runParentCommand";
import { DEMO_PASSWORD } from "../../dev/seed/demoPeople";
import { seedDemoFacility } from "../../dev/seed/seedDemoFacility";
import { createHttpMediaStore } from "../../dev/standIns/httpMediaStore";
import { getLoginEmail } from "../../domain/account/credentials";
import { countAttendance } from "../../domain/attendance/attendanceCounts";
import { attendanceDaySchema } from "../../domain/attendance/attendanceDay";
import { getOverdueMinutes } from "../../domain/attendance/attendanceFlags";
import { dailyEntrySchema } from "../../domain/book/dailyEntry";
import { createEntryAction } from "../../domain/book/entryAction";
import { parentEntrySchema } from "../../domain/book/parentEntry";
import { noticeReadSchema, noticeSchema } from "../../domain/notices/notice";
import { sleepCheckSchema } from "../../domain/sleep/sleepCheck";
import { buildSleepLog } from "../../domain/sleep/sleepLog";
import { replayEntryAction } from "../../lib/book/replayEntryAction";
import { closeClients, createSignedOutClient } from "../support/testClient";
import { waitUntil } from "../support/waitUntil";

const facilityId = `demo-${randomUUID().slice(0, 8)}`;
let roster;

beforeAll(async () => {
  roster = await seedDemoFacility(new Date(), facilityId);
});
afterAll(closeClients);

function runSimulator(...args: string[]) {
  return runParentCommand([...args, "--facility", facilityId]);
}

async function findDocuments(collectionName, schema, fields) {
  const query = Object.entries(fields).reduce(
    (partialQuery, [field, value]) => partialQuery.where(field, "==", value),
    getCollection(facilityId, collectionName),
  );
  return parseDocuments(schema, await query.get());
}

describe("the seed", () => {
  const findRobinsToday = () =>
    findDocuments("attendance", attendanceDaySchema, { classId: "robins", date: roster.today });

  test("Robins show every status", async () => {
    expect(countAttendance(await findRobinsToday())).toEqual({
      expected: 12,
      present: 7,
      absent: 1,
      departed: 1,
      notYetArrived: 3,
    });
  });

  test("one of the Robins is overdue", async () => {
    const overdueDays = (await findRobinsToday()).filter((day) =>
      getOverdueMinutes(day, roster.now, roster.facility.timezone),
    );
    expect(overdueDays).toMatchObject([{ childName: "Ben Ito" }]);
  });

  test("no attendance is stamped in the future", async () => {
    const days = await findDocuments("attendance", attendanceDaySchema, { date: roster.today });
    expect(days.flatMap(({ history }) => history).filter(({ at }) => at > roster.now)).toEqual([]);
  });

  test("the sleeping infants have been checked on time", async () => {
    const sleepLog = buildSleepLog({
      entries: await findDocuments("dailyEntries", dailyEntrySchema, { date: roster.today }),
      checks: await findDocuments("sleepChecks", sleepCheckSchema, { date: roster.today }),
      lateAdditions: [],
      days: [],
      timezone: roster.facility.timezone,
      now: roster.now,
    });
    expect(sleepLog).toMatchObject(Array(3).fill({ nap: { end: null }, checks: [{}], missedCheckTimes: [] }));
  });

  test("a notice's read count equals its read rows", async () => {
    const [notice] = await findDocuments("notices", noticeSchema, { id: "sleep-sacks" });
    expect(await findDocuments("noticeReads", noticeReadSchema, { noticeId: notice.id })).toHaveLength(
      notice.readCount,
    );
  });

  test("an avatar is a PNG in the MediaStore", async () => {
    const response = await fetch(await createHttpMediaStore().getUrl(roster.children[0].photoPath));
    expect(Buffer.from(await response.arrayBuffer()).toString("latin1", 1, 4)).toBe("PNG");
  });
});

describe("the parent simulator", () => {
  test("list names each guardian's children", async () => {
    expect(await runSimulator("list")).toContain("Ada Okoye: Amara Okoye, Zuri Okoye");
  });

  test("send stores today's parent entry", async () => {
    await runSimulator(
      "send",
      "keiko",
      "--message",
      "Running late",
      "--sleep",
      "8:30 pm-615",
      "--temperature",
      "36,7",
    );
    expect(
      await findDocuments("parentEntries", parentEntrySchema, { childId: "ben", date: roster.today }),
    ).toMatchObject([
      {
        message: "Running late",
        sleepHome: { from: "20:30", to: "06:15" },
        temperature: 36.7,
        staffReadAt: null,
      },
    ]);
  });

  test("read marks a sent entry as read", async () => {
    expect(await runSimulator("read", "Niamh Walsh")).toContain("Finn watered the flowers before he left.");
    const [entry] = await findDocuments("dailyEntries", dailyEntrySchema, {
      childId: "finn",
      date: roster.today,
    });
    expect(entry.parentReadAt).toBeInstanceOf(Date);
  });

  test("read marks the sent notices for the guardian's classes as read", async () => {
    await runSimulator("read", "Helen Voss");
    const guardianId = roster.guardians.find(({ name }) => name === "Helen Voss").id;
    const reads = await findDocuments("noticeReads", noticeReadSchema, { guardianId });
    expect(reads.map(({ noticeId }) => noticeId)).toEqual(["farm-visit", "road-closed"]);
  });

  test("pushes lists the push for a seeded draft that its author sends", async () => {
    const [draft] = await findDocuments("dailyEntries", dailyEntrySchema, {
      childId: "amara",
      date: roster.today,
    });
    const { id: uid, loginId } = roster.staff.find(({ id }) => id === draft.authorId);
    const client = { ...createSignedOutClient(), facilityId, uid };
    await signInWithEmailAndPassword(client.auth, getLoginEmail(facilityId, loginId), DEMO_PASSWORD);
    const stamp = { id: randomUUID(), authorId: uid, at: new Date(), timezone: roster.facility.timezone };
    await replayEntryAction(client, createEntryAction(stamp, draft, { type: "send" }));

    await waitUntil(async () => (await runSimulator("pushes", "Ada Okoye")) !== "No pushes yet.");
    expect(await runSimulator("pushes", "Ada Okoye")).toContain("Amara Okoye");
  });

  test.each([
    [["read", "Nobody"], 'Nobody matches "Nobody"'],
    [["read", "Okoye"], "Name one of: Ada Okoye"],
    [["send", "Ada Okoye", "--message", "Hello"], "Choose a child with --child"],
    [["send", "Wen Chen"], "Give a --message."],
    [["send", "Wen Chen", "--message", "Hello", "--sleep", "20:30"], "Give --sleep as two times"],
    [["send", "Wen Chen", "--message", "Hello", "--temperature", "98.6"], "98.6 looks like °F"],
  ])("%j is refused with the reason", async (args, expectedMessage) => {
    await expect(runSimulator(...args)).rejects.toThrow(expectedMessage);
  });
});
