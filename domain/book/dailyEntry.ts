import * as v from "valibot";
import { getChildDayId } from "../collections";
import { allowMissing, defineList, instantSchema, localDateSchema, type LocalDate } from "../schemas";
import { napCorrectionSchema } from "../sleep/napCorrection";
import { entryRecordSchema } from "./entryRecord";

export const dailyEntrySchema = v.object({
  id: v.string(),
  childId: v.string(),
  classId: v.string(),
  date: localDateSchema,
  status: v.picklist(["draft", "sent", "edited"]),
  ...entryRecordSchema.entries,
  /** Append-only. */
  napCorrections: defineList(napCorrectionSchema),
  /** Whoever wrote first. Anyone else changes the entry through Functions. */
  authorId: v.string(),
  updatedAt: allowMissing(instantSchema),
  sentAt: allowMissing(instantSchema),
  editedAt: allowMissing(instantSchema),
  parentReadAt: allowMissing(instantSchema),
  /** Makes a replay harmless. Row ids are not enough, because a retried add would revive a deleted row. */
  appliedActionIds: defineList(v.string()),
});
export type DailyEntry = v.InferOutput<typeof dailyEntrySchema>;

export interface ChildDay {
  childId: string;
  classId: string;
  date: LocalDate;
}

export function createDailyEntry({ childId, classId, date }: ChildDay, authorId: string): DailyEntry {
  return {
    id: getChildDayId(childId, date),
    childId,
    classId,
    date,
    status: "draft",
    meals: [],
    naps: [],
    toilets: [],
    temperature: null,
    note: "",
    photoPaths: [],
    napCorrections: [],
    authorId,
    updatedAt: null,
    sentAt: null,
    editedAt: null,
    parentReadAt: null,
    appliedActionIds: [],
  };
}

/** False again after the edit, until a guardian opens the edited entry. */
export function isReadByParent({ parentReadAt, editedAt }: DailyEntry): boolean {
  return parentReadAt !== null && (editedAt === null || parentReadAt >= editedAt);
}
