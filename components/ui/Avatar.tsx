import { View } from "react-native";
import { getInitials } from "../../domain/text";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { AppText } from "./AppText";
import { AvatarPhoto } from "./AvatarPhoto";

/** The initials stay under the photo, so they show while it loads and when it cannot. */
export function Avatar({
  name,
  photoPath = null,
  size = 44,
}: {
  name: string;
  photoPath?: string | null;
  size?: number;
}) {
  const styles = useStyles();
  const uri = useMediaUrl(photoPath);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.32 }]}>
      <AppText
        variant={size > 56 ? "title" : "name"}
        color="primary"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {getInitials(name)}
      </AppText>
      {uri !== null && photoPath !== null && <AvatarPhoto uri={uri} photoPath={photoPath} name={name} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.primaryTint,
  },
}));
