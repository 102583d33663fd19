import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { UploadQueueContext } from "../../contexts/UploadQueueContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createUploadQueue } from "../../stores/media/uploadQueue";
import { createUploadStorage } from "../../stores/media/uploadStorage";
import * as localFiles from "../../utils/media/localFiles";

/** Runs the signed-in user's uploads, and retries the failed ones whenever the connection returns. */
export function UploadQueueProvider({ children }: { children: ReactNode }) {
  const { mediaStore } = useServices();
  const { client } = useSession();
  const isOnline = useIsOnline();
  const [queue] = useState(() =>
    createUploadQueue(createUploadStorage(AsyncStorage, localFiles, client), mediaStore),
  );

  useEffect(() => {
    void queue.start();
    return queue.stop;
  }, [queue]);

  useEffect(() => {
    if (isOnline) queue.retryFailures();
  }, [queue, isOnline]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
