import * as v from "valibot";
import { defineOperation } from "../operation";
import { answersSchema, importPreviewSchema } from "./importPreview";

/** The server keeps nothing between calls, so each one carries the file and every answer so far. */
const importRequestSchema = v.object({ fileBase64: v.string(), answers: answersSchema });
export type ImportRequest = v.InferOutput<typeof importRequestSchema>;

/** Writes nothing. */
export const previewImportOperation = defineOperation(
  "roster",
  "preview",
  importRequestSchema,
  importPreviewSchema,
);

/** Safe to repeat. If a question is open, it saves nothing and returns the preview that asks it. */
export const confirmImportOperation = defineOperation(
  "roster",
  "confirm",
  importRequestSchema,
  v.variant("isSaved", [
    v.object({ isSaved: v.literal(true) }),
    v.object({ isSaved: v.literal(false), preview: importPreviewSchema }),
  ]),
);
