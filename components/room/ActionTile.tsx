import { useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Icon, type IconGlyph } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const BASE_WIDTH = 70;

interface ActionTileProps {
  icon: IconGlyph;
  label: string;
  "aria-label"?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A narrow button, with its icon above its label. */
export function ActionTile({ icon, label, style, ...touchableProps }: ActionTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...touchableProps} style={[styles.tile, { minWidth: BASE_WIDTH * fontScale }, style]}>
      <Icon glyph={icon} size={18} />
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.tiny,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryTint,
  },
}));
