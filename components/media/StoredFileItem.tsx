import { StyleSheet } from "react-native";
import { formatFileSize, isPdfFile, type FileReference } from "../../domain/media/mediaFile";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { usePdfOpener } from "../../hooks/media/usePdfOpener";
import { Touchable } from "../ui/Touchable";
import { PdfRow } from "./PdfRow";
import { PhotoTile } from "./PhotoTile";

interface StoredFileItemProps {
  file: FileReference;
  name: string;
  onViewImage(): void;
  onRemove?(): void;
}

export function StoredFileItem({ file, name, onViewImage, onRemove }: StoredFileItemProps) {
  const isPdf = isPdfFile(file);
  const uri = useMediaUrl(isPdf ? null : file.path);
  const openStoredPdf = usePdfOpener();

  if (isPdf) {
    const subtitle = file.size === undefined ? "PDF" : `PDF · ${formatFileSize(file.size)}`;
    return (
      <PdfRow name={name} subtitle={subtitle} onOpen={() => openStoredPdf(file.path)} onRemove={onRemove} />
    );
  }
  return (
    <PhotoTile name={name} source={uri === null ? null : { uri, cacheKey: file.path }} onRemove={onRemove}>
      <Touchable aria-label={`Open ${name}`} onPress={onViewImage} style={StyleSheet.absoluteFill} />
    </PhotoTile>
  );
}
