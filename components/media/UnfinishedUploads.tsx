import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { Upload } from "../../domain/media/upload";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Stack";

/** Rows for the list of unsynced changes, where an upload can be found even after its screen has locked. */
export function UnfinishedUploads({ uploads }: { uploads: Upload[] }) {
  const { retryUpload, cancelUpload } = useUploadQueue();
  return uploads.map(({ id, owner, file, status, localUri }) => {
    const title = `${owner.label}: ${file.name}`;
    if (status !== "failed") {
      const subtitle = status === "uploaded" ? "Uploaded. Open its draft to finish." : "Uploading";
      return <ListRow key={id} title={title} subtitle={subtitle} />;
    }
    return (
      <Card key={id} title={title} tone="warning">
        <AppText tone="warning">
          {localUri === null
            ? "The file is no longer on this device. Discard it, then add it again."
            : "The upload failed. The file is kept on this device."}
        </AppText>
        <Row wraps>
          {localUri !== null && <Button label="Retry" onPress={() => retryUpload(id)} />}
          <Button label="Discard" variant="text" onPress={() => cancelUpload(id)} />
        </Row>
      </Card>
    );
  });
}
