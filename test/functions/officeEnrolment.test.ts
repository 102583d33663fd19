import { saveRoster } from "../../backend/src/office/saveRoster";
import {
  moveChildrenOperation,
  reenrolChildOperation,
  updateChildOperation,
  withdrawChildOperation,
} from "../../domain/office/operations";
import { addDays } from "../../domain/time/zonedTime";
import { buildAttendanceDay } from "../builders/attendance";
import { buildDailyEntry, buildLateAddition, buildParentEntry } from "../builders/book";
import { closeClients } from "../support/testClient";
import { buildRefusalMatcher, createTestOffice } from "../support/testOffice";

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

afterEach(closeClients);

const moveToWrens = (...childIds) =>
  office.callAsAdmin(moveChildrenOperation, { childIds, classId: "wrens" });
const withdrawChild = (childId) => office.callAsAdmin(withdrawChildOperation, { childId });

function storeArrival(childId) {
  const fields = { status: "present", arrivedAt: office.getInstant("08:00") };
  return office.mergeDocument(`attendance/${childId}_${office.today}`, fields);
}

async function storeDay(childId, dayOffset) {
  const day = buildAttendanceDay({ childId, date: addDays(office.today, dayOffset) });
  await office.mergeDocument(`attendance/${day.id}`, day);
  return day;
}

test("moved children take today's attendance with them", async () => {
  await storeArrival("amara");
  await moveToWrens("amara", "ben");
  expect(await office.readDay("amara")).toMatchObject({
    classId: "wrens",
    arrivedAt: office.getInstant("08:00"),
  });
  expect(await office.readDay("ben")).toMatchObject({ classId: "wrens", status: "expected" });
});

test("a child and their day move in one commit", async () => {
  await moveToWrens("amara");
  const child = await office.reference.collection("children").doc("amara").get();
  const day = await office.reference.collection("attendance").doc(`amara_${office.today}`).get();
  expect([day.get("classId"), day.updateTime]).toEqual(["wrens", child.updateTime]);
});

test.each([
  ["dailyEntries", buildDailyEntry],
  ["parentEntries", buildParentEntry],
  ["lateAdditions", buildLateAddition],
])("a move rewrites the class of today's %s", async (collectionName, buildRecord) => {
  const path = `${collectionName}/amara_${office.today}`;
  await office.mergeDocument(path, buildRecord({ childId: "amara", classId: "robins", date: office.today }));
  await moveToWrens("amara");
  expect((await office.readDocument(path)).classId).toBe("wrens");
});

test("a move rewrites the class of a later day that already exists", async () => {
  const { date } = await storeDay("amara", 1);
  await moveToWrens("amara");
  expect((await office.readDay("amara", date)).classId).toBe("wrens");
});

test("a move updates the classes on the child's guardian", async () => {
  await moveToWrens("ben");
  expect(await office.readGuardian("bo")).toMatchObject({
    classIds: ["wrens"],
    childClassIds: { ben: "wrens" },
  });
});

test("a move that names an unknown child moves nobody", async () => {
  await expect(moveToWrens("amara", "nobody")).rejects.toMatchObject(buildRefusalMatcher("not registered"));
  expect((await office.readDocument("children/amara")).classId).toBe("robins");
});

test.each([
  ["a move", moveToWrens],
  ["a withdrawal", withdrawChild],
])("%s leaves yesterday's register as it was", async (_, changeChild) => {
  const day = await storeDay("amara", -1);
  await changeChild("amara");
  expect(await office.readDay("amara", day.date)).toEqual(day);
});

test("a withdrawn child is no longer expected today", async () => {
  await withdrawChild("ben");
  expect(await office.readDocument("children/ben")).toMatchObject({ active: false, leaveDate: office.today });
  expect(await office.readDay("ben")).toBeUndefined();
});

test("a withdrawn child's guardian leaves the notice audience and stays linked", async () => {
  await withdrawChild("ben");
  expect(await office.readGuardian("bo")).toMatchObject({ classIds: [], childIds: ["ben"] });
});

test("a child who is present cannot be withdrawn", async () => {
  await storeArrival("ben");
  await expect(withdrawChild("ben")).rejects.toMatchObject(buildRefusalMatcher("Ben Ito is here now"));
});

test("a last day in the past withdraws the child at once", async () => {
  await office.callAsAdmin(updateChildOperation, { childId: "ben", leaveDate: addDays(office.today, -1) });
  expect((await office.readDocument("children/ben")).active).toBe(false);
});

test("a child who is present cannot be given a last day in the past", async () => {
  await storeArrival("ben");
  const input = { childId: "ben", leaveDate: addDays(office.today, -1) };
  await expect(office.callAsAdmin(updateChildOperation, input)).rejects.toMatchObject(
    buildRefusalMatcher("Ben Ito is here now"),
  );
});

test("re-enrolling restores the child, their day and their guardian's links", async () => {
  const readRecords = () =>
    Promise.all([office.readDocument("children/ben"), office.readDay("ben"), office.readGuardian("bo")]);
  const expected = await readRecords();
  await withdrawChild("ben");
  await office.callAsAdmin(reenrolChildOperation, { childId: "ben" });
  expect(await readRecords()).toEqual(expected);
});

test("siblings saved in different transactions share one guardian", async () => {
  const siblingIds = ["child-0", "child-200"];
  const children = Array.from({ length: 201 }, (_, index) => `child-${index}`).map((id) => ({
    id,
    getFields: () => ({
      name: id,
      classId: "robins",
      guardianIds: siblingIds.includes(id) ? ["shared"] : [],
    }),
  }));
  const context = { facilityId: office.id, caller: { id: office.getUid("maria") }, now: new Date() };
  await saveRoster(context, { children, guardians: [{ id: "shared", name: "Priya Rao", phone: null }] });
  expect((await office.readDocument("guardians/shared")).childIds).toEqual(siblingIds);
});
