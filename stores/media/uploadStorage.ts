import * as v from "valibot";
import type { Identity } from "../../domain/account/credentials";
import { EXTENSIONS_BY_MIME } from "../../domain/media/mediaFile";
import {
  storedUploadSchema,
  uploadOwnerSchema,
  type Upload,
  type UploadOwner,
} from "../../domain/media/upload";
import type * as localFiles from "../../utils/media/localFiles";
import { listStorageKeys, readStoredValue, type KeyValueStorage } from "../../utils/storage";

type LocalCopies = Pick<typeof localFiles, "saveLocalCopy" | "findLocalCopy" | "removeLocalCopy">;

/** What an open picker is choosing files for. `usedCount` counts the owner's files and uploads. */
export interface PickRequest {
  owner: UploadOwner;
  usedCount: number;
  maxCount: number;
}

const pickRequestSchema = v.object({ owner: uploadOwnerSchema, usedCount: v.number(), maxCount: v.number() });

const getCopyId = ({ id, file }: Pick<Upload, "id" | "file">) => id + EXTENSIONS_BY_MIME[file.mime];

/** Keeps one user's unfinished uploads, files included, across restarts and sign-outs. */
export function createUploadStorage(
  storage: KeyValueStorage,
  copies: LocalCopies,
  { facilityId, uid }: Identity,
) {
  const keyPrefix = `plumlet:uploads:v1:${facilityId}:${uid}:`;
  const deletionKeyPrefix = `plumlet:deletions:v1:${facilityId}:${uid}:`;
  const pickRequestKey = `plumlet:pickRequest:v1:${facilityId}:${uid}`;

  async function readUpload(key: string): Promise<Upload | null> {
    const stored = await readStoredValue(storage, key, storedUploadSchema);
    if (!stored) return null;
    // Without its file the upload stays listed as failed, so that the user learns of the loss.
    const localUri = await copies.findLocalCopy(getCopyId(stored)).catch(() => null);
    return { ...stored, status: "failed", fraction: 0, localUri };
  }

  /** With full storage the upload still runs, but does not survive a restart. */
  async function writeRecord(upload: Upload): Promise<void> {
    const json = JSON.stringify(v.parse(storedUploadSchema, upload));
    await storage.setItem(keyPrefix + upload.id, json).catch(() => undefined);
  }

  return {
    writeRecord,

    /** Oldest first. */
    async readUploads(): Promise<Upload[]> {
      const uploads = await Promise.all((await listStorageKeys(storage, keyPrefix)).map(readUpload));
      return uploads
        .filter((upload) => upload !== null)
        .sort((first, second) => first.sequence - second.sequence);
    },

    /** Stores the file and its record. Returns the URI to upload from. */
    async writeUpload(upload: Upload, preparedUri: string): Promise<string> {
      const localUri = await copies.saveLocalCopy(getCopyId(upload), preparedUri).catch(() => preparedUri);
      await writeRecord(upload);
      return localUri;
    },

    async removeUpload(upload: Upload): Promise<void> {
      await storage.multiRemove([keyPrefix + upload.id]);
      await copies.removeLocalCopy(getCopyId(upload));
    },

    /** The paths of stored files that have yet to be deleted. */
    readDeletions: async () =>
      (await listStorageKeys(storage, deletionKeyPrefix)).map((key) => key.slice(deletionKeyPrefix.length)),
    writeDeletion: (path: string) => storage.setItem(deletionKeyPrefix + path, "pending"),
    removeDeletion: (path: string) => storage.multiRemove([deletionKeyPrefix + path]),

    readPickRequest: () => readStoredValue<PickRequest>(storage, pickRequestKey, pickRequestSchema),
    writePickRequest: (request: PickRequest) => storage.setItem(pickRequestKey, JSON.stringify(request)),
    removePickRequest: () => storage.multiRemove([pickRequestKey]),
  };
}

export type UploadStorage = ReturnType<typeof createUploadStorage>;
