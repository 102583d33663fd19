import * as v from "valibot";
import { allowMissing, defineList, instantSchema, localDateSchema } from "../schemas";

export const listedChildSchema = v.object({
  childId: v.string(),
  /** Lets the drill log name a child who has since left. */
  name: v.string(),
  classId: v.string(),
  /** What attendance said: `away` is not arrived, absent or departed, and `unknown` has no recent data. */
  presence: v.picklist(["present", "unknown", "away"]),
});
export type ListedChild = v.InferOutput<typeof listedChildSchema>;
export type Presence = ListedChild["presence"];

/** Describes the list that a roll call was taken from. */
export const listCoverageEntries = {
  /** Null for the whole facility. */
  classId: allowMissing(v.string()),
  /** When the server last confirmed the attendance behind the list. Null if the device had none for the day. */
  listSyncedAt: allowMissing(instantSchema),
  /** Classes in scope whose roster the device did not hold, so that `children` leaves them out. */
  unlistedClassIds: defineList(v.string()),
};

export const rollCallSchema = v.object({
  id: v.string(),
  authorId: v.string(),
  date: localDateSchema,
  startedAt: instantSchema,
  /** Null while the roll call runs, and for good if it was abandoned. */
  finishedAt: allowMissing(instantSchema),
  ...listCoverageEntries,
  children: v.array(v.object({ ...listedChildSchema.entries, seenAt: allowMissing(instantSchema) })),
  note: v.string(),
  /** The number of changes applied. */
  revision: v.number(),
});
export type RollCall = v.InferOutput<typeof rollCallSchema>;

type Sighting = Pick<RollCall["children"][number], "presence" | "seenAt">;

export function isChildMissing({ presence, seenAt }: Sighting): boolean {
  return seenAt === null && presence !== "away";
}

export function countRollCall(children: readonly Sighting[]) {
  const seenCount = children.filter((child) => child.seenAt !== null).length;
  const missingCount = children.filter(isChildMissing).length;
  return { seenCount, missingCount, totalCount: seenCount + missingCount };
}
export type RollCallCounts = ReturnType<typeof countRollCall>;
