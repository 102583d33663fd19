import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { doc, getFirestore, type DocumentReference, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";
import type { Identity } from "../../domain/account/credentials";
import type { CollectionName } from "../../domain/collections";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** A client acting as one person at one facility. */
export type FacilityClient = FirebaseClient & Identity;

/** Each `appName` has its own sign-in and connections. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function getDocumentReference(
  client: FacilityClient,
  collectionName: CollectionName,
  documentId: string,
): DocumentReference {
  return doc(client.firestore, "facilities", client.facilityId, collectionName, documentId);
}
