import * as v from "valibot";
import { allowMissing } from "../schemas";
import type { Child } from "./child";

export const guardianSchema = v.object({
  id: v.string(),
  facilityId: v.string(),
  name: v.string(),
  phone: allowMissing(v.string()),
  childIds: v.array(v.string()),
  /** Child id to name. Guardians cannot read child documents, which hold staff-only notes. */
  childNames: v.record(v.string(), v.string()),
  /** Child id to class id, which a parent entry must carry. */
  childClassIds: v.optional(v.record(v.string(), v.string()), () => ({})),
  /** The classes of their active children. Rules match these against a notice's audience. */
  classIds: v.array(v.string()),
  pushToken: allowMissing(v.string()),
});
export type Guardian = v.InferOutput<typeof guardianSchema>;

/** The fields of a guardian that the server copies from `children`, which must include all of that guardian's. */
export function deriveGuardianLinks(
  guardianId: string,
  children: readonly Child[],
): Pick<Guardian, "childIds" | "childNames" | "childClassIds" | "classIds"> {
  const ownChildren = children.filter((child) => child.guardianIds.includes(guardianId));
  return {
    childIds: ownChildren.map((child) => child.id).sort(),
    childNames: Object.fromEntries(ownChildren.map((child) => [child.id, child.name])),
    childClassIds: Object.fromEntries(ownChildren.map((child) => [child.id, child.classId])),
    classIds: [...new Set(ownChildren.filter((child) => child.active).map((child) => child.classId))].sort(),
  };
}
