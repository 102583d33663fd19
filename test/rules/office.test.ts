import { deleteDoc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { buildStaffUser } from "../builders/office";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const ACTIVE_STAFF = ["owner", "class colleague", "other class", "admin"];
const COLLECTION_NAMES = ["classes", "children", "staff", "guardians"];
let facility;

beforeAll(async () => {
  facility = await createTestFacility();
});

const getStaffPath = (key = "noor") => `staff/${facility.getUid(key)}`;
const getGuardianPath = () => `guardians/${facility.getUid("ada")}`;

describe.each([
  ["the facility", () => "", [...ACTIVE_STAFF, "guardian", "other guardian"]],
  ["a class", () => "classes/robins", ACTIVE_STAFF],
  ["a child", () => "children/amara", ACTIVE_STAFF],
  ["a staff member", () => getStaffPath(), ACTIVE_STAFF],
  ["a guardian", getGuardianPath, [...ACTIVE_STAFF, "guardian"]],
])("%s", (_, getPath, readers) => {
  const getDocumentAs = (kind) => openAs(facility, kind).getDocument(getPath());

  test.each(buildAccessTable(...readers))("%s reading is %s", async (kind, expected) => {
    expect(await getAccess(getDoc(getDocumentAs(kind)))).toBe(expected);
  });

  test.each(buildAccessTable())("%s renaming is %s", async (kind, expected) => {
    expect(await getAccess(updateDoc(getDocumentAs(kind), { name: "Renamed" }))).toBe(expected);
  });

  test.each(buildAccessTable())("%s deleting is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(getDocumentAs(kind)))).toBe(expected);
  });
});

describe.each(COLLECTION_NAMES)("the %s collection", (collectionName) => {
  test.each(buildAccessTable(...ACTIVE_STAFF))("%s listing is %s", async (kind, expected) => {
    expect(await getAccess(getDocs(openAs(facility, kind).getCollection(collectionName)))).toBe(expected);
  });

  test.each(buildAccessTable())("%s creating a document is %s", async (kind, expected) => {
    const reference = openAs(facility, kind).getDocument(`${collectionName}/new`);
    expect(await getAccess(setDoc(reference, { id: "new", facilityId: facility.id, name: "New" }))).toBe(
      expected,
    );
  });
});

test.each(buildAccessTable("owner"))("%s setting a teacher's push token is %s", async (kind, expected) => {
  const reference = openAs(facility, kind).getDocument(getStaffPath());
  expect(await getAccess(updateDoc(reference, { pushToken: kind }))).toBe(expected);
});

test.each(buildAccessTable("guardian"))(
  "%s setting a guardian's push token is %s",
  async (kind, expected) => {
    const reference = openAs(facility, kind).getDocument(getGuardianPath());
    expect(await getAccess(updateDoc(reference, { pushToken: kind }))).toBe(expected);
  },
);

test.each([
  ["role", "admin"],
  ["classIds", ["robins", "wrens"]],
  ["displayName", "Maria Santos"],
  ["minAuthTime", 0],
  ["pushToken", 42],
  ["pushToken", "x".repeat(4097)],
])("a teacher's invalid write to their own %s is refused", async (field, value) => {
  const reference = openAs(facility, "owner").getDocument(getStaffPath());
  expect(await getAccess(updateDoc(reference, { [field]: value }))).toBe("refused");
});

test("a guardian cannot link themselves to another child", async () => {
  const reference = openAs(facility, "guardian").getDocument(getGuardianPath());
  expect(await getAccess(updateDoc(reference, { childIds: ["amara", "ben"] }))).toBe("refused");
});

test("a disabled user can read their own document", async () => {
  expect(await getAccess(getDoc(openAs(facility, "disabled").getDocument(getStaffPath("dora"))))).toBe(
    "allowed",
  );
});

test("a disabled user cannot enable themselves", async () => {
  const reference = openAs(facility, "disabled").getDocument(getStaffPath("dora"));
  expect(await getAccess(updateDoc(reference, { active: true }))).toBe("refused");
});

test("a self-registered account cannot create its own staff document", async () => {
  const { uid, getDocument } = openAs(facility, "stranger");
  const staffUser = buildStaffUser({ id: uid, facilityId: facility.id });
  expect(await getAccess(setDoc(getDocument(`staff/${uid}`), staffUser))).toBe("refused");
});

test.each(["owner", "admin"])("%s cannot read the digest of an issued password", async (kind) => {
  const reference = openAs(facility, kind).getDocument(`${getStaffPath()}/private/issuedPassword`);
  expect(await getAccess(getDoc(reference))).toBe("refused");
});

test.each(["formerClasses/larks", "markers/officeLock"])("an admin cannot write %s", async (path) => {
  const reference = openAs(facility, "admin").getDocument(path);
  expect(await getAccess(setDoc(reference, { name: "Larks" }))).toBe("refused");
});

describe("a user with an issued password", () => {
  beforeAll(() => facility.mergeDocument(getStaffPath("lena"), buildStaffUser({ mustChangePassword: true })));

  test("cannot read children", async () => {
    expect(await getAccess(getDoc(openAs(facility, "lena").getDocument("children/amara")))).toBe("refused");
  });

  test("cannot clear mustChangePassword", async () => {
    const reference = openAs(facility, "lena").getDocument(getStaffPath("lena"));
    expect(await getAccess(updateDoc(reference, { mustChangePassword: false }))).toBe("refused");
  });
});
