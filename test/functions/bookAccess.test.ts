import { randomUUID } from "node:crypto";
import {
  applyEntryActionOperation,
  markDailyEntryReadOperation,
  markParentEntryReadOperation,
} from "../../domain/book/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { buildDailyEntry, buildEntryAction, buildParentEntry } from "../builders/book";
import { buildAccessTable, closeClients, createClientOfKind, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

let facility;
let entryId;
let sentAt;

beforeAll(async () => {
  facility = await createTestFacility();
  entryId = `amara_${facility.today}`;
  sentAt = facility.getInstant("07:20");
});

beforeEach(() =>
  Promise.all(["dailyEntries", "parentEntries"].map((name) => facility.deleteDocument(`${name}/${entryId}`))),
);

afterEach(closeClients);

async function changeEntryAs(kind, overrides = {}) {
  const client = await createClientOfKind(facility, kind);
  const action = buildEntryAction({
    authorId: client.uid,
    date: facility.today,
    at: new Date(),
    ...overrides,
  });
  return callOperation(client, applyEntryActionOperation, action);
}

async function readParentEntryAs(kind) {
  const client = await createClientOfKind(facility, kind);
  const stamp = { id: randomUUID(), authorId: client.uid, at: new Date(), timezone: facility.timezone };
  return callOperation(client, markParentEntryReadOperation, {
    ...stamp,
    kind: "parentEntryRead",
    documentId: entryId,
    sentAt,
  });
}

async function readDailyEntryAs(kind) {
  return callOperation(await createClientOfKind(facility, kind), markDailyEntryReadOperation, {
    childId: "amara",
    date: facility.today,
  });
}

describe("changing a daily entry", () => {
  test.each(buildAccessTable("owner", "class colleague", "admin"))("as %s is %s", async (kind, expected) => {
    expect(await getAccess(changeEntryAs(kind))).toBe(expected);
  });

  test.each([
    ["in another person's name", { authorId: "someone-else" }],
    ["with a time in the future", { at: new Date("2999-01-01") }],
    ["of another class's child, under one's own class", { childId: "zuri" }],
  ])("%s is refused", async (_description, overrides) => {
    expect(await getAccess(changeEntryAs("owner", overrides))).toBe("refused");
  });
});

describe("marking a parent entry as read", () => {
  const storeEntry = (fields) =>
    facility.mergeDocument(`parentEntries/${entryId}`, buildParentEntry({ date: facility.today, ...fields }));
  const readEntry = () => facility.readDocument(`parentEntries/${entryId}`);

  test.each(buildAccessTable("owner", "class colleague", "admin"))("as %s is %s", async (kind, expected) => {
    await storeEntry({ sentAt });
    expect(await getAccess(readParentEntryAs(kind))).toBe(expected);
  });

  test("records the first reader", async () => {
    await storeEntry({ sentAt });
    await readParentEntryAs("owner");
    await readParentEntryAs("admin");
    expect((await readEntry()).staffReadBy).toBe(facility.getUid("noor"));
  });

  test("leaves a version unread that the reader never saw", async () => {
    await storeEntry({ sentAt: facility.getInstant("09:00") });
    await readParentEntryAs("owner");
    expect((await readEntry()).staffReadAt).toBeNull();
  });
});

describe("marking a daily entry as read", () => {
  const storeEntry = (fields) =>
    facility.mergeDocument(`dailyEntries/${entryId}`, buildDailyEntry({ date: facility.today, ...fields }));
  const readTimeMs = async () =>
    (await facility.readDocument(`dailyEntries/${entryId}`)).parentReadAt.getTime();

  test.each(buildAccessTable("guardian"))("as %s is %s", async (kind, expected) => {
    await storeEntry({ status: "sent", sentAt });
    expect(await getAccess(readDailyEntryAs(kind))).toBe(expected);
  });

  test("is refused for a draft", async () => {
    await storeEntry({ status: "draft" });
    await expect(readDailyEntryAs("guardian")).rejects.toThrow("No entry has been sent for this day.");
  });

  test("keeps the time of the first reading", async () => {
    const parentReadAt = facility.getInstant("08:00");
    await storeEntry({ status: "sent", sentAt, parentReadAt });
    await readDailyEntryAs("guardian");
    expect(await readTimeMs()).toBe(parentReadAt.getTime());
  });

  test("records a new time after the edit", async () => {
    const editedAt = facility.getInstant("09:00");
    await storeEntry({ status: "edited", sentAt, parentReadAt: facility.getInstant("08:00"), editedAt });
    await readDailyEntryAs("guardian");
    expect(await readTimeMs()).toBeGreaterThan(editedAt.getTime());
  });
});
