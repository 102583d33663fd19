import { randomUUID } from "node:crypto";
import type { MimeType } from "../../../domain/media/mediaFile";
import { getMediaPath, type UploadOwner } from "../../../domain/media/upload";
import { createHttpMediaStore } from "../../standIns/httpMediaStore";
import { renderPng } from "./renderFiles";

type FileOwner = Pick<UploadOwner, "collection" | "id">;

/** Uploads `bytes` to the local MediaStore and returns the path. Concurrent calls each start an emulator process. */
export async function storeFile(
  facilityId: string,
  owner: FileOwner,
  mime: MimeType,
  bytes: Uint8Array,
): Promise<string> {
  const path = getMediaPath(facilityId, { ...owner, label: owner.id }, randomUUID(), mime);
  const dataUri = `data:${mime};base64,${Buffer.from(bytes).toString("base64")}`;
  await createHttpMediaStore().upload(dataUri, path, () => undefined);
  return path;
}

export async function storeDrawing(facilityId: string, owner: FileOwner, svg: string): Promise<string> {
  return storeFile(facilityId, owner, "image/png", await renderPng(svg));
}
