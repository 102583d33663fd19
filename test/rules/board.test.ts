import { randomUUID } from "node:crypto";
import { deleteDoc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";
import { buildPostDocument } from "../builders/board";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const ACTIVE_STAFF = ["owner", "class colleague", "other class", "admin"];
let facility;

beforeAll(async () => {
  facility = await createTestFacility();
});

function buildPost(authorId) {
  return buildPostDocument({ id: randomUUID(), facilityId: facility.id, authorId, classIds: ["robins"] });
}

function createPost(kind, overrides = {}) {
  const { uid, getDocument } = openAs(facility, kind);
  const post = { ...buildPost(uid), postedAt: serverTimestamp(), ...overrides };
  return getAccess(setDoc(getDocument(`staffPosts/${post.id}`), post));
}

async function seedOwnerPost() {
  const post = buildPost(facility.getUid("noor"));
  await facility.mergeDocument(`staffPosts/${post.id}`, post);
  return `staffPosts/${post.id}`;
}

describe("staffPosts", () => {
  test.each(buildAccessTable(...ACTIVE_STAFF))("%s listing posts is %s", async (kind, expected) => {
    expect(await getAccess(getDocs(openAs(facility, kind).getCollection("staffPosts")))).toBe(expected);
  });

  test.each(buildAccessTable(...ACTIVE_STAFF))("%s posting to a class is %s", async (kind, expected) => {
    expect(await createPost(kind)).toBe(expected);
  });

  test.each(buildAccessTable("owner"))("%s deleting a post is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(openAs(facility, kind).getDocument(await seedOwnerPost())))).toBe(
      expected,
    );
  });

  test.each(buildAccessTable())("%s writing seenBy is %s", async (kind, expected) => {
    const { uid, getDocument } = openAs(facility, kind);
    const update = updateDoc(getDocument(await seedOwnerPost()), { seenBy: { [uid]: serverTimestamp() } });
    expect(await getAccess(update)).toBe(expected);
  });

  test.each([{ text: "Changed" }, { acknowledgedBy: { sam: new Date(0) } }, { awaitingIds: [] }])(
    "the author cannot update a post with %j",
    async (changes) => {
      expect(
        await getAccess(updateDoc(openAs(facility, "owner").getDocument(await seedOwnerPost()), changes)),
      ).toBe("refused");
    },
  );

  test.each([
    ["blank text", { text: " " }],
    ["text over the limit", { text: "a".repeat(2001) }],
    ["seenBy filled in", { seenBy: { sam: new Date(0) } }],
    ["acknowledgedBy filled in", { acknowledgedBy: { sam: new Date(0) } }],
    ["awaitingIds", { awaitingIds: ["sam"] }],
    ["audienceKeys that differ from classIds", { audienceKeys: ["*"] }],
    ["a createdAt in the future", { createdAt: new Date("2999-01-01") }],
    ["a postedAt of its own", { postedAt: new Date(0) }],
    ["another facilityId", { facilityId: "elsewhere" }],
    ["a handover flag that is not a boolean", { handover: "yes" }],
  ])("a new post with %s is refused", async (_, overrides) => {
    expect(await createPost("owner", overrides)).toBe("refused");
  });

  test("a post in a colleague's name is refused", async () => {
    const authorId = facility.getUid("sam");
    expect(await createPost("owner", { authorId, audienceKeys: ["robins", authorId] })).toBe("refused");
  });

  test.each([
    ["noor", "allowed"],
    ["sam", "refused"],
  ])("noor posting an image uploaded by %s is %s", async (key, expected) => {
    const imagePath = `facilities/${facility.id}/staffPosts/${facility.getUid(key)}/photo.jpg`;
    expect(await createPost("owner", { imagePath })).toBe(expected);
  });
});

describe("pushRegistrations", () => {
  const PATH = "pushRegistrations/secret";
  const buildOwnerRegistration = () => ({ uid: facility.getUid("noor"), token: "tablet" });

  beforeAll(() => facility.mergeDocument(PATH, buildOwnerRegistration()));

  test.each(buildAccessTable("owner"))(
    "%s registering a device for the owner is %s",
    async (kind, expected) => {
      const reference = openAs(facility, kind).getDocument(`pushRegistrations/${randomUUID()}`);
      expect(await getAccess(setDoc(reference, buildOwnerRegistration()))).toBe(expected);
    },
  );

  test.each(buildAccessTable("owner"))("%s overwriting a registration is %s", async (kind, expected) => {
    const { uid, getDocument } = openAs(facility, kind);
    expect(await getAccess(setDoc(getDocument(PATH), { uid, token: "phone" }))).toBe(expected);
  });

  test.each(buildAccessTable())("%s listing registrations is %s", async (kind, expected) => {
    expect(await getAccess(getDocs(openAs(facility, kind).getCollection("pushRegistrations")))).toBe(
      expected,
    );
  });

  test.each([
    ["read", getDoc],
    ["delete", deleteDoc],
  ])("the owner cannot %s a registration", async (_, sendRequest) => {
    expect(await getAccess(sendRequest(openAs(facility, "owner").getDocument(PATH)))).toBe("refused");
  });
});
