import { randomUUID } from "node:crypto";
import { deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from "firebase/firestore";
import { buildRollCall } from "../builders/safety";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const NEXT_CHANGE = { note: "Fire drill", revision: 2 };
let facility;

beforeAll(async () => {
  facility = await createTestFacility();
});

async function storeRollCall(overrides = {}) {
  const rollCall = buildRollCall({
    id: randomUUID(),
    authorId: facility.getUid("noor"),
    startedAt: new Date(),
    ...overrides,
  });
  const path = `rollCalls/${rollCall.id}`;
  await facility.mergeDocument(path, rollCall);
  return path;
}

function createRollCallAs(kind, overrides = {}) {
  const { uid, getDocument } = openAs(facility, kind);
  const id = randomUUID();
  return setDoc(
    getDocument(`rollCalls/${id}`),
    buildRollCall({ id, authorId: uid, startedAt: new Date(), ...overrides }),
  );
}

test.each(buildAccessTable("owner", "class colleague", "other class", "admin"))(
  "%s starting their own roll call is %s",
  async (kind, expected) => {
    expect(await getAccess(createRollCallAs(kind))).toBe(expected);
  },
);

test.each(buildAccessTable("owner", "admin"))("%s reading a roll call is %s", async (kind, expected) => {
  expect(await getAccess(getDoc(openAs(facility, kind).getDocument(await storeRollCall())))).toBe(expected);
});

test.each(buildAccessTable("admin"))("%s listing every roll call is %s", async (kind, expected) => {
  expect(await getAccess(getDocs(openAs(facility, kind).getCollection("rollCalls")))).toBe(expected);
});

test.each(buildAccessTable("owner"))("%s changing a roll call is %s", async (kind, expected) => {
  const reference = openAs(facility, kind).getDocument(await storeRollCall());
  expect(await getAccess(updateDoc(reference, NEXT_CHANGE))).toBe(expected);
});

test.each(buildAccessTable())("%s deleting a roll call is %s", async (kind, expected) => {
  expect(await getAccess(deleteDoc(openAs(facility, kind).getDocument(await storeRollCall())))).toBe(
    expected,
  );
});

test("a teacher can list their own roll calls", async () => {
  const { uid, getCollection } = openAs(facility, "owner");
  expect(await getAccess(getDocs(query(getCollection("rollCalls"), where("authorId", "==", uid))))).toBe(
    "allowed",
  );
});

test.each([
  ["names a colleague as its author", () => ({ authorId: facility.getUid("sam") })],
  ["has another id than its document", () => ({ id: "other" })],
  ["has an unknown field", () => ({ mood: "calm" })],
  ["has a malformed date", () => ({ date: "today" })],
  ["starts 10 minutes ahead", () => ({ startedAt: new Date(Date.now() + 600_000) })],
  ["has children that are not a list", () => ({ children: "all" })],
  ["has an oversized note", () => ({ note: "x".repeat(501) })],
])("a new roll call that %s is refused", async (_, getOverrides) => {
  expect(await getAccess(createRollCallAs("owner", getOverrides()))).toBe("refused");
});

test.each([
  ["changes the author", () => ({ authorId: facility.getUid("sam") })],
  ["changes the start", () => ({ startedAt: facility.getInstant("08:00") })],
  ["skips a revision", () => ({ revision: 3 })],
])("an update that %s is refused", async (_, getChanges) => {
  const reference = openAs(facility, "owner").getDocument(await storeRollCall());
  expect(await getAccess(updateDoc(reference, { ...NEXT_CHANGE, ...getChanges() }))).toBe("refused");
});

test("the owner cannot change a finished roll call", async () => {
  const reference = openAs(facility, "owner").getDocument(await storeRollCall({ finishedAt: new Date() }));
  expect(await getAccess(updateDoc(reference, NEXT_CHANGE))).toBe("refused");
});
