import type { UploadQueue } from "../stores/media/uploadQueue";
import { createRequiredContext } from "./createRequiredContext";

export const [UploadQueueContext, useUploadQueue] = createRequiredContext<UploadQueue>("UploadQueueContext");
