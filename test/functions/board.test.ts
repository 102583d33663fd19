import { distributePost } from "../../backend/src/board/distributePost";
import { createLocalPushSender } from "../../dev/functions/localPushSender";
import { fetchPushes } from "../../dev/standIns/pushLog";
import { recordReceiptOperation } from "../../domain/board/postActions";
import { getAwaitingHandoversSource } from "../../lib/board/sources";
import { callOperation } from "../../lib/firebase/callOperation";
import { fetchSource } from "../../lib/firebase/readSource";
import { replayAction } from "../../lib/queue/replayAction";
import { buildDeleteAction, buildPublishAction, buildReceiptAction } from "../builders/board";
import {
  buildAccessTable,
  closeClients,
  createClientOfKind,
  createSignedInClient,
  getAccess,
} from "../support/testClient";
import { createTestFacility, DEFAULT_STAFF } from "../support/testFacility";
import { waitUntil } from "../support/waitUntil";

const STAFF_KEYS = DEFAULT_STAFF.map(({ loginId }) => loginId);
const EXPECTED_PUSH_COUNTS = { noor: 0, sam: 1, wanda: 0, maria: 1, dora: 0 };
let facility;

afterEach(closeClients);

const readPost = () => facility.readDocument("staffPosts/post");

function sendReceipt(client, overrides = {}) {
  return callOperation(
    client,
    recordReceiptOperation,
    buildReceiptAction({ authorId: client.uid, ...overrides }),
  );
}

describe("access to receipts", () => {
  beforeAll(async () => {
    facility = await createTestFacility();
  });

  test.each(buildAccessTable("owner", "class colleague", "other class", "admin"))(
    "%s sending a receipt is %s",
    async (kind, expected) => {
      expect(await getAccess(sendReceipt(await createClientOfKind(facility, kind)))).toBe(expected);
    },
  );

  test("a receipt in a colleague's name is refused", async () => {
    const admin = await createSignedInClient(facility, "maria");
    expect(await getAccess(sendReceipt(admin, { authorId: facility.getUid("sam") }))).toBe("refused");
  });
});

describe("noor's handover for Robins", () => {
  let noor;
  let sam;
  let publication;

  beforeEach(async () => {
    facility = await createTestFacility({ children: [], guardians: [] });
    for (const key of STAFF_KEYS)
      await facility.mergeDocument(`staff/${facility.getUid(key)}`, {
        pushToken: facility.getPushToken(key),
      });
    [noor, sam] = await Promise.all(["noor", "sam"].map((key) => createSignedInClient(facility, key)));
    publication = buildPublishAction(noor.uid, { classIds: ["robins"], handover: true });
    await replayAction(noor, publication);
    await waitUntil(async () => (await fetchPushes(facility.getPushToken("sam"))).length > 0);
  });

  async function countPushes() {
    const entries = STAFF_KEYS.map(async (key) => [
      key,
      (await fetchPushes(facility.getPushToken(key))).length,
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }

  const redeliverTrigger = () => distributePost(createLocalPushSender(), facility.id, "post");

  test("is pushed to the active class team, apart from its author", async () => {
    expect(await countPushes()).toEqual(EXPECTED_PUSH_COUNTS);
  });

  test("is pushed once when its trigger is delivered twice", async () => {
    await redeliverTrigger();
    expect(await countPushes()).toEqual(EXPECTED_PUSH_COUNTS);
  });

  test("is not pinned again, by a repeated trigger, for someone who acknowledged it", async () => {
    await sendReceipt(sam, { receipt: "acknowledged" });
    await redeliverTrigger();
    expect((await readPost()).awaitingIds).toEqual([facility.getUid("maria")]);
  });

  test("stays pinned for someone who has only seen it", async () => {
    await sendReceipt(sam);
    const { documents } = await fetchSource(sam, getAwaitingHandoversSource(sam.uid));
    expect(documents).toMatchObject([{ id: "post" }]);
  });

  test("keeps the first time that a person saw it", async () => {
    const firstSeenAt = new Date("2026-01-07T01:00:00Z");
    await sendReceipt(sam, { at: firstSeenAt });
    await sendReceipt(sam, { at: new Date() });
    expect((await readPost()).seenBy).toEqual({ [sam.uid]: firstSeenAt });
  });

  test("does not count a reader from another class", async () => {
    await sendReceipt(await createSignedInClient(facility, "wanda"));
    expect((await readPost()).seenBy).toEqual({});
  });

  test("keeps its receipts when the publication is replayed", async () => {
    await sendReceipt(sam);
    expect(await replayAction(noor, publication)).toMatchObject({ status: "committed" });
    expect(Object.keys((await readPost()).seenBy)).toEqual([sam.uid]);
  });

  test("is not restored by a receipt that arrives after its deletion", async () => {
    await replayAction(noor, buildDeleteAction(noor.uid));
    await sendReceipt(sam);
    expect(await readPost()).toBeUndefined();
  });
});
