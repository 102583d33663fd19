import * as v from "valibot";
import { mediaFileSchema } from "../media/mediaFile";
import { actionBaseEntries } from "../queue/actionBase";
import { noticeContentSchema } from "./notice";

const draftChangesSchema = v.partial(v.omit(noticeContentSchema, ["attachments"]));
export type DraftChanges = v.InferOutput<typeof draftChangesSchema>;

const draftIntentSchema = v.variant("type", [
  v.object({ type: v.literal("edit"), changes: draftChangesSchema }),
  v.object({ type: v.literal("addAttachment"), attachment: mediaFileSchema }),
  v.object({ type: v.literal("removeAttachment"), path: v.string() }),
  v.object({ type: v.literal("delete") }),
]);
export type DraftIntent = v.InferOutput<typeof draftIntentSchema>;

export const noticeDraftActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("noticeDraft"),
  facilityId: v.string(),
  intent: draftIntentSchema,
});
export type NoticeDraftAction = v.InferOutput<typeof noticeDraftActionSchema>;
