import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** Its height is fixed, so that the feed does not move when the photo loads. */
export function PostImage({ path, onPress }: { path: string; onPress(): void }) {
  const styles = useStyles();
  const uri = useMediaUrl(path);
  return (
    <Touchable aria-label="Open photo" onPress={() => onPress()} style={styles.frame}>
      <Icon glyph={ImageIcon} size={28} />
      {uri !== null && (
        <Image
          source={{ uri, cacheKey: path }}
          recyclingKey={path}
          accessibilityLabel="Photo"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 190,
    maxWidth: 360,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryTint,
  },
}));
