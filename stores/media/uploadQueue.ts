import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { MediaFile } from "../../domain/media/mediaFile";
import { matchesOwner, type OwnerFilter, type Upload, type UploadOwner } from "../../domain/media/upload";
import type { MediaStore } from "../../services/mediaStore";
import { createFileDeleter } from "./fileDeleter";
import { createRetryTimer } from "./retryTimer";
import { transferFile } from "./transferFile";
import type { UploadStorage } from "./uploadStorage";

/** Leaves bandwidth for attendance taps on a poor link. */
const MAX_CONCURRENT_TRANSFERS = 2;

/** Records `file` on `owner`. It can run twice for one path. When it rejects, the upload shows as failed. */
export type UploadHandler = (file: MediaFile, owner: UploadOwner) => Promise<unknown> | void;

/** One user's uploads. They belong to the session, not to a screen, so they go on wherever the user goes. */
export function createUploadQueue(storage: UploadStorage, mediaStore: MediaStore | null) {
  const store = createStore<{ uploads: Upload[]; isRestored: boolean }>(() => ({
    uploads: [],
    isRestored: false,
  }));
  const registrations = new Set<{ filter: OwnerFilter; handler: UploadHandler }>();
  const limitTransfers = pLimit(MAX_CONCURRENT_TRANSFERS);
  const { deleteStoredFile, retryDeletions } = createFileDeleter(storage, mediaStore);
  const retryTimer = createRetryTimer(retryFailures);
  let isRunning = false;

  const findUpload = (id: string) => store.getState().uploads.find((upload) => upload.id === id);
  const listUploads = (filter: OwnerFilter) =>
    store.getState().uploads.filter(({ owner }) => matchesOwner(owner, filter));

  function updateUpload(id: string, changes: Partial<Upload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }

  function removeUpload(upload: Upload): void {
    store.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== upload.id) }));
    // An upload that storage fails to remove returns after a restart, where it can be removed again.
    storage.removeUpload(upload).catch(() => undefined);
  }

  async function attachUpload(id: string): Promise<void> {
    const upload = findUpload(id);
    if (!isRunning || upload?.status !== "uploaded") return;
    const registration = [...registrations].find(({ filter }) => matchesOwner(upload.owner, filter));
    if (!registration) return;
    updateUpload(id, { status: "attaching" });
    try {
      await registration.handler(upload.file, upload.owner);
      removeUpload(upload);
    } catch {
      updateUpload(id, { status: "failed" });
    }
  }

  async function transferUpload(id: string): Promise<void> {
    const upload = findUpload(id);
    if (!isRunning || !upload) return;
    const { localUri, file } = upload;
    if (!mediaStore || !localUri) throw new Error(`No MediaStore or local file for path=${file.path}.`);
    await transferFile(mediaStore, localUri, file.path, (fraction) => updateUpload(id, { fraction }));
    retryTimer.resetDelay();
    if (findUpload(id)) updateUpload(id, { status: "uploaded", fraction: 1 });
    else deleteStoredFile(file.path);
  }

  function runUpload(id: string): void {
    updateUpload(id, { status: "uploading", fraction: 0 });
    limitTransfers(() => transferUpload(id)).then(
      () => attachUpload(id),
      () => {
        updateUpload(id, { status: "failed" });
        if (isRunning) retryTimer.scheduleRetry();
      },
    );
  }

  function retryUpload(id: string): void {
    if (findUpload(id)?.status === "failed") runUpload(id);
  }

  function retryFailures(): void {
    for (const { id } of store.getState().uploads) retryUpload(id);
    void retryDeletions();
  }

  function cancelUpload(id: string): void {
    const upload = findUpload(id);
    if (!upload || upload.status === "attaching") return;
    removeUpload(upload);
    if (upload.status === "uploaded") deleteStoredFile(upload.file.path);
  }

  return {
    store,
    storage,
    listUploads,
    retryUpload,
    retryFailures,
    cancelUpload,
    cancelUploads: (filter: OwnerFilter) => listUploads(filter).forEach(({ id }) => cancelUpload(id)),
    deleteStoredFile,

    /** Lists a file that is still being resized, so that it blocks Send from the moment that it is picked. */
    reserveUpload(id: string, owner: UploadOwner, file: MediaFile): void {
      const { uploads } = store.getState();
      const sequence = (uploads.at(-1)?.sequence ?? 0) + 1;
      const upload: Upload = { id, sequence, owner, file, status: "preparing", fraction: 0, localUri: null };
      store.setState({ uploads: [...uploads, upload] });
    },

    /** Stores the `prepared` file of a reserved upload, and starts its transfer. */
    async beginUpload(id: string, prepared: { uri: string; size: number }): Promise<void> {
      const reserved = findUpload(id);
      if (!reserved) return;
      const upload = { ...reserved, file: { ...reserved.file, size: prepared.size } };
      const localUri = await storage.writeUpload(upload, prepared.uri);
      if (!findUpload(id)) return removeUpload(upload);
      updateUpload(id, { file: upload.file, localUri });
      runUpload(id);
    },

    /** Moves a stored upload to `owner`. Its path stays the same. */
    reassignUpload(id: string, owner: UploadOwner): void {
      updateUpload(id, { owner });
      const upload = findUpload(id);
      if (upload) void storage.writeRecord(upload);
    },

    /** Hands `handler` every finished upload that matches `filter`, until the returned function is called. */
    addHandler(filter: OwnerFilter, handler: UploadHandler): () => void {
      const registration = { filter, handler };
      registrations.add(registration);
      for (const { id } of store.getState().uploads) void attachUpload(id);
      return () => void registrations.delete(registration);
    },

    /** Resumes the uploads that an earlier session left unfinished. */
    async start(): Promise<void> {
      isRunning = true;
      const restoredUploads = (await storage.readUploads()).filter(({ id }) => !findUpload(id));
      store.setState(({ uploads }) => ({ uploads: [...restoredUploads, ...uploads], isRestored: true }));
      retryFailures();
    },

    /** Unfinished uploads stay in storage until their user signs in again. */
    stop(): void {
      isRunning = false;
      retryTimer.cancelRetry();
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
