import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { useServices } from "../../contexts/ServicesContext";
import { isPdfFile, type FileReference } from "../../domain/media/mediaFile";
import { Banner } from "../ui/Banner";
import { Row } from "../ui/Stack";
import { ImageViewer } from "./ImageViewer";
import { StoredFileItem } from "./StoredFileItem";

interface MediaGalleryProps {
  files: readonly FileReference[];
  onRemove?(path: string, name: string): void;
  /** Further tiles, after the files. */
  children?: ReactNode;
}

/** Stored files: PDFs as rows that open in the system's viewer, then images as thumbnails that open full screen. */
export function MediaGallery({ files, onRemove, children }: MediaGalleryProps) {
  const { mediaStore } = useServices();
  const [viewedPath, setViewedPath] = useState<string | null>(null);
  const images = files.filter((file) => !isPdfFile(file));
  if (!mediaStore) return <Banner tone="neutral" message={MESSAGES.mediaNotSetUp} />;

  return (
    <Row wraps style={styles.gallery}>
      {[...files.filter(isPdfFile), ...images].map((file) => {
        const name = file.name ?? `photo ${images.indexOf(file) + 1}`;
        return (
          <StoredFileItem
            key={file.path}
            file={file}
            name={name}
            onViewImage={() => setViewedPath(file.path)}
            onRemove={onRemove && (() => onRemove(file.path, name))}
          />
        );
      })}
      {children}
      {viewedPath !== null && (
        <ImageViewer
          paths={images.map(({ path }) => path)}
          initialPath={viewedPath}
          onClose={() => setViewedPath(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ gallery: { alignItems: "flex-start" } });
