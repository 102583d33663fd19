import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Paperclip from "lucide-react-native/icons/paperclip";
import { RADIUS, SPACING } from "../../constants/theme";
import type { FileSource } from "../../hooks/media/useFilePicker";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Icon, type IconGlyph } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { TILE_SIZE } from "./PhotoTile";

const TILES_BY_SOURCE: Record<FileSource, { icon: IconGlyph; label: string; accessibleName: string }> = {
  camera: { icon: Camera, label: "Camera", accessibleName: "Add from camera" },
  library: { icon: ImagePlus, label: "Library", accessibleName: "Add from library" },
  files: { icon: Paperclip, label: "Files", accessibleName: "Add from files" },
};

/** Each source has its own box, which saves a tap, and iOS cannot open a picker while a menu is closing. */
export function AddFileTile({ source, onPress }: { source: FileSource; onPress(source: FileSource): void }) {
  const styles = useStyles();
  const { icon, label, accessibleName } = TILES_BY_SOURCE[source];
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress(source)} style={styles.tile}>
      <Icon glyph={icon} size={22} />
      <AppText variant="badge" color="secondaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.tiny,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.input,
  },
}));
