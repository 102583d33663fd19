import type { CollectionName } from "../../../domain/collections";
import type { Child } from "../../../domain/office/child";
import type { Guardian } from "../../../domain/office/guardian";
import { createRefusal } from "../refusals";

export type ChildFields = Partial<Omit<Child, "id" | "facilityId">>;

export interface ChildChange {
  id: string;
  /**
   * Runs inside the transaction, possibly more than once. Omitted fields keep their stored value. For a new child,
   * `storedChild` is null and the result must hold `name` and `classId`.
   */
  getFields(storedChild: Child | null): ChildFields;
}

export type GuardianChange = Pick<Guardian, "id" | "name" | "phone">;

export interface RosterChanges {
  /** At most one change per child id. */
  children: readonly ChildChange[];
  /** New or edited guardians. Each is saved with a child in `children` whose `guardianIds` name it. */
  guardians?: readonly GuardianChange[];
}

export interface ChildRevision {
  before: Child | null;
  after: Child;
}

/** A transaction must finish reading before it writes, so each step returns its writes as data. */
export type PlannedWrite = { collectionName: CollectionName; id: string } & (
  { type: "create" | "update"; fields: object } | { type: "delete" }
);

export function requireChild(storedChild: Child | null): Child {
  if (!storedChild) throw createRefusal("That child is not registered at this facility.");
  return storedChild;
}
