import * as v from "valibot";
import { allowMissing } from "../schemas";

export const classRoomSchema = v.object({
  id: v.string(),
  facilityId: v.string(),
  name: v.string(),
  sortOrder: v.number(),
  /** Null when the class does no sleep checks. */
  sleepCheckMinutes: allowMissing(v.number()),
});
export type ClassRoom = v.InferOutput<typeof classRoomSchema>;
