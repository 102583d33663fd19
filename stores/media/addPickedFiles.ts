import { getCountRefusal, getSizeRefusal, getUnreadableRefusal } from "../../domain/media/fileRefusals";
import { getUploadFormat, type MimeType } from "../../domain/media/mediaFile";
import { getMediaPath } from "../../domain/media/upload";
import { createId } from "../../utils/createId";
import type { PickedFile } from "../../utils/media/pickDocuments";
import { prepareFile } from "../../utils/media/prepareFile";
import type { UploadQueue } from "./uploadQueue";
import type { PickRequest } from "./uploadStorage";

interface Reservation {
  id: string;
  pickedFile: PickedFile;
  mime: MimeType;
}

/** Returns the refusal, or null once the upload has begun. */
async function prepareUpload(queue: UploadQueue, { id, pickedFile, mime }: Reservation) {
  const prepared = await prepareFile(pickedFile.uri, mime).catch(() => null);
  const refusal = prepared
    ? getSizeRefusal(pickedFile.name, prepared.size)
    : getUnreadableRefusal(pickedFile.name);
  if (prepared && refusal === null) await queue.beginUpload(id, prepared);
  else queue.cancelUpload(id);
  return refusal;
}

/** Resizes and uploads those of `pickedFiles` that are within the limits. Returns a message for each of the others. */
export async function addPickedFiles(
  queue: UploadQueue,
  facilityId: string,
  { owner, usedCount, maxCount }: PickRequest,
  pickedFiles: PickedFile[],
): Promise<string[]> {
  const refusals: (string | null)[] = [];
  const reservations: Reservation[] = [];
  for (const pickedFile of pickedFiles) {
    const countRefusal = getCountRefusal(pickedFile.name, usedCount + reservations.length, maxCount);
    refusals.push(countRefusal);
    if (countRefusal !== null) continue;
    const id = createId();
    const { name, mime } = getUploadFormat(pickedFile);
    queue.reserveUpload(id, owner, { path: getMediaPath(facilityId, owner, id, mime), name, mime, size: 0 });
    reservations.push({ id, pickedFile, mime });
  }
  // One at a time, because a decoded camera image takes about 50 MB.
  for (const reservation of reservations) refusals.push(await prepareUpload(queue, reservation));
  return refusals.filter((refusal) => refusal !== null);
}
