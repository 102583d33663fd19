import { fetchPushes } from "../../dev/standIns/pushLog";
import { addDays } from "../../domain/time/zonedTime";
import { buildChangeIntent, buildDailyEntry, buildEntryAction, buildMeal } from "../builders/book";
import { replayUntilSettled } from "../support/replayUntilSettled";
import { closeClients, createSignedInClient } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { waitUntil } from "../support/waitUntil";

const SEND = { type: "send" };
let facility;
let author;
let colleague;

beforeEach(async () => {
  facility = await createTestFacility();
  [author, colleague] = await Promise.all(["noor", "sam"].map((key) => createSignedInClient(facility, key)));
});

afterEach(closeClients);

const buildMealIntent = (item) => buildChangeIntent("meals", null, buildMeal({ item }));
const buildAction = (client, intent, date = facility.today) =>
  buildEntryAction({ authorId: client.uid, at: new Date(), date, intent });
const replayIntent = (client, intent, date?) => replayUntilSettled(client, buildAction(client, intent, date));
const readEntry = (date = facility.today) => facility.readDocument(`dailyEntries/amara_${date}`);

function waitForPushes(pushCount) {
  return waitUntil(async () => {
    const pushes = await fetchPushes(facility.getPushToken("ada"));
    return pushes.length >= pushCount && pushes;
  });
}

test("two teachers who start one entry at the same moment lose no row", async () => {
  const clients = [author, colleague, author, colleague];
  await Promise.all(clients.map((client, index) => replayIntent(client, buildMealIntent(`Meal ${index}`))));
  expect((await readEntry()).meals.map(({ item }) => item).sort()).toEqual([
    "Meal 0",
    "Meal 1",
    "Meal 2",
    "Meal 3",
  ]);
});

test("a colleague's note joins the author's, and the entry keeps its owner", async () => {
  await replayIntent(author, buildChangeIntent("note", "", "Ate well."));
  await replayIntent(colleague, buildChangeIntent("note", "", "Slept well."));
  expect(await readEntry()).toMatchObject({ authorId: author.uid, note: "Ate well.\nSlept well." });
});

test("a change whose reply was lost is not stored again as a late addition after Send", async () => {
  const action = buildAction(author, buildMealIntent("Soup"));
  await replayUntilSettled(author, action);
  await replayIntent(colleague, SEND);
  await replayUntilSettled(author, action);
  expect(await facility.listDocuments("lateAdditions")).toEqual([]);
});

test("three sends and the one edit push to the child's guardian exactly twice", async () => {
  await replayIntent(author, buildMealIntent("Soup"));
  await Promise.all([author, author, colleague].map((client) => replayIntent(client, SEND)));
  await waitForPushes(1);

  await replayIntent(colleague, {
    type: "sendEdit",
    record: buildDailyEntry({ note: "Edited" }),
    lateAdditionIds: ["late"],
  });

  const payload = {
    title: "Amara Okoye's day",
    subject: { type: "dailyEntry", id: `amara_${facility.today}` },
  };
  expect(await waitForPushes(2)).toMatchObject([
    { priority: "normal", payload: { ...payload, body: "Today's entry is ready to read." } },
    { priority: "normal", payload: { ...payload, body: "Today's entry has been edited." } },
  ]);
  expect(await fetchPushes(facility.getPushToken("bo"))).toEqual([]);
});

test("a change that replays twice after Send leaves the entry alone and becomes one late addition", async () => {
  await replayIntent(author, buildMealIntent("Soup"));
  await replayIntent(author, SEND);
  const sentEntry = await readEntry();
  const action = buildAction(colleague, buildMealIntent("Apple"));

  await replayUntilSettled(colleague, action);
  expect((await replayUntilSettled(colleague, action)).status).toBe("committed");

  expect(await readEntry()).toEqual(sentEntry);
  expect(await facility.listDocuments("lateAdditions")).toMatchObject([
    { authorId: colleague.uid, change: action.intent.change },
  ]);
});

describe.each(["author", "colleague"])("after the lock, the %s's", (role) => {
  let client;
  let draft;

  beforeEach(async () => {
    client = role === "author" ? author : colleague;
    draft = buildDailyEntry({ date: addDays(facility.today, -1), authorId: author.uid, note: "Yesterday" });
    await facility.mergeDocument(`dailyEntries/${draft.id}`, draft);
  });

  test("change becomes a late addition on its own date", async () => {
    await replayIntent(client, buildMealIntent("Apple"), draft.date);
    expect(await readEntry(draft.date)).toEqual(draft);
    expect(await facility.listDocuments("lateAdditions")).toMatchObject([
      { date: draft.date, authorId: client.uid },
    ]);
  });

  test("send is refused", async () => {
    expect((await replayIntent(client, SEND, draft.date)).refusal.message).toBe(
      "This entry was locked at the end of its day.",
    );
  });
});

test("a teacher who was taken off the class has their queued change parked as denied", async () => {
  await facility.mergeDocument(`staff/${author.uid}`, { classIds: [] });
  expect((await replayIntent(author, buildMealIntent("Soup"))).refusal.type).toBe("denied");
});
