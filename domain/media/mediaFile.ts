import * as v from "valibot";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_FILE_BYTES = 10 * MEGABYTE;
const MAX_IMAGE_EDGE_PIXELS = 2000;

export const MIME_TYPES = ["application/pdf", "image/jpeg", "image/png"] as const;
export type MimeType = (typeof MIME_TYPES)[number];

export const EXTENSIONS_BY_MIME: Record<MimeType, string> = {
  "application/pdf": ".pdf",
  "image/jpeg": ".jpg",
  "image/png": ".png",
};

/** A file in the MediaStore. It is also the shape of a notice's attachment. */
export const mediaFileSchema = v.object({
  path: v.string(),
  name: v.string(),
  mime: v.picklist(MIME_TYPES),
  size: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_FILE_BYTES)),
});
export type MediaFile = v.InferOutput<typeof mediaFileSchema>;

/** A stored file as a document refers to it. Entries and posts keep only the path. */
export type FileReference = Pick<MediaFile, "path"> & Partial<MediaFile>;

interface Dimensions {
  width: number;
  height: number;
}

export function isPdfFile(file: FileReference): boolean {
  return file.mime === "application/pdf";
}

/** A PNG keeps its transparency. Any other image, such as an iPhone's HEIC, is uploaded as a JPEG. */
export function getUploadFormat(picked: { name: string; mime: string | null }): {
  name: string;
  mime: MimeType;
} {
  if (v.is(mediaFileSchema.entries.mime, picked.mime)) return { name: picked.name, mime: picked.mime };
  return { name: `${picked.name.replace(/\.\w+$/, "")}.jpg`, mime: "image/jpeg" };
}

/** Rounds up, so that a file just over the limit never reads as equal to it. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${Math.ceil((byteCount / MEGABYTE) * 10) / 10} MB`;
}

/** The dimensions that bring the long edge down to the limit. Null when the image is already within it. */
export function getReducedDimensions({ width, height }: Dimensions): Dimensions | null {
  const scale = MAX_IMAGE_EDGE_PIXELS / Math.max(width, height);
  if (scale >= 1) return null;
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
