import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
  type SnapshotMetadata,
} from "firebase/firestore";
import * as v from "valibot";
import type { Schema } from "../../domain/schemas";
import type { FacilityClient } from "./client";
import type { DataSource, DocumentTarget, QueryTarget, StoredDocument } from "./dataSource";
import { applyTimeout } from "./timeout";

const FETCH_TIMEOUT_MS = 60_000;

export interface SourceResult<TDocument> {
  documents: TDocument[];
  /** Ids of documents that failed the schema. They are left out so that the rest stays usable. */
  malformedIds: string[];
}

export interface SourceObserver<TDocument> {
  onResult(result: SourceResult<TDocument>): void;
  /** The listener has no connection. It calls `onResult` again once it has one. */
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

function getSnapshotFields(snapshot: DocumentSnapshot): unknown {
  return { ...snapshot.data({ serverTimestamps: "estimate" }), id: snapshot.id };
}

export function parseSnapshot<TDocument>(schema: Schema<TDocument>, snapshot: DocumentSnapshot): TDocument {
  return v.parse(schema, getSnapshotFields(snapshot));
}

function buildQuery(client: FacilityClient, target: QueryTarget): Query {
  const constraints: QueryConstraint[] = (target.filters ?? []).map((filter) => where(...filter));
  if (target.orderBy) constraints.push(orderBy(...target.orderBy));
  if (target.limit) constraints.push(limit(target.limit));
  return query(
    collection(client.firestore, "facilities", client.facilityId, target.collection),
    ...constraints,
  );
}

function buildReference(client: FacilityClient, target: DocumentTarget): DocumentReference {
  return doc(client.firestore, "facilities", client.facilityId, ...target.path);
}

/** Reuses the documents in `parsedById`, so that an unchanged document keeps its object identity. */
function parseSnapshots<TDocument>(
  schema: Schema<TDocument>,
  snapshots: DocumentSnapshot[],
  parsedById = new Map<string, TDocument>(),
): SourceResult<TDocument> {
  const result: SourceResult<TDocument> = { documents: [], malformedIds: [] };
  for (const snapshot of snapshots.filter((candidate) => candidate.exists())) {
    if (!parsedById.has(snapshot.id)) {
      const parsed = v.safeParse(schema, getSnapshotFields(snapshot));
      if (parsed.success) parsedById.set(snapshot.id, parsed.output);
    }
    const document = parsedById.get(snapshot.id);
    if (document) result.documents.push(document);
    else result.malformedIds.push(snapshot.id);
  }
  return result;
}

/** Reads `source` once from the server. Rejects without a connection. */
export async function fetchSource<TDocument extends StoredDocument>(
  client: FacilityClient,
  { schema, target }: DataSource<TDocument>,
): Promise<SourceResult<TDocument>> {
  if ("path" in target)
    return parseSnapshots(schema, [await applyTimeout(getDocFromServer(buildReference(client, target)))]);
  const snapshot = await applyTimeout(getDocsFromServer(buildQuery(client, target)), FETCH_TIMEOUT_MS);
  return parseSnapshots(schema, snapshot.docs);
}

/** Listens to `source` and returns a function that stops the listener. */
export function watchSource<TDocument extends StoredDocument>(
  client: FacilityClient,
  { schema, target }: DataSource<TDocument>,
  observer: SourceObserver<TDocument>,
): () => void {
  const options = { includeMetadataChanges: true };

  // A listener started offline yields an empty `fromCache` snapshot, which must not replace the app's own cache.
  function publishSnapshots(
    metadata: SnapshotMetadata,
    snapshots: DocumentSnapshot[],
    parsedById?: Map<string, TDocument>,
  ) {
    if (metadata.fromCache) observer.onDisconnect();
    else observer.onResult(parseSnapshots(schema, snapshots, parsedById));
  }

  if ("path" in target) {
    return onSnapshot(
      buildReference(client, target),
      options,
      (snapshot) => publishSnapshots(snapshot.metadata, [snapshot]),
      observer.onError,
    );
  }

  const parsedById = new Map<string, TDocument>();
  return onSnapshot(
    buildQuery(client, target),
    options,
    (snapshot) => {
      for (const change of snapshot.docChanges()) parsedById.delete(change.doc.id);
      publishSnapshots(snapshot.metadata, snapshot.docs, parsedById);
    },
    observer.onError,
  );
}
