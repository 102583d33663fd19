import * as v from "valibot";
import { formatCount } from "../text";
import { EXTENSIONS_BY_MIME, mediaFileSchema, type MimeType } from "./mediaFile";

/** The document that a file is for. It is stored with the upload, which can outlive its screen and the process. */
export const uploadOwnerSchema = v.object({
  collection: v.picklist(["dailyEntries", "notices", "staffPosts", "children"]),
  id: v.string(),
  /** Names the document to the user, such as the child's name. */
  label: v.string(),
  classId: v.optional(v.string()),
});
export type UploadOwner = v.InferOutput<typeof uploadOwnerSchema>;

/** Without `id`, it matches every document of `collection`. */
export type OwnerFilter = Pick<UploadOwner, "collection"> & { id?: string };

export const storedUploadSchema = v.object({
  id: v.string(),
  sequence: v.number(),
  owner: uploadOwnerSchema,
  file: mediaFileSchema,
});

/** A file that has been picked and that its owner does not hold yet. */
export interface Upload extends v.InferOutput<typeof storedUploadSchema> {
  /** `uploaded` waits for a handler to record the file on its owner, which happens during `attaching`. */
  status: "preparing" | "uploading" | "failed" | "uploaded" | "attaching";
  fraction: number;
  /** Null while `preparing`. */
  localUri: string | null;
}

export function matchesOwner(owner: UploadOwner, { collection, id = owner.id }: OwnerFilter): boolean {
  return owner.collection === collection && owner.id === id;
}

export function getMediaPath(facilityId: string, owner: UploadOwner, fileId: string, mime: MimeType): string {
  return `facilities/${facilityId}/${owner.collection}/${owner.id}/${fileId}${EXTENSIONS_BY_MIME[mime]}`;
}

/** Why a document with these `uploads` cannot be sent yet. Null when it can. */
export function describeUploadBlocker(uploads: readonly Upload[]): string | null {
  const failedCount = uploads.filter(({ status }) => status === "failed").length;
  if (failedCount > 0) {
    return `${formatCount(failedCount, "upload")} failed. Retry or remove ${failedCount === 1 ? "it" : "them"} first.`;
  }
  return uploads.length > 0 ? `Waiting for ${formatCount(uploads.length, "upload")} to finish.` : null;
}
