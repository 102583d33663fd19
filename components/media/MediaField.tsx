import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { FileReference } from "../../domain/media/mediaFile";
import type { UploadOwner } from "../../domain/media/upload";
import { useFilePicker, type FileSource } from "../../hooks/media/useFilePicker";
import { useUploads } from "../../hooks/media/useUploads";
import type { ImageSource } from "../../utils/media/pickImages";
import { Banner } from "../ui/Banner";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ErrorBanner } from "../ui/ErrorBanner";
import { OpenSettingsButton } from "../ui/OpenSettingsButton";
import { Column } from "../ui/Stack";
import { AddFileTile } from "./AddFileTile";
import { MediaGallery } from "./MediaGallery";
import { UploadItem } from "./UploadItem";

const DENIED_MESSAGES: Record<ImageSource, string> = {
  camera: "Plumlet is not allowed to use the camera. Allow it in this device’s settings to take a photo.",
  library: "Plumlet is not allowed to see your photos. Allow it in this device’s settings to choose one.",
};

interface MediaFieldProps {
  owner: UploadOwner;
  /** The files that `owner` already holds. New ones reach it through `useUploadHandler`. */
  files: readonly FileReference[];
  maxCount: number;
  acceptsPdf?: boolean;
  /** Takes the file off `owner`. The stored file stays until the caller deletes it. */
  onRemove(path: string): void;
}

function OwnerMediaField({ owner, files, maxCount, acceptsPdf, onRemove }: MediaFieldProps) {
  const queue = useUploadQueue();
  const uploads = useUploads(owner).filter(({ file }) => !files.some(({ path }) => path === file.path));
  const usedCount = files.length + uploads.length;
  const { pickFiles, deniedSource, refusals } = useFilePicker({ owner, usedCount, maxCount });
  const [removal, setRemoval] = useState<{ path: string; name: string } | null>(null);
  const sources: FileSource[] = acceptsPdf ? ["camera", "library", "files"] : ["camera", "library"];

  // An upload can finish while the confirmation is open, so the file is looked up only now.
  function removeFile(path: string): void {
    const upload = uploads.find(({ file }) => file.path === path);
    if (upload) queue.cancelUpload(upload.id);
    else onRemove(path);
  }

  return (
    <Column gap="small">
      <MediaGallery files={files} onRemove={(path, name) => setRemoval({ path, name })}>
        {uploads.map((upload) => (
          <UploadItem key={upload.id} upload={upload} onRemove={() => setRemoval(upload.file)} />
        ))}
        {usedCount < maxCount &&
          sources.map((source) => <AddFileTile key={source} source={source} onPress={pickFiles} />)}
      </MediaGallery>
      {deniedSource !== null && (
        <>
          <Banner tone="warning" icon={CameraOff} message={DENIED_MESSAGES[deniedSource]} />
          <OpenSettingsButton />
        </>
      )}
      <ErrorBanner message={refusals.length > 0 ? refusals.join("\n") : null} />
      {removal && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${removal.name}?`}
          message="To get it back, you would have to add it again."
          confirmLabel="Remove"
          onConfirm={() => removeFile(removal.path)}
          onClose={() => setRemoval(null)}
        />
      )}
    </Column>
  );
}

/** A document's files and uploads, with boxes that add more. Its messages never carry over to another owner. */
export function MediaField(props: MediaFieldProps) {
  return <OwnerMediaField key={props.owner.id} {...props} />;
}
