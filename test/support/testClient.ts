import { randomUUID } from "node:crypto";
import { deleteApp, getApps } from "firebase/app";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { createEmulatorClient } from "../../dev/emulatorClient";
import { getLoginEmail } from "../../domain/account/credentials";
import type { FacilityClient } from "../../lib/firebase/client";
import { createTestFacility, type TestFacility } from "./testFacility";

// The SDK logs every denied request, and tests provoke those on purpose.
setLogLevel("silent");

/** Each kind of person, by their key in the default test facility. "owner" teaches Robins; "guardian" is Amara's. */
export const PERSON_KEYS = {
  owner: "noor",
  "class colleague": "sam",
  "other class": "wanda",
  admin: "maria",
  disabled: "dora",
  guardian: "ada",
  "other guardian": "bo",
};
const PERSON_KINDS = [...Object.keys(PERSON_KEYS), "other facility", "signed out"];

/** Rows for `test.each`: every kind of person, with "allowed" for those named and "refused" for the rest. */
export function buildAccessTable(...allowedKinds: string[]) {
  return PERSON_KINDS.map((kind) => [kind, allowedKinds.includes(kind) ? "allowed" : "refused"]);
}

/** "refused" only for an access error. Any other error fails the test. */
export async function getAccess(request: Promise<unknown>) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (/permission-denied|unauthenticated/.test(error.code)) return "refused";
    throw error;
  }
}

export function createSignedOutClient() {
  return createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
}

/** The real client SDK, signed in as the staff member or guardian `key`. */
export async function createSignedInClient(facility: TestFacility, key: string): Promise<FacilityClient> {
  const { password } = await facility.getCredentials(key);
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, getLoginEmail(facility.id, key), password);
  return { ...client, facilityId: facility.id, uid: facility.getUid(key) };
}

/** A client that addresses `facility` as one kind of person from `buildAccessTable`. */
export async function createClientOfKind(facility: TestFacility, kind: string): Promise<FacilityClient> {
  if (kind === "signed out") return { ...createSignedOutClient(), facilityId: facility.id, uid: "nobody" };
  if (kind === "other facility")
    return {
      ...(await createSignedInClient(await createTestFacility({ children: [] }), "maria")),
      facilityId: facility.id,
    };
  return createSignedInClient(facility, PERSON_KEYS[kind]);
}

export async function closeClients() {
  await Promise.all(getApps().map(deleteApp));
}
