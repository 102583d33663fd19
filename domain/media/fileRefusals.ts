import * as v from "valibot";
import { formatFileSize, MAX_FILE_BYTES, mediaFileSchema } from "./mediaFile";

export function getTypeRefusal(name: string, mime: string | null): string | null {
  if (v.is(mediaFileSchema.entries.mime, mime)) return null;
  return `${name} was not added: only PDF, JPEG and PNG files can be attached.`;
}

export function getSizeRefusal(name: string, byteCount: number): string | null {
  if (byteCount === 0) return `${name} was not added: the file is empty.`;
  if (byteCount <= MAX_FILE_BYTES) return null;
  return `${name} was not added: it is ${formatFileSize(byteCount)}, and the limit is ${formatFileSize(MAX_FILE_BYTES)}.`;
}

export function getCountRefusal(name: string, maxCount: number): string {
  return `${name} was not added: there is room for only ${maxCount}.`;
}

export function getUnreadableRefusal(name: string): string {
  return `${name} was not added: it could not be read.`;
}
