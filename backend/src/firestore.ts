import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type QuerySnapshot,
} from "firebase-admin/firestore";
import * as v from "valibot";
import type { CollectionName } from "../../domain/collections";
import { facilitySchema, type Facility } from "../../domain/office/facility";
import type { Schema } from "../../domain/schemas";

export function getFacilityReference(facilityId: string): DocumentReference {
  return getFirestore().collection("facilities").doc(facilityId);
}

export function getCollection(facilityId: string, collectionName: CollectionName): CollectionReference {
  return getFacilityReference(facilityId).collection(collectionName);
}

/** Returns null when the document does not exist, and throws when it fails `schema`. */
export function parseDocument<TDocument>(
  schema: Schema<TDocument>,
  snapshot: DocumentSnapshot,
): TDocument | null {
  return snapshot.exists ? v.parse(schema, { ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<TDocument>(schema: Schema<TDocument>, snapshot: QuerySnapshot): TDocument[] {
  return snapshot.docs.map((document) => v.parse(schema, { ...document.data(), id: document.id }));
}

export async function readFacility(facilityId: string): Promise<Facility> {
  const facility = parseDocument(facilitySchema, await getFacilityReference(facilityId).get());
  if (!facility) throw new Error(`No facility document exists for facilityId=${facilityId}.`);
  return facility;
}

export function hasErrorCode(error: unknown, code: number | string): boolean {
  return v.is(v.object({ code: v.literal(code) }), error);
}
