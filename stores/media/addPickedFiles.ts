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
  if (!prepared) return getUnreadableRefusal(pickedFile.name);
  const refusal = getSizeRefusal(pickedFile.name, prepared.size);
  if (refusal === null) await queue.beginUpload(id, prepared);
  return refusal;
}

/** Resizes and uploads those of `pickedFiles` that are within the limits. Returns a message for each of the others. */
export async function addPickedFiles(
  queue: UploadQueue,
  facilityId: string,
  { owner, usedCount, maxCount }: PickRequest,
  pickedFiles: readonly PickedFile[],
): Promise<string[]> {
  function reserveUpload(pickedFile: PickedFile): Reservation {
    const id = createId();
    const { name, mime } = getUploadFormat(pickedFile);
    queue.reserveUpload(id, owner, { path: getMediaPath(facilityId, owner, id, mime), name, mime, size: 0 });
    return { id, pickedFile, mime };
  }

  const waitingFiles = [...pickedFiles];
  const reservations = waitingFiles.splice(0, maxCount - usedCount).map(reserveUpload);
  const refusals: string[] = [];
  // One at a time, because a decoded camera image takes about 50 MB.
  for (const reservation of reservations) {
    const refusal = await prepareUpload(queue, reservation);
    if (refusal === null) continue;
    refusals.push(refusal);
    queue.cancelUpload(reservation.id);
    // The refused file's slot goes to the next waiting file, which this loop then reaches.
    const nextFile = waitingFiles.shift();
    if (nextFile) reservations.push(reserveUpload(nextFile));
  }
  return [...refusals, ...waitingFiles.map(({ name }) => getCountRefusal(name, maxCount))];
}
