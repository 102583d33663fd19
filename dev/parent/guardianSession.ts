import { getAuth } from "firebase-admin/auth";
import { inMemoryPersistence, signInWithCustomToken } from "firebase/auth";
import { updateDoc } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { getCollection, parseDocuments, readFacility } from "../../backend/src/firestore";
import type { Facility } from "../../domain/office/facility";
import { guardianSchema, type Guardian } from "../../domain/office/guardian";
import { getSearchKey } from "../../domain/office/inputs";
import { filterBySearch } from "../../domain/office/search";
import { sortByName } from "../../domain/text";
import { getDocumentReference, type FacilityClient } from "../../lib/firebase/client";
import { createEmulatorClient } from "../emulatorClient";

export interface GuardianSession {
  /** The client SDK, so the security rules judge every request. */
  client: FacilityClient;
  facility: Facility;
  guardian: Guardian;
  pushToken: string;
}

export async function listGuardians(facilityId: string): Promise<Guardian[]> {
  return sortByName(parseDocuments(guardianSchema, await getCollection(facilityId, "guardians").get()));
}

/** The one person whom `query` names, by id, full name or part of the name. Throws otherwise. */
export function findPerson<TPerson extends { id: string; name: string }>(
  people: TPerson[],
  query: string,
): TPerson {
  const exactMatches = people.filter(
    ({ id, name }) => id === query || getSearchKey(name) === getSearchKey(query),
  );
  const matches = exactMatches.length > 0 ? exactMatches : filterBySearch(people, query, ({ name }) => name);
  const [person] = matches;
  if (!person) throw new Error(`Nobody matches "${query}". See \`npm run parent -- list\`.`);
  if (matches.length > 1)
    throw new Error(`Name one of: ${matches.map(({ id, name }) => `${name} (${id})`).join(", ")}.`);
  return person;
}

/** Issues the sign-in, as the parent app's own backend would, and registers a push token on first use. */
export async function signInGuardian(facilityId: string, query: string): Promise<GuardianSession> {
  const facility = await readFacility(facilityId);
  const guardian = findPerson(await listGuardians(facilityId), query);
  const firebase = createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
  await signInWithCustomToken(firebase.auth, await getAuth().createCustomToken(guardian.id));

  const client = { ...firebase, facilityId, uid: guardian.id };
  const pushToken = guardian.pushToken ?? `local-${guardian.id}`;
  if (!guardian.pushToken)
    await updateDoc(getDocumentReference(client, "guardians", guardian.id), { pushToken });
  return { client, facility, guardian, pushToken };
}
