import { createUserWithEmailAndPassword } from "firebase/auth";
import { getLoginEmail } from "../../domain/account/credentials";
import { replaceIssuedPasswordOperation } from "../../domain/account/password";
import { createMissingDaysOperation } from "../../domain/attendance/operations";
import {
  issueAccountOperation,
  resetPasswordOperation,
  setStaffActiveOperation,
  updateStaffOperation,
} from "../../domain/office/operations";
import { signInStaffUser } from "../../lib/account/auth";
import { changePassword, replaceIssuedPassword } from "../../lib/account/password";
import { callOperation } from "../../lib/firebase/callOperation";
import { fetchSource } from "../../lib/firebase/readSource";
import { getChildSource } from "../../lib/office/sources";
import { closeClients, createSignedInClient, createSignedOutClient, getAccess } from "../support/testClient";
import { createTestFacility, TEST_PASSWORD } from "../support/testFacility";
import { buildRefusalMatcher, createTestOffice } from "../support/testOffice";
import { waitUntil } from "../support/waitUntil";

const ISSUED_PASSWORD = "k7mq-x2ab-9tfe";
const OWN_PASSWORD = "plum tree shade";
const LAST_ADMIN_REFUSAL = buildRefusalMatcher("is the last admin", "role");
let office;

beforeEach(async () => {
  office = await createTestOffice();
});

afterEach(closeClients);

function issueAccount(overrides = {}) {
  const profile = { loginId: "lena", displayName: "Lena Berg", role: "staff", classIds: ["robins"] };
  return office.callAsAdmin(issueAccountOperation, {
    requestId: "first",
    password: ISSUED_PASSWORD,
    ...profile,
    ...overrides,
  });
}

async function signIn(loginId, password) {
  const firebase = createSignedOutClient();
  return {
    ...firebase,
    ...(await signInStaffUser(firebase, { facilityCode: office.id, loginId, password })),
  };
}

const getReadAccess = (client) => getAccess(fetchSource(client, getChildSource("amara")));
const setActive = (key, active) =>
  office.callAsAdmin(setStaffActiveOperation, { staffId: office.getUid(key), active });
const resetPassword = (staffId) =>
  office.callAsAdmin(resetPasswordOperation, { staffId, password: ISSUED_PASSWORD });
const buildRoleInput = (key, role) => ({ staffId: office.getUid(key), displayName: key, role, classIds: [] });

describe("an issued account", () => {
  beforeEach(() => issueAccount({ loginId: " LENA " }));

  test("has no access until its password is replaced", async () => {
    const client = await signIn("lena", ISSUED_PASSWORD);
    expect(await getReadAccess(client)).toBe("refused");
    expect(await getAccess(callOperation(client, createMissingDaysOperation, { classId: "robins" }))).toBe(
      "refused",
    );
  });

  test("gains access with a password of its own", async () => {
    await replaceIssuedPassword(await signIn("lena", ISSUED_PASSWORD), "lena", OWN_PASSWORD);
    expect(await getReadAccess(await signIn("lena", OWN_PASSWORD))).toBe("allowed");
  });

  test("cannot keep the issued password", async () => {
    const client = await signIn("lena", ISSUED_PASSWORD);
    await expect(replaceIssuedPassword(client, "lena", ISSUED_PASSWORD)).rejects.toMatchObject(
      buildRefusalMatcher("differs", "password"),
    );
  });

  test("is not duplicated by a retry", async () => {
    await issueAccount();
    expect(await office.findStaff("lena")).toHaveLength(1);
  });

  test("keeps its own password when a late retry arrives", async () => {
    await replaceIssuedPassword(await signIn("lena", ISSUED_PASSWORD), "lena", OWN_PASSWORD);
    await issueAccount();
    expect(await getReadAccess(await signIn("lena", OWN_PASSWORD))).toBe("allowed");
  });
});

test("a colleague's login ID cannot be issued again", async () => {
  await expect(issueAccount({ loginId: "dora" })).rejects.toMatchObject(
    buildRefusalMatcher("taken", "loginId"),
  );
});

test("a guardian's sign-in address cannot be issued", async () => {
  await office.getCredentials("ada");
  await expect(issueAccount({ loginId: "ada" })).rejects.toMatchObject(
    buildRefusalMatcher("taken", "loginId"),
  );
});

describe("a self-registered account that holds the address", () => {
  let strangerClient;

  beforeEach(async () => {
    const firebase = createSignedOutClient();
    const { user } = await createUserWithEmailAndPassword(
      firebase.auth,
      getLoginEmail(office.id, "lena"),
      OWN_PASSWORD,
    );
    strangerClient = { ...firebase, facilityId: office.id, uid: user.uid };
    await issueAccount();
  });

  test("does not block the login ID", async () => {
    const [lena] = await office.findStaff("lena");
    expect((await signIn("lena", ISSUED_PASSWORD)).uid).toBe(lena.id);
  });

  test("gains nothing", async () => {
    const request = callOperation(strangerClient, replaceIssuedPasswordOperation, { password: OWN_PASSWORD });
    expect(await getAccess(request)).toBe("refused");
    expect(await getReadAccess(strangerClient)).toBe("refused");
  });
});

describe("a device signed in before a password reset", () => {
  let oldClient;

  beforeEach(async () => {
    oldClient = await createSignedInClient(office, "noor");
    await resetPassword(oldClient.uid);
  });

  test("cannot set the new password", async () => {
    expect(await getAccess(replaceIssuedPassword(oldClient, "noor", OWN_PASSWORD))).toBe("refused");
  });

  test("stays locked out after the owner has set one", async () => {
    const newClient = await signIn("noor", ISSUED_PASSWORD);
    await replaceIssuedPassword(newClient, "noor", OWN_PASSWORD);
    expect([await getReadAccess(newClient), await getReadAccess(oldClient)]).toEqual(["allowed", "refused"]);
  });
});

test("changing one's own password ends the access of one's other devices", async () => {
  const client = await createSignedInClient(office, "noor");
  const otherClient = await createSignedInClient(office, "noor");
  // `auth_time` has a resolution of one second.
  const { claims } = await otherClient.auth.currentUser.getIdTokenResult();
  await waitUntil(() => Date.now() / 1000 >= Number(claims.auth_time) + 1);
  await changePassword(client, "noor", { currentPassword: TEST_PASSWORD, password: OWN_PASSWORD });
  expect([await getReadAccess(client), await getReadAccess(otherClient)]).toEqual(["allowed", "refused"]);
});

test("an admin cannot reset a password at another facility", async () => {
  const otherFacility = await createTestFacility();
  await expect(resetPassword(otherFacility.getUid("noor"))).rejects.toMatchObject(
    buildRefusalMatcher("not on this"),
  );
});

test("disabling ends the access of a token that is still valid", async () => {
  const client = await createSignedInClient(office, "noor");
  await setActive("noor", false);
  expect(await getReadAccess(client)).toBe("refused");
});

test("disabling removes the push token", async () => {
  await office.mergeDocument(`staff/${office.getUid("noor")}`, { pushToken: "token" });
  await setActive("noor", false);
  expect(await office.findStaff("noor")).toMatchObject([{ pushToken: null }]);
});

test("an account that is enabled again signs in with its old password", async () => {
  await office.getCredentials("noor");
  await setActive("noor", false);
  await setActive("noor", true);
  expect(await getReadAccess(await signIn("noor", TEST_PASSWORD))).toBe("allowed");
});

test("only classes that exist are assigned", async () => {
  await office.callAsAdmin(updateStaffOperation, {
    ...buildRoleInput("noor", "staff"),
    classIds: ["wrens", "larks"],
  });
  expect(await office.findStaff("noor")).toMatchObject([{ classIds: ["wrens"] }]);
});

test("the last admin cannot be disabled", async () => {
  await expect(setActive("maria", false)).rejects.toMatchObject(LAST_ADMIN_REFUSAL);
});

test("the last admin cannot be demoted", async () => {
  await expect(
    office.callAsAdmin(updateStaffOperation, buildRoleInput("maria", "staff")),
  ).rejects.toMatchObject(LAST_ADMIN_REFUSAL);
});

test("an admin who has never signed in does not replace the last one", async () => {
  await issueAccount({ role: "admin" });
  await expect(setActive("maria", false)).rejects.toMatchObject(LAST_ADMIN_REFUSAL);
});

test("two admins who remove each other at once leave one admin", async () => {
  await office.callAsAdmin(updateStaffOperation, buildRoleInput("noor", "admin"));
  const noorClient = await createSignedInClient(office, "noor");
  await Promise.allSettled([
    setActive("noor", false),
    callOperation(noorClient, updateStaffOperation, buildRoleInput("maria", "staff")),
  ]);
  expect(
    (await office.listDocuments("staff")).filter(({ role, active }) => active && role === "admin"),
  ).toHaveLength(1);
});
