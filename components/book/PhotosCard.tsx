import Camera from "lucide-react-native/icons/camera";
import { MAX_PHOTO_COUNT } from "../../domain/book/entryRecord";
import { useEntryChanges } from "../../hooks/book/useEntryChanges";
import { MediaField } from "../media/MediaField";
import { MediaGallery } from "../media/MediaGallery";
import { AppText } from "../ui/AppText";
import { SectionCard, type RecordCardProps } from "./SectionCard";

export function PhotosCard({ row, record, isEditable }: RecordCardProps) {
  const { recordChange } = useEntryChanges();
  const files = record.photoPaths.map((path) => ({ path }));
  return (
    <SectionCard
      title="Photos"
      icon={Camera}
      isEditable={isEditable}
      isEmpty={files.length === 0}
      accessory={
        isEditable && (
          <AppText variant="caption" color="secondaryText">
            {files.length} of {MAX_PHOTO_COUNT}
          </AppText>
        )
      }
    >
      {isEditable ? (
        <MediaField
          owner={{ collection: "dailyEntries", id: row.entry.id, label: row.name, classId: row.day.classId }}
          files={files}
          maxCount={MAX_PHOTO_COUNT}
          onRemove={(path) => recordChange(row, { field: "photoPaths", before: path, after: null })}
        />
      ) : (
        files.length > 0 && <MediaGallery files={files} />
      )}
    </SectionCard>
  );
}
