import type { OrderByDirection, WhereFilterOp } from "firebase/firestore";
import type { CollectionName } from "../../domain/collections";
import type { LocalDate, Schema } from "../../domain/schemas";

export interface StoredDocument {
  id: string;
}

export type QueryFilter = [field: string, operator: WhereFilterOp, value: unknown];

/** Plain data, so that it serves as a cache key and can be checked against `firestore.indexes.json`. */
export interface QueryTarget {
  collection: CollectionName;
  filters?: QueryFilter[];
  orderBy?: [field: string, direction: OrderByDirection];
  limit?: number;
}

/** Path segments below the facility. Empty for the facility document itself. */
export interface DocumentTarget {
  path: [] | [CollectionName, string];
}

interface CacheOptions<TDocument extends StoredDocument> {
  /**
   * How long the result stays in device storage. The default is until sign-out. With `date`, it is evicted once
   * that date is before yesterday. With "memory", it is never stored.
   */
  retention?: { date: LocalDate } | "memory";
  /** A wider source whose stored result stands in, filtered by `includes`, when it is newer than this one's. */
  superset?: { key: string; includes(document: TDocument): boolean };
}

/** Describes documents to read under the signed-in facility. A single document reads as a list of 0 or 1. */
export interface DataSource<
  TDocument extends StoredDocument = StoredDocument,
> extends CacheOptions<TDocument> {
  key: string;
  schema: Schema<TDocument>;
  target: QueryTarget | DocumentTarget;
}

export function defineSource<TDocument extends StoredDocument>(
  schema: Schema<TDocument>,
  target: QueryTarget | DocumentTarget,
  cacheOptions: CacheOptions<TDocument> = {},
): DataSource<TDocument> {
  return { key: JSON.stringify(target), schema, target, ...cacheOptions };
}
