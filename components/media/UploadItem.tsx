import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { SPACING } from "../../constants/theme";
import { isPdfFile } from "../../domain/media/mediaFile";
import type { Upload } from "../../domain/media/upload";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { PdfRow } from "./PdfRow";
import { PhotoTile } from "./PhotoTile";

/** A file on its way: progress while it uploads, and a retry button once it has failed. */
export function UploadItem({ upload, onRemove }: { upload: Upload; onRemove(): void }) {
  const styles = useStyles();
  const queue = useUploadQueue();
  const { id, file, status, fraction, localUri } = upload;
  const hasFailed = status === "failed";
  const retryLabel = `Retry uploading ${file.name}`;
  const progressProps = { label: `Uploading ${file.name}`, fraction };
  const retryUpload = () => queue.retryUpload(id);

  if (isPdfFile(file)) {
    return (
      <PdfRow name={file.name} subtitle={hasFailed ? "Upload failed" : "Uploading…"} onRemove={onRemove}>
        {hasFailed ? (
          <IconButton variant="tinted" icon={RotateCw} label={retryLabel} onPress={retryUpload} />
        ) : (
          <ProgressBar {...progressProps} style={styles.rowProgress} />
        )}
      </PdfRow>
    );
  }
  return (
    <PhotoTile name={file.name} source={localUri === null ? null : { uri: localUri }} onRemove={onRemove}>
      {hasFailed ? (
        <Touchable aria-label={retryLabel} onPress={retryUpload} style={styles.retryOverlay}>
          <Row gap="tiny" style={styles.retryStrip}>
            <Icon glyph={RotateCw} size={16} color="onSolid" />
            <AppText variant="captionStrong" color="onSolid" maxFontSizeMultiplier={1.4}>
              Retry
            </AppText>
          </Row>
        </Touchable>
      ) : (
        <ProgressBar {...progressProps} style={styles.tileProgress} />
      )}
    </PhotoTile>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rowProgress: { width: 56 },
  tileProgress: { position: "absolute", left: SPACING.small, right: SPACING.small, bottom: SPACING.small },
  retryOverlay: { position: "absolute", inset: 0, justifyContent: "flex-end", backgroundColor: colors.scrim },
  retryStrip: { justifyContent: "center", paddingVertical: SPACING.small, backgroundColor: colors.danger },
}));
