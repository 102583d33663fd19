import { useState } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { getTypeRefusal } from "../../domain/media/fileRefusals";
import { MIME_TYPES } from "../../domain/media/mediaFile";
import { addPickedFiles } from "../../stores/media/addPickedFiles";
import type { PickRequest } from "../../stores/media/uploadStorage";
import { presentToast } from "../../stores/toastStore";
import { pickDocuments } from "../../utils/media/pickDocuments";
import { pickImages, type ImageSource } from "../../utils/media/pickImages";
import { useIsMounted } from "../useIsMounted";

export type FileSource = ImageSource | "files";

const PICKER_FAILURE_MESSAGES: Record<FileSource, string> = {
  camera: "The camera could not be opened. Choose a photo from the library instead.",
  library: "That could not be opened as a photo. Choose another one.",
  files: "That file could not be opened. Choose another one.",
};

/** Opens a picker and uploads what the user chooses. `refusals` names each file that was not added, and why. */
export function useFilePicker(request: PickRequest) {
  const queue = useUploadQueue();
  const { facilityId } = useSession().client;
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);
  const isMounted = useIsMounted();

  async function addImages(source: ImageSource): Promise<string[]> {
    // Not awaited, because a browser opens a picker only while it is handling the tap.
    queue.storage.writePickRequest(request).catch(() => undefined);
    const images = await pickImages(source, request.maxCount - request.usedCount);
    queue.storage.removePickRequest().catch(() => undefined);
    if (images !== "denied") return addPickedFiles(queue, facilityId, request, images);
    setDeniedSource(source);
    return [];
  }

  async function addDocuments(): Promise<string[]> {
    // A picker treats the list of types as a hint.
    const documents = await pickDocuments(MIME_TYPES, { multiple: true });
    const typeRefusals = documents.map(({ name, mime }) => getTypeRefusal(name, mime));
    const acceptedDocuments = documents.filter((_, index) => typeRefusals[index] === null);
    return [
      ...typeRefusals.filter((refusal) => refusal !== null),
      ...(await addPickedFiles(queue, facilityId, request, acceptedDocuments)),
    ];
  }

  async function pickFiles(source: FileSource): Promise<void> {
    setDeniedSource(null);
    setRefusals([]);
    const addition = source === "files" ? addDocuments() : addImages(source);
    const messages = await addition.catch(() => [PICKER_FAILURE_MESSAGES[source]]);
    if (isMounted.current) setRefusals((earlier) => [...earlier, ...messages]);
    else if (messages.length > 0) presentToast({ tone: "danger", message: messages.join("\n") });
  }

  return { pickFiles, deniedSource, refusals };
}
