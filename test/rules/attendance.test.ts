import { arrayUnion, deleteDoc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { addDays } from "../../domain/time/zonedTime";
import { buildAttendanceDay } from "../builders/attendance";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const CLASS_TEAM = ["owner", "class colleague", "admin"];
let facility;
let dayPath;

beforeAll(async () => {
  facility = await createTestFacility();
  dayPath = `attendance/amara_${facility.today}`;
});

beforeEach(() => facility.mergeDocument(dayPath, buildAttendanceDay({ date: facility.today })));

function buildLine(uid, overrides = {}) {
  return { id: "line", at: new Date(), by: uid, change: "Arrived", intent: "arrive", ...overrides };
}

function buildArrival(uid) {
  return { status: "present", arrivedAt: new Date(), history: arrayUnion(buildLine(uid)) };
}

test.each(buildAccessTable(...CLASS_TEAM, "other class"))(
  "%s reading a day is %s",
  async (kind, expected) => {
    expect(await getAccess(getDoc(openAs(facility, kind).getDocument(dayPath)))).toBe(expected);
  },
);

test.each(buildAccessTable(...CLASS_TEAM))("%s stamping an arrival is %s", async (kind, expected) => {
  const { uid, getDocument } = openAs(facility, kind);
  expect(await getAccess(updateDoc(getDocument(dayPath), buildArrival(uid)))).toBe(expected);
});

async function createMissingDay(kind, overrides) {
  const { uid, getDocument } = openAs(facility, kind);
  const day = buildAttendanceDay({ date: facility.today, ...overrides });
  await facility.deleteDocument(`attendance/${day.id}`);
  return setDoc(getDocument(`attendance/${day.id}`), { ...day, ...buildArrival(uid) });
}

test.each(buildAccessTable(...CLASS_TEAM))("%s creating a missing day is %s", async (kind, expected) => {
  expect(await getAccess(createMissingDay(kind, {}))).toBe(expected);
});

test.each([
  [-400, "allowed"],
  [-1, "allowed"],
  [1, "refused"],
  [400, "refused"],
])("creating the day %i days from today is %s", async (dayCount, expected) => {
  const date = addDays(facility.today, dayCount);
  expect(await getAccess(createMissingDay("owner", { date }))).toBe(expected);
});

test("a teacher cannot create a day that files another class's child under their own", async () => {
  expect(await getAccess(createMissingDay("other class", { classId: "wrens" }))).toBe("refused");
});

test("an admin cannot delete a day", async () => {
  expect(await getAccess(deleteDoc(openAs(facility, "admin").getDocument(dayPath)))).toBe("refused");
});

test.each([
  ["changes the class", () => ({ classId: "wrens" })],
  ["changes the date", () => ({ date: "2026-01-05" })],
  ["adds an unknown field", () => ({ mood: "happy" })],
  ["has an unknown status", () => ({ status: "asleep" })],
  ["adds no history line", () => ({ history: [] })],
  ["signs the line as a colleague", () => ({ history: [buildLine(facility.getUid("sam"))] })],
  ["is stamped 10 minutes ahead", () => ({ arrivedAt: new Date(Date.now() + 600_000) })],
  ["departs before it arrives", () => ({ status: "departed", departedAt: facility.getInstant("08:00") })],
  ["has an oversized note", () => ({ pickupNote: "x".repeat(501) })],
])("an update that %s is refused", async (_, getChanges) => {
  const { uid, getDocument } = openAs(facility, "owner");
  expect(await getAccess(updateDoc(getDocument(dayPath), { ...buildArrival(uid), ...getChanges() }))).toBe(
    "refused",
  );
});

test("an earlier history line cannot be rewritten", async () => {
  const { uid, getDocument } = openAs(facility, "owner");
  const earlierLine = buildLine(uid, { id: "earlier" });
  await facility.mergeDocument(dayPath, { history: [earlierLine] });
  const history = [{ ...earlierLine, change: "Rewritten" }, buildLine(uid)];
  expect(await getAccess(updateDoc(getDocument(dayPath), { history }))).toBe("refused");
});
