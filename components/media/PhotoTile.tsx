import { Image, type ImageSource } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** Three fit in a card on a 360 px screen, and the centre stays clear of the remove button's touch target. */
export const TILE_SIZE = 92;

interface PhotoTileProps {
  name: string;
  source: ImageSource | null;
  onRemove?(): void;
  /** Drawn over the photo. */
  children: ReactNode;
}

export function PhotoTile({ name, source, onRemove, children }: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon glyph={ImageIcon} />
      {source && <Image source={source} accessibilityLabel={name} style={StyleSheet.absoluteFill} />}
      {children}
      {onRemove && (
        <Touchable aria-label={`Remove ${name}`} onPress={() => onRemove()} style={styles.removeTarget}>
          <View style={styles.removeBadge}>
            <Icon glyph={X} size={15} color="onSolid" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryTint,
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: "flex-end",
    padding: SPACING.tiny,
  },
  removeBadge: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: tones.neutral.solid },
}));
